/** Hands a path over to the installed phone app. Null here, since this is that app. */
export const openPhoneApp: ((path: string) => void) | null = null;
