import { randomUUID } from 'node:crypto';
import { JOIN_CLOSES_AFTER, JOIN_OPENS_BEFORE } from '@respite/core/booking/timing';
import type { Grant } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import { and, between, eq, sql } from 'drizzle-orm';
import { grantJoin } from '../booking/attendance';
import type { Viewer } from '../booking/records';
import { appointments } from '../booking/tables';
import { type Db, prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import { isOccupied } from './occupancy';
import { iceServersFor } from './relay';
import { callSeats } from './tables';

export interface Seats {
  own?: string;
  other?: string;
}

/** A room for each seat, so a replaced device hears nothing even if it never learns that it was. */
export const seatRoom = (seatId: string): string => `seat:${seatId}`;

const findSeats = prepared((db) =>
  db
    .select()
    .from(callSeats)
    .where(eq(callSeats.appointmentId, sql.placeholder('appointmentId')))
    .prepare('call_seats'),
);

export async function seatsOf(db: Db, { role }: Viewer, appointmentId: string): Promise<Seats> {
  const seats = await findSeats(db).execute({ appointmentId });
  return {
    own: seats.find((seat) => seat.role === role)?.id,
    other: seats.find((seat) => seat.role !== role)?.id,
  };
}

export async function join(
  services: Services,
  viewer: Viewer,
  appointmentId: string,
): Promise<Grant> {
  const { db, live, settings } = services;
  const { roomId, start } = await grantJoin(services, viewer, appointmentId);
  const { own: previous } = await seatsOf(db, viewer, appointmentId);
  const seatId = randomUUID();
  await db
    .insert(callSeats)
    .values({ appointmentId, role: viewer.role, id: seatId })
    .onConflictDoUpdate({ target: [callSeats.appointmentId, callSeats.role], set: { id: seatId } });
  if (previous) live.emit(seatRoom(previous), callEvents.replaced, { seatId: previous });
  return { roomId, seatId, iceServers: iceServersFor(settings, seatId, start) };
}

export async function waitingRooms(services: Services, psychologistId: string): Promise<string[]> {
  const now = +services.clock.now();
  const seats = await services.db
    .select({ id: callSeats.id, appointmentId: callSeats.appointmentId })
    .from(appointments)
    .innerJoin(callSeats, eq(callSeats.appointmentId, appointments.id))
    .where(
      and(
        eq(appointments.psychologistId, psychologistId),
        between(
          appointments.start,
          new Date(now - JOIN_CLOSES_AFTER),
          new Date(now + JOIN_OPENS_BEFORE),
        ),
        eq(callSeats.role, 'member'),
      ),
    );
  const occupied = await Promise.all(
    seats.map(({ id }) => isOccupied(services.live, seatRoom(id))),
  );
  return seats.filter((_, index) => occupied[index]).map(({ appointmentId }) => appointmentId);
}
