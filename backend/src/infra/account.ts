import type { Role } from '@respite/core/accounts/user';

/** Whoever is behind a request or socket event, as the database has them at that moment. */
export interface Account {
  id: string;
  signInId: string;
  role: Role;
  firstName: string;
  companyId: string | null;
  teamId: string | null;
  timezone: string;
  careSealed: boolean;
}

/** How the transport learns who is calling. Each method throws an ApiError to refuse. */
export interface Gate {
  admit: (accessToken: string | undefined) => Promise<Account>;
  /** For an open socket, whose token was checked when it connected. */
  readmit: (signInId: string) => Promise<Account>;
}
