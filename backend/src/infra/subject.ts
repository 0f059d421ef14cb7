import type { Role } from '@respite/core/accounts/user';
import type { Db } from './database/db';
import type { Route } from './http/route';
import type { Services } from './services';
import type { Connection } from './socket';

/** Work repeated on a schedule. It finds what is due by the clock, so it is safe to run late or twice. */
export interface Sweep {
  name: string;
  cron: string;
  run: (services: Services) => Promise<unknown>;
}

export interface Person {
  id: string;
  role: Role;
  email: string;
  firstName: string;
  companyId: string | null;
  teamId: string | null;
}

export interface Demo {
  /** False when the demo company was made by an earlier start. */
  isNew: boolean;
  companyId: string;
  /** The account whose sign-in is printed for each role. */
  accounts: Record<Role, Person>;
  /** Other members, five in each of two teams. The printed member is in the first team. */
  colleagues: Person[];
  /** Finds or makes one more account, at `<handle>@demo.test`. */
  account: (role: Role, handle: string, firstName: string) => Promise<Person>;
}

/** One part of the product, and the moments at which the server calls on it. */
export interface Subject {
  routes?: (route: Route, services: Services) => void;
  socket?: (connection: Connection, services: Services) => void;
  jobs?: Sweep[];
  /** At each start of `serve` and `demo`, on every instance, before requests are answered. */
  start?: (services: Services) => Promise<void>;
  /** At each start of `demo`. Returns lines to print. */
  demo?: (services: Services, demo: Demo) => Promise<string[]>;
  /** These accounts were just removed or deleted. An import can remove thousands at once. */
  onAccountClosed?: (tx: Db, people: Person[], services: Services) => Promise<void>;
  /** The user's row is about to be deleted. Needed only for what `onDelete: 'cascade'` cannot reach. */
  purge?: (tx: Db, userId: string, services: Services) => Promise<void>;
  /** The member starts Support afresh: cancel any booking, and erase their care. */
  eraseCare?: (tx: Db, memberId: string, services: Services) => Promise<void>;
  /** This subject's sections of "Download my data". */
  exportData?: (
    services: Services,
    memberId: string,
    voiceLink: (messageId: string) => string,
  ) => Promise<Record<string, unknown>>;
}
