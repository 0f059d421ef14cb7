import { callsApi } from '@respite/core/calls/calls-api';
import type { Subject } from '../infra/subject';
import { join, waitingRooms } from './seats';
import { serveCalls } from './signalling';
import { dismissSuggestions, suggest, suggestedAt, suggestionsFor } from './suggestions';

export const calls: Subject = {
  routes(route, services) {
    const { db } = services;
    route(callsApi.join, ({ account, params }) => join(services, account, params.id));
    route(callsApi.waiting, async ({ account }) => ({
      items: await waitingRooms(services, account.id),
    }));
    route(callsApi.suggest, ({ account, params, body }) =>
      suggest(services, account, params.id, body.sessionId),
    );
    route(callsApi.suggested, async ({ account, params }) => ({
      sessionId: await suggestedAt(services, account, params.id),
    }));
    route(callsApi.mySuggestion, async ({ account }) => ({
      suggestion:
        (await suggestionsFor(db, account.id)).find(({ dismissed }) => !dismissed) ?? null,
    }));
    route(callsApi.dismissSuggestion, ({ account }) => dismissSuggestions(db, account.id));
  },
  socket: serveCalls,
  exportData: async ({ db }, memberId) => ({
    suggestedClasses: await suggestionsFor(db, memberId),
  }),
};
