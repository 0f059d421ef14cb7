/** Resolves to undefined when the person chooses nothing. Null where photos cannot be chosen. */
export type PickPhoto = (() => Promise<Blob | undefined>) | null;
