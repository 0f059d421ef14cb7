import { ApiError } from '@respite/core/api/error';
import { SLOT_TAKEN } from '@respite/core/booking/appointment-api';
import { inBookingWindow } from '@respite/core/booking/timing';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Account } from '../infra/account';
import { only, prepared, type Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { giveUp, lockBooked } from './cancel';
import { tellOf, tellSlotsChanged } from './live';
import { lockPeople } from './locks';
import { ANNOUNCEMENTS } from './mails';
import { portraitColumns } from './profile';
import { ownAppointment, present, type Shown } from './records';
import { periodAt, practiceOfUser, scheduleColumns, slotsOf } from './schedule';
import { appointments, practices } from './tables';

interface Wish {
  psychologistId: string;
  start: Date;
  idempotencyKey: string | undefined;
  /** The id of the appointment that this one replaces. */
  replaces?: string;
}

const value = sql.placeholder;
const ofMember = eq(appointments.memberId, value('memberId'));

/** Read after the locks, in a statement of its own, so that it sees what their last holder wrote. */
const findFacts = prepared((db) =>
  db
    .select({
      schedule: scheduleColumns,
      psychologist: portraitColumns,
      repeatOf: sql<string | null>`(select ${appointments.id} from ${appointments}
        where ${ofMember} and ${appointments.idempotencyKey} = ${value('idempotencyKey')})`,
      upcoming: sql<string | null>`(select ${appointments.id} from ${appointments}
        where ${ofMember} and ${appointments.status} = 'booked'
          and ${appointments.start} > ${value('now')} limit 1)`,
    })
    .from(users)
    .leftJoin(practices, practiceOfUser)
    .where(eq(users.id, value('psychologistId')))
    .prepare('booking_facts'),
);

const insertAppointment = prepared((db) =>
  db
    .insert(appointments)
    .values({
      memberId: value('memberId'),
      psychologistId: value('psychologistId'),
      start: value('start'),
      idempotencyKey: value('idempotencyKey'),
      passedOver: value('passedOver'),
      calendarUid: value('calendarUid'),
      moves: value('moves'),
      createdAt: value('now'),
    })
    .returning()
    .prepare('booking_insert'),
);

async function takeSlot(tx: Db, services: Services, member: Account, wish: Wish): Promise<Shown> {
  const { psychologistId, start, idempotencyKey = null, replaces } = wish;
  const people = { memberId: member.id, psychologistId };
  await lockPeople(tx, people);
  const now = services.clock.now();
  const { schedule, psychologist, repeatOf, upcoming } = only(
    await findFacts(tx).execute({ ...people, ...periodAt(+now), now, idempotencyKey }),
  );

  if (repeatOf) {
    const first = await ownAppointment({ ...services, db: tx }, member, repeatOf);
    if (+first.start !== +start || first.psychologistId !== psychologistId.toLowerCase()) {
      throw new ApiError(422, 'key_reused', 'This Idempotency-Key was used for another booking.');
    }
    return present(services, member, first, { psychologist, member });
  }

  const old = replaces ? await lockBooked(tx, services, member, replaces) : undefined;
  if (!inBookingWindow(+start, +now)) {
    const message = 'Appointments can be booked from 2 hours to 14 days ahead.';
    throw new ApiError(422, 'outside_booking_window', message);
  }
  const slots = slotsOf(schedule, +now);
  if (!slots.includes(+start)) throw new ApiError(409, 'slot_taken', SLOT_TAKEN);
  if (upcoming && upcoming !== old?.id) {
    const message = 'You already have an appointment. Move or cancel it to book another.';
    throw new ApiError(409, 'already_booked', message);
  }

  if (old) await giveUp(tx, services, old, { moved: true });
  const booked = only(
    await insertAppointment(tx).execute({
      ...people,
      start,
      now,
      idempotencyKey,
      passedOver: (old ? [...slots, +old.start] : slots).filter((slot) => slot < +start),
      calendarUid: old?.calendarUid ?? crypto.randomUUID(),
      moves: old ? old.moves + 1 : 0,
    }),
  );
  return present(services, member, booked, { psychologist, member });
}

export async function book(services: Services, member: Account, wish: Wish): Promise<Shown> {
  const booked = await services.db.transaction((tx) => takeSlot(tx, services, member, wish));
  tellOf(services, booked.id, [member.id, booked.psychologistId]);
  tellSlotsChanged(services, booked.psychologistId);
  services.jobs.hasten(ANNOUNCEMENTS);
  return booked;
}

/** One transaction gives up the old slot and takes the new, so a refusal leaves the old standing. */
export async function reschedule(
  services: Services,
  member: Account,
  id: string,
  wish: Omit<Wish, 'psychologistId'> & { psychologistId?: string },
): Promise<Shown> {
  const old = await ownAppointment(services, member, id);
  const psychologistId = wish.psychologistId ?? old.psychologistId;
  return book(services, member, { ...wish, psychologistId, replaces: old.id });
}
