import type { MigrationManifest } from 'redux-persist';

/** A new field needs no entry. A changed one needs the next version number and its conversion. */
export const migrations: MigrationManifest = {};
