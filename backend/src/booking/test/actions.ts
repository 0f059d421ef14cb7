import type { Client } from '@respite/core/api/client';
import { ApiError } from '@respite/core/api/error';
import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { psychologistApi } from '@respite/core/booking/psychologist-api';

export interface Actor {
  id: string;
  call: Client['call'];
}

type Known = { id: string };

/** Times in these tests are in 2027 and UTC, and are written like `03-01T09:00`. */
export const at = (time: string): string => new Date(`2027-${time}Z`).toISOString();

/** `ok`, or a refusal such as `409 slot_taken`. */
export const outcomeOf = (request: Promise<unknown>): Promise<string> =>
  request.then(
    () => 'ok',
    (error: unknown) => {
      if (error instanceof ApiError) return `${error.status} ${error.code}`;
      throw error;
    },
  );

export const offer = (psychologist: Actor, start: string, end: string) =>
  psychologist.call(availabilityApi.addExtra, { body: { start: at(start), end: at(end) } });

export const book = (member: Actor, psychologist: Known, start: string, key?: string) =>
  member.call(appointmentApi.book, {
    body: { psychologistId: psychologist.id, start: at(start) },
    headers: key ? { 'idempotency-key': key } : {},
  });

export const move = (member: Actor, params: Known, start: string) =>
  member.call(appointmentApi.reschedule, { params, body: { start: at(start) } });

export const cancel = (who: Actor, params: Known) => who.call(appointmentApi.cancel, { params });

export const read = (who: Actor, params: Known) => who.call(appointmentApi.get, { params });

export async function slotsOf(member: Actor, { id }: Known): Promise<string[]> {
  const { items } = await member.call(psychologistApi.slots, { params: { id } });
  return items.map(({ start }) => start.slice(5, 16));
}
