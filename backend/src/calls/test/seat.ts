import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import type { TestAccount } from '../../test/people';
import type { TestServer } from '../../test/server';
import { openLine } from './line';

/** Joins and enters the room, as one more device of this person. */
export async function takeSeat(server: TestServer, person: TestAccount, appointmentId: string) {
  const { seatId } = await person.call(callsApi.join, { params: { id: appointmentId } });
  const seat = { appointmentId, seatId };
  const line = await openLine(server, person);
  return { ...line, seat, entry: await line.ask(callEvents.enter, seat) };
}
