import type { Clock } from './clock';
import type { Db } from './database/db';
import type { Files } from './files/files';
import type { Jobs } from './jobs';
import type { Limits } from './limits';
import type { Links } from './links';
import type { Live } from './live';
import type { Log } from './log';
import type { Outbox } from './mail/outbox';
import type { Settings } from './settings';
import type { Subject } from './subject';
import type { Vault } from './vault';

/** Everything outside a subject that its logic may use. */
export interface Services {
  settings: Settings;
  /** Without a trailing slash. */
  publicUrl: string;
  clock: Clock;
  db: Db;
  files: Files;
  jobs: Jobs;
  limits: Limits;
  links: Links;
  live: Live;
  log: Log;
  mail: Outbox;
  vault: Vault;
  subjects: readonly Subject[];
}
