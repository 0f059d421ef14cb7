import { challengeApi } from '@respite/core/challenges/api';
import type { Subject } from '../infra/subject';
import { keepInCompanyTotals } from './company-total';
import { addDemoChallenges } from './demo';
import { exportChallenges } from './export';
import { challengeDetail } from './leaderboard';
import { createChallenge, deleteChallenge, listTotals } from './managing';
import { listChallenges } from './records';
import { joinChallenge, putEntries } from './taking-part';

export const challengesSubject: Subject = {
  routes(route, services) {
    route(challengeApi.create, ({ account, body }) => createChallenge(services, account, body));
    route(challengeApi.delete, ({ account, params }) =>
      deleteChallenge(services, account, params.id),
    );
    route(challengeApi.totals, async ({ account }) => ({
      items: await listTotals(services, account),
    }));
    route(challengeApi.list, async ({ account }) => ({
      items: await listChallenges(services, account),
    }));
    route(challengeApi.get, ({ account, params }) => challengeDetail(services, account, params.id));
    route(challengeApi.join, ({ account, params }) => joinChallenge(services, account, params.id));
    route(challengeApi.putEntries, ({ account, params, body }) =>
      putEntries(services, account, params.id, body),
    );
  },
  demo: addDemoChallenges,
  purge: keepInCompanyTotals,
  exportData: exportChallenges,
};
