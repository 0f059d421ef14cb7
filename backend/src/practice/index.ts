import { practiceApi } from '@respite/core/practice/api';
import { eq } from 'drizzle-orm';
import type { Subject } from '../infra/subject';
import { recordCompletion } from './completions';
import { seedPractice } from './demo';
import { findPosition, savePosition } from './positions';
import { completionsOf, historyOf, progressOf } from './progress';
import { playbackPositions } from './tables';

/** Needs no purge hook: every table cascades from the user. */
export const practice: Subject = {
  routes(route, services) {
    const { db } = services;
    route(practiceApi.complete, async ({ account, body, reply }) => {
      const { completion, isNew } = await recordCompletion(services, account.id, body);
      if (!isNew) reply.code(200);
      return completion;
    });
    route(practiceApi.completionsOn, async ({ account, params }) => ({
      items: await completionsOf(db, account.id, params.date),
    }));
    route(practiceApi.progress, ({ account, query }) => progressOf(services, account, query.month));
    route(practiceApi.history, async ({ account }) => ({ items: await historyOf(db, account.id) }));
    route(practiceApi.position, async ({ account, params }) => ({
      playthrough: await findPosition(db, account.id, params.id),
    }));
    route(practiceApi.savePosition, ({ account, params, body }) =>
      savePosition(services, account.id, params.id, body),
    );
  },

  demo: seedPractice,

  exportData: async ({ db }, memberId) => ({
    completions: await completionsOf(db, memberId),
    playbackPositions: await db
      .select()
      .from(playbackPositions)
      .where(eq(playbackPositions.userId, memberId)),
  }),
};
