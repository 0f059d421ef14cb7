import { addMinutes } from 'date-fns';
import { appointments } from '../../booking/tables';
import { only } from '../../infra/database/db';
import type { TestServer } from '../../test/server';

/** Two new people with an appointment, too near to have been booked just now. `firstName` is the psychologist's. */
export async function arrangeCall(
  server: TestServer,
  { startsInMin = 0, firstName = 'Noor' } = {},
) {
  const member = await server.addAccount('member');
  const psychologist = await server.addAccount('psychologist', { firstName });
  const createdAt = server.clock.now();
  const row = {
    memberId: member.id,
    psychologistId: psychologist.id,
    start: addMinutes(createdAt, startsInMin),
    createdAt,
  };
  const { id, start, roomId } = only(
    await server.services.db.insert(appointments).values(row).returning(),
  );
  return { member, psychologist, start, roomId, params: { id } };
}
