import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { and, inArray, isNull, not, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { batchesOf, type Db } from '../infra/database/db';
import type { Mail } from '../infra/mail/layout';
import type { Services } from '../infra/services';
import { practiceOfUser, workingZone } from './schedule';
import { appointments, practices, type AppointmentRow } from './tables';

export const ANNOUNCEMENTS = 'booking-announcements';

type Reader = 'memberId' | 'psychologistId';
type Words = (times: string[]) => Omit<Mail, 'to'>;

/** The employer controls a member's work mailbox, so mail about care never goes there. */
const careAddress = sql<
  string | null
>`case when ${users.role} = 'member' then ${users.privateEmail} else ${users.email} end`;

/** One mail for each reader, with the times in their own zone and nobody's name. */
async function mailAbout(
  tx: Db,
  { mail }: Services,
  about: AppointmentRow[],
  reader: Reader,
  words: Words,
): Promise<void> {
  const starts = new Map<string, Date[]>();
  for (const row of about) starts.set(row[reader], [...(starts.get(row[reader]) ?? []), row.start]);
  for (const ids of batchesOf([...starts.keys()])) {
    const readers = await tx
      .select({ id: users.id, to: careAddress, zone: workingZone })
      .from(users)
      .leftJoin(practices, practiceOfUser)
      .where(and(inArray(users.id, ids), isNull(users.deletedAt)));
    const batch = readers.flatMap(({ id, to, zone }) => {
      const times = (starts.get(id) ?? [])
        .sort((a, b) => +a - +b)
        .map((start) => `${format(start, "EEEE d MMMM 'at' HH:mm", { in: tz(zone) })} (${zone})`);
      return to ? [{ to, ...words(times) }] : [];
    });
    await mail.send(tx, batch);
  }
}

export function mailPsychologistsOfCancellation(
  tx: Db,
  services: Services,
  cancelled: AppointmentRow[],
): Promise<void> {
  return mailAbout(tx, services, cancelled, 'psychologistId', (times) => ({
    subject: times.length > 1 ? 'Appointments were cancelled' : 'An appointment was cancelled',
    paragraphs: ['No longer booked:', ...times],
    action: { label: 'Open your agenda', url: services.publicUrl },
  }));
}

export function mailMembersOfCancellation(
  tx: Db,
  services: Services,
  cancelled: AppointmentRow[],
): Promise<void> {
  return mailAbout(tx, services, cancelled, 'memberId', (times) => ({
    subject: 'Your appointment was cancelled',
    paragraphs: [
      `We are sorry: your appointment on ${times.join(' and ')} had to be cancelled.`,
      'This is not because of anything you did.',
    ],
    action: { label: 'Open Respite', url: services.publicUrl },
  }));
}

/** Mails psychologists their new bookings, outside the request so that booking stays quick. */
export function announceBookings(services: Services): Promise<void> {
  return services.db.transaction(async (tx) => {
    const waiting = tx
      .select({ id: appointments.id })
      .from(appointments)
      .where(not(appointments.announced))
      .for('no key update', { skipLocked: true });
    const rows = await tx
      .update(appointments)
      .set({ announced: true })
      .where(inArray(appointments.id, waiting))
      .returning();
    const standing = rows.filter(({ status }) => status === 'booked');
    await mailAbout(tx, services, standing, 'psychologistId', (times) => ({
      subject: times.length > 1 ? 'New appointments' : 'A new appointment',
      paragraphs: ['Booked with you:', ...times],
      action: { label: 'Open your agenda', url: services.publicUrl },
    }));
  });
}
