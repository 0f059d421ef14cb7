import { join } from 'node:path';

// The built server, backend/dist/server/, lies as deep as this file, so both find the same root.
const root = join(import.meta.dirname, '../../..');

export const paths = {
  migrations: join(root, 'backend/migrations'),
  browserApp: join(root, 'frontend/dist'),
  console: join(root, 'console/dist'),
  starterLibrary: join(root, 'content/library'),
};
