import { companyApi } from '@respite/core/companies/company-api';
import { staffApi } from '@respite/core/companies/staff-api';
import type { Subject } from '../infra/subject';
import { inviteAdmin, listAdmins, removeAdmin } from './admins';
import { createCompany, getCompany, listCompanies, updateCompany } from './companies';
import { countSeats } from './seat-counts';
import { inviteStaff, listFailedMail, listStaff, removeStaff } from './staff';
import { companyAdmins } from './tables';

export const companies: Subject = {
  routes(route, services) {
    route(companyApi.list, ({ query }) => listCompanies(services, query.cursor));
    route(companyApi.get, ({ account, params }) => getCompany(services, account, params.id));
    route(companyApi.create, ({ account, body }) => createCompany(services, account, body));
    route(companyApi.update, ({ account, params, body }) =>
      updateCompany(services, account, params.id, body),
    );
    route(companyApi.admins, ({ account, params }) => listAdmins(services, account, params.id));
    route(companyApi.inviteAdmin, ({ account, params, body }) =>
      inviteAdmin(services, account, params.id, body.email),
    );
    route(companyApi.removeAdmin, ({ account, params }) => removeAdmin(services, account, params));

    route(staffApi.list, ({ query }) => listStaff(services, query.cursor));
    route(staffApi.invite, ({ account, body }) => inviteStaff(services, account, body));
    route(staffApi.remove, ({ account, params }) => removeStaff(services, account, params.id));
    route(staffApi.failedMail, () => listFailedMail(services));
  },

  jobs: [{ name: 'seat-counts', cron: '0 0 * * 1', run: countSeats }],

  async demo({ db, clock }, { companyId, accounts }) {
    const admin = { companyId, email: accounts.admin.email, invitedAt: clock.now() };
    await db.insert(companyAdmins).values(admin).onConflictDoNothing();
    return [];
  },
};
