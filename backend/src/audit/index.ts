import { auditApi } from '@respite/core/audit/audit-api';
import type { Subject } from '../infra/subject';
import { forgetOldActions, listActions } from './log';

export const audit: Subject = {
  routes(route, services) {
    route(auditApi.list, ({ account, query }) => listActions(services, account, query.cursor));
  },
  jobs: [{ name: 'audit-retention', cron: '20 3 * * *', run: forgetOldActions }],
};
