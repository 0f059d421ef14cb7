import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { psychologistApi } from '@respite/core/booking/psychologist-api';
import { appointments } from '../../booking/tables';
import { TINY_PNG } from '../../catalog/test/media';
import { WEEKLY_HOURS } from './crowd';
import { scenario, type World } from './world';

const SOONEST_HOURS = 48;

async function newPsychologist({ server, call }: World) {
  const as = await server.addAccount('psychologist');
  await call(availabilityApi.saveWeekly, { as, body: WEEKLY_HOURS });
  return as;
}

/** Slots that nobody else is given, of each psychologist in turn; of new ones once those are used up. */
async function freeSlots(world: World) {
  const starts = (
    await world.call(psychologistApi.slots, { as: world.member, params: world.psychologist })
  ).items
    .map(({ start }) => start)
    .filter((start) => new Date(start) > addHours(world.server.clock.now(), SOONEST_HOURS));
  const diaries = new Map<string, Promise<typeof world.psychologist>>();
  const given = new Map<string, number>();
  return async () => {
    const regular = world.psychologist;
    const turn = given.get(regular.id) ?? 0;
    given.set(regular.id, turn + 1);
    const diary = `${regular.id} ${Math.floor(turn / starts.length)}`;
    if (turn >= starts.length && !diaries.has(diary)) diaries.set(diary, newPsychologist(world));
    const psychologist = (await diaries.get(diary)) ?? regular;
    return {
      psychologist,
      body: { psychologistId: psychologist.id, start: starts[turn % starts.length]! },
    };
  };
}

const freeSlot = async (world: World) => (await world.shared(freeSlots))();

async function booked(world: World) {
  const [as, { psychologist, body }] = [await world.spare(), await freeSlot(world)];
  const { id } = await world.call(appointmentApi.book, { as, body });
  return { as, psychologist, params: { id } };
}

const aBooking = (world: World) => world.shared(booked);

async function cancelledLate(world: World) {
  const { as, psychologist, params } = await booked(world);
  await world.call(appointmentApi.cancel, { as, params });
  const late = { lateCancel: true, slotClosed: true };
  await world.server.services.db
    .update(appointments)
    .set(late)
    .where(eq(appointments.id, params.id));
  return { as: psychologist, params };
}

async function newWindow(world: World) {
  const start = addHours(world.server.clock.now(), SOONEST_HOURS);
  const body = { start: start.toISOString(), end: addHours(start, 3).toISOString() };
  return { as: await world.server.addAccount('psychologist'), body };
}

const calendarLink = async (world: World) =>
  (await world.call(appointmentApi.calendarLink, await aBooking(world))).url;

export const bookingScenarios = [
  scenario(appointmentApi.clock, ({ member }) => ({ as: member })),
  scenario(psychologistApi.list, ({ member }) => ({ as: member })),
  scenario(psychologistApi.slots, ({ member, psychologist: { id } }) => ({
    as: member,
    params: { id },
  })),
  scenario(appointmentApi.book, async (world) => {
    const [as, { body }] = [await world.spare(), await freeSlot(world)];
    // Nobody books with the first request of their sign-in.
    await world.call(psychologistApi.slots, { as, params: { id: body.psychologistId } });
    return { as, body, headers: { 'idempotency-key': randomUUID() } };
  }),
  scenario(appointmentApi.list, ({ member }) => ({ as: member })),
  scenario(appointmentApi.get, aBooking),
  scenario(appointmentApi.cancel, booked),
  scenario(appointmentApi.reschedule, async (world) => ({
    ...(await booked(world)),
    body: (await freeSlot(world)).body,
  })),
  scenario(appointmentApi.reopen, cancelledLate),
  scenario(appointmentApi.dismissNotice, aBooking),
  scenario(appointmentApi.calendarLink, aBooking),
  scenario(appointmentApi.calendarFile, async (world) => ({
    link: await world.shared(calendarLink),
  })),

  scenario(psychologistApi.ownProfile, ({ psychologist }) => ({ as: psychologist })),
  scenario(psychologistApi.saveProfile, ({ psychologist }) => ({
    as: psychologist,
    body: { displayName: 'Noor', bio: 'word '.repeat(60), specialties: [], languages: [] },
  })),
  scenario(psychologistApi.savePhoto, ({ psychologist }) => ({
    as: psychologist,
    file: new Uint8Array(TINY_PNG).buffer,
  })),
  scenario(availabilityApi.get, ({ psychologist }) => ({ as: psychologist })),
  scenario(availabilityApi.saveWeekly, async (world) => ({
    ...(await newWindow(world)),
    body: WEEKLY_HOURS,
  })),
  scenario(availabilityApi.previewWeekly, ({ psychologist }) => ({
    as: psychologist,
    body: WEEKLY_HOURS,
  })),
  scenario(availabilityApi.addExtra, newWindow),
  scenario(availabilityApi.addTimeOff, newWindow),
  scenario(availabilityApi.remove, async (world) => {
    const { as, body } = await newWindow(world);
    return { as, params: { id: (await world.call(availabilityApi.addExtra, { as, body })).id } };
  }),
];
