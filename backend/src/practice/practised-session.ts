import { and, eq, sql } from 'drizzle-orm';
import { sessions } from '../catalog/tables';
import { type Db, prepared } from '../infra/database/db';
import { notFound } from '../infra/errors';

const findLength = prepared((db) =>
  db
    .select({ durationSec: sessions.durationSec })
    .from(sessions)
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), sessions.everPublished))
    .prepare('practised_session'),
);

/** A session that was withdrawn since still counts: it may have been played from a download. */
export async function durationOf(db: Db, sessionId: string): Promise<number> {
  const [session] = await findLength(db).execute({ sessionId });
  if (!session) throw notFound('That session');
  return session.durationSec;
}
