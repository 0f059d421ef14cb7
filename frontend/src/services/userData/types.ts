import type { RootState } from '../../store';

/** What a feature keeps for one user beyond its slice and queries, which are wiped for it. */
export interface UserData {
  /** How many things have not reached the server. Sign-out warns of them. */
  countUnsent?: (state: RootState) => number;
  /** Removes files, notifications and the like. Runs before the slices are reset. */
  wipe?: () => Promise<void> | void;
  /** What `wipe` removes tells of chats or appointments, so it also goes when care is sealed. */
  isCare?: true;
}
