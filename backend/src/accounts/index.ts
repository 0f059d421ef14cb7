import type { Subject } from '../infra/subject';
import { purgeAccounts, purgeExpired } from './purge';
import { accountRoutes } from './routes';

export const accounts: Subject = {
  routes: accountRoutes,
  jobs: [
    { name: 'purge-accounts', cron: '7 * * * *', run: purgeAccounts },
    { name: 'purge-expired', cron: '37 * * * *', run: purgeExpired },
  ],
};
