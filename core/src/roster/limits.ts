export const MAX_ROSTER_ROWS = 50_000;
export const MAX_ROSTER_BYTES = 10 * 1024 * 1024;
export const RESTORE_DAYS = 14;

/** Removing over a tenth of a roster at once is more often a wrong file than a decision. */
export function needsTypedCount(removing: number, listed: number): boolean {
  return removing * 10 > listed;
}
