import { rosterApi } from '@respite/core/roster/roster-api';
import { companyOf } from '../companies/access';
import type { Subject } from '../infra/subject';
import { listRoster, summariseRoster } from './list';
import { previewRoster } from './preview';
import { removePeople, removePerson } from './removal';
import { forgetRemoved, forgetUnsentMail } from './retention';
import { saveRoster } from './save';
import { remind, resend, resendQueue } from './sending';
import { roster as rosterTable } from './tables';
import { renameTeam } from './teams';

export const roster: Subject = {
  start: async (services) => void (await resendQueue(services)),

  routes(route, services) {
    route(rosterApi.list, ({ account, query }) => listRoster(services, companyOf(account), query));
    route(rosterApi.summary, ({ account }) => summariseRoster(services, companyOf(account)));
    route(rosterApi.read, ({ account, file, query }) =>
      previewRoster(services, companyOf(account), file, query),
    );
    route(rosterApi.save, ({ account, body }) => saveRoster(services, account, body.people));
    route(rosterApi.remove, ({ account, params }) => removePerson(services, account, params.id));
    route(rosterApi.removeMany, ({ account, body }) =>
      removePeople(services, account, body.ids, body.confirmCount),
    );
    route(rosterApi.resend, ({ account, params }) => resend(services, account, params.id));
    route(rosterApi.remind, ({ account }) => remind(services, account));
    route(rosterApi.renameTeam, ({ account, params, body }) =>
      renameTeam(services, account, params.id, body.name),
    );
  },

  jobs: [
    { name: 'roster-retention', cron: '10 * * * *', run: forgetRemoved },
    { name: 'unsent-mail-retention', cron: '15 3 * * *', run: forgetUnsentMail },
  ],

  async demo({ db, clock }, { isNew, companyId, accounts, colleagues }) {
    const people = [accounts.member, ...colleagues].map(({ email, teamId }) => ({
      companyId,
      email,
      teamId,
      invitedAt: clock.now(),
    }));
    if (isNew) await db.insert(rosterTable).values(people).onConflictDoNothing();
    return [];
  },
};
