/** The browser build sends no crash reports. */
export function reportCrash(error: unknown): void {
  console.error(error);
}
