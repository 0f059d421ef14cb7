import { ApiError } from '@respite/core/api/error';
import { joinState } from '@respite/core/booking/status';
import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents, type Entry, type Seat } from '@respite/core/calls/signalling';
import { ownAppointment } from '../booking/records';
import type { AppointmentRow } from '../booking/tables';
import { rooms } from '../infra/live';
import type { Services } from '../infra/services';
import type { Connection } from '../infra/socket';
import { isOccupied } from './occupancy';
import { seatRoom, seatsOf } from './seats';

/** Every event is checked against the database, so any instance can take it, restarted or not. */
export function serveCalls({ socket, account, on, inTurn }: Connection, services: Services): void {
  const { db, live, clock } = services;
  const access = callsApi.join;
  let entered: { seatId: string; appointment: AppointmentRow } | undefined;

  async function admit({ appointmentId, seatId }: Seat) {
    const [appointment, { own, other }] = await Promise.all([
      ownAppointment(services, account, appointmentId),
      seatsOf(db, account, appointmentId),
    ]);
    if (joinState(appointment, +clock.now()) !== 'open') {
      throw new ApiError(403, 'room_closed', 'This call is not open.');
    }
    if (own !== seatId) throw new ApiError(409, 'seat_replaced', 'You joined on another device.');
    return { appointment, other };
  }

  function tellAgenda({ psychologistId }: AppointmentRow): void {
    if (account.role === 'member') live.emit(rooms.user(psychologistId), callEvents.waiting, {});
  }

  async function leave(): Promise<void> {
    if (!entered) return;
    const { seatId, appointment } = entered;
    entered = undefined;
    await socket.leave(seatRoom(seatId));
    tellAgenda(appointment);
    const { own, other } = await seatsOf(db, account, appointment.id);
    // The person may be back already, on a new socket or another device.
    if (own && other && !(await isOccupied(live, seatRoom(own)))) {
      live.emit(seatRoom(other), callEvents.presence, { seatId: other, present: false });
    }
  }

  on(callEvents.enter, access, async (seat): Promise<Entry> => {
    const { appointment, other } = await admit(seat);
    if (entered?.seatId !== seat.seatId) {
      await leave();
      entered = { seatId: seat.seatId, appointment };
      await socket.join(seatRoom(seat.seatId));
      tellAgenda(appointment);
    }
    if (!other) return { otherPresent: false };
    live.emit(seatRoom(other), callEvents.presence, { seatId: other, present: true });
    return { otherPresent: await isOccupied(live, seatRoom(other)) };
  });

  on(callEvents.send, access, async ({ signal, ...seat }) => {
    const { other } = await admit(seat);
    if (other)
      live.emit(seatRoom(other), callEvents.signal, { seatId: other, from: seat.seatId, signal });
  });

  on(callEvents.leave, access, async ({ seatId }) => {
    if (entered?.seatId === seatId) await leave();
  });

  socket.on('disconnect', (reason) => {
    if (reason !== 'server shutting down') inTurn(leave);
  });
}
