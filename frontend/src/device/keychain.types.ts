import type { Tokens } from '@respite/core/accounts/auth-api';

export interface Keychain {
  /** Null when there are none. A store that cannot be read rejects, which signs nobody out. */
  load: () => Promise<Tokens | null>;
  save: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
}
