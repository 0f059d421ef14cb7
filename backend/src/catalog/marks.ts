import type { feedback as feedbackSchema } from '@respite/core/catalog/entities';
import { and, desc, eq, lte } from 'drizzle-orm';
import type * as z from 'zod';
import type { Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { publishedSession } from './published';
import { favourites, feedback, sessions } from './tables';

type Feedback = z.output<typeof feedbackSchema>;

export async function marksOf(
  { db }: Services,
  userId: string,
): Promise<{
  favourites: { sessionId: string; title: string; addedAt: Date }[];
  feedback: (Feedback & { title: string })[];
}> {
  const session = { sessionId: sessions.id, title: sessions.title };
  return {
    favourites: await db
      .select({ ...session, addedAt: favourites.addedAt })
      .from(favourites)
      .innerJoin(sessions, eq(sessions.id, favourites.sessionId))
      .where(eq(favourites.userId, userId))
      .orderBy(desc(favourites.addedAt)),
    feedback: await db
      .select({ ...session, feel: feedback.feel, givenAt: feedback.givenAt })
      .from(feedback)
      .innerJoin(sessions, eq(sessions.id, feedback.sessionId))
      .where(eq(feedback.userId, userId))
      .orderBy(desc(feedback.givenAt)),
  };
}

export async function setFavourite(
  services: Services,
  { userId, sessionId }: { userId: string; sessionId: string },
  favourite: boolean,
): Promise<void> {
  const { db, clock } = services;
  if (favourite) {
    await publishedSession(services, sessionId);
    const row = { userId, sessionId, addedAt: clock.now() };
    await db.insert(favourites).values(row).onConflictDoNothing();
  } else {
    await db
      .delete(favourites)
      .where(and(eq(favourites.userId, userId), eq(favourites.sessionId, sessionId)));
  }
}

/** The newest answer stands, even when an older one, given offline, arrives after it. */
export async function giveFeedback(
  services: Services,
  userId: string,
  { sessionId, feel, ...given }: Feedback,
): Promise<void> {
  await publishedSession(services, sessionId);
  // A phone whose clock runs ahead must not outrank every later answer.
  const givenAt = new Date(Math.min(+given.givenAt, +services.clock.now()));
  await services.db
    .insert(feedback)
    .values({ userId, sessionId, feel, givenAt })
    .onConflictDoUpdate({
      target: [feedback.userId, feedback.sessionId],
      set: { feel, givenAt },
      setWhere: lte(feedback.givenAt, givenAt),
    });
}

export async function eraseMarks(tx: Db, userId: string): Promise<void> {
  for (const table of [favourites, feedback])
    await tx.delete(table).where(eq(table.userId, userId));
}
