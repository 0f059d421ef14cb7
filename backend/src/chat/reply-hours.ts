import type { ReplyHours } from '@respite/core/chat/chat-api';
import { millisecondsInWeek } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { weeklyWindows } from '../booking/weekly-windows';
import { type Db, only, prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import { knownZone } from '../infra/zones';
import { replyHours } from './tables';

const OFFICE_HOURS = { weekdays: [1, 2, 3, 4, 5], from: '09:00', to: '17:00' };

const findHours = prepared((db) =>
  db
    .select({ saved: replyHours, timezone: users.timezone })
    .from(users)
    .leftJoin(replyHours, eq(replyHours.therapistId, users.id))
    .where(eq(users.id, sql.placeholder('therapistId')))
    .prepare('reply_hours'),
);

export async function replyHoursOf(db: Db, therapistId: string): Promise<ReplyHours> {
  const { saved, timezone } = only(await findHours(db).execute({ therapistId }));
  return saved ?? { ...OFFICE_HOURS, timezone };
}

export async function saveReplyHours(
  db: Db,
  therapistId: string,
  hours: ReplyHours,
): Promise<ReplyHours> {
  knownZone(hours.timezone);
  const saved = { ...hours, weekdays: [...new Set(hours.weekdays)].sort() };
  await db
    .insert(replyHours)
    .values({ therapistId, ...saved })
    .onConflictDoUpdate({ target: replyHours.therapistId, set: saved });
  return saved;
}

/** The hours that start within a week, as instants, which a phone can show in its own zone. */
export async function replyWindowsOf(
  { db, clock }: Services,
  therapistId: string,
): Promise<{ start: Date; end: Date }[]> {
  const { timezone, weekdays, from, to } = await replyHoursOf(db, therapistId);
  const hours = weekdays.map((weekday) => ({ weekday, from, to }));
  const now = +clock.now();
  return weeklyWindows({ timezone, hours }, [now, now + millisecondsInWeek])
    .filter(([start]) => start >= now && start < now + millisecondsInWeek)
    .map(([start, end]) => ({ start: new Date(start), end: new Date(end) }));
}
