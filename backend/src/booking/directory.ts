import type { Profile } from '@respite/core/booking/psychologist-api';
import { and, gt, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { prepared } from '../infra/database/db';
import { pageOf } from '../infra/database/page';
import type { Services } from '../infra/services';
import { profileColumns, withPhotoUrl } from './profile';
import {
  isPractising,
  periodAt,
  practiceOfUser,
  scheduleColumns,
  scheduleOf,
  slotsOf,
} from './schedule';
import { practices } from './tables';

const PAGE_SIZE = 50;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

const findPage = prepared((db) =>
  db
    .select({ profile: profileColumns, schedule: scheduleColumns })
    .from(users)
    .leftJoin(practices, practiceOfUser)
    .where(and(isPractising, gt(users.id, sql.placeholder('cursor'))))
    .orderBy(users.id)
    .limit(PAGE_SIZE + 1)
    .prepare('booking_directory'),
);

export async function listPsychologists(
  services: Services,
  cursor = BEFORE_EVERY_ID,
): Promise<{ items: (Profile & { nextSlot: Date | null })[]; nextCursor?: string }> {
  const now = +services.clock.now();
  const rows = await findPage(services.db).execute({ cursor, ...periodAt(now) });
  const page = pageOf(rows, PAGE_SIZE, ({ profile }) => profile.id);
  const items = page.items.map(({ profile, schedule }) => {
    const [next] = slotsOf(schedule, now, 1);
    return { ...withPhotoUrl(services, profile), nextSlot: next ? new Date(next) : null };
  });
  return { ...page, items };
}

export async function listSlots(
  { db, clock }: Services,
  psychologistId: string,
): Promise<{ items: { start: string }[] }> {
  const now = +clock.now();
  const slots = slotsOf(await scheduleOf(db, psychologistId, now), now);
  return { items: slots.map((start) => ({ start: new Date(start).toISOString() })) };
}
