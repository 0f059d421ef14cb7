import type { practiceApi } from '@respite/core/practice/api';
import { min } from 'date-fns';
import { and, eq, lte } from 'drizzle-orm';
import type * as z from 'zod';
import type { Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { durationOf } from './practised-session';
import { playbackPositions } from './tables';

type Playthrough = z.output<typeof practiceApi.savePosition.body>;

export async function findPosition(
  db: Db,
  userId: string,
  sessionId: string,
): Promise<Playthrough | null> {
  const [found] = await db
    .select()
    .from(playbackPositions)
    .where(and(eq(playbackPositions.userId, userId), eq(playbackPositions.sessionId, sessionId)));
  return found ?? null;
}

/** The newest wins, even when it is a rewind. */
export async function savePosition(
  { db, clock }: Services,
  userId: string,
  sessionId: string,
  playthrough: Playthrough,
): Promise<void> {
  const saved = {
    played: playthrough.played,
    positionSec: Math.min(playthrough.positionSec, await durationOf(db, sessionId)),
    // A device whose clock runs ahead would otherwise outrank the others until that time came.
    updatedAt: min([playthrough.updatedAt, clock.now()]),
  };
  await db
    .insert(playbackPositions)
    .values({ userId, sessionId, ...saved })
    .onConflictDoUpdate({
      target: [playbackPositions.userId, playbackPositions.sessionId],
      set: saved,
      setWhere: lte(playbackPositions.updatedAt, saved.updatedAt),
    });
}
