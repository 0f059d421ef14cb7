import { addHours, startOfHour } from 'date-fns';
import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { callsApi } from '@respite/core/calls/calls-api';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { challengeApi } from '@respite/core/challenges/api';
import { chatApi } from '@respite/core/chat/chat-api';
import { practiceApi } from '@respite/core/practice/api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { eq } from 'drizzle-orm';
import { meApi } from '@respite/core/accounts/me-api';
import { addSession } from '../../catalog/test/catalog';
import { openThread } from '../../chat/test/thread';
import { wavOf } from '../../chat/test/wav';
import type { TestAccount } from '../../test/people';
import type { TestServer } from '../../test/server';
import { invitations } from '../tables';

export const SAID = 'heliotrope-4417';

async function practise({ services, clock }: TestServer, { call }: TestAccount): Promise<void> {
  const params = { id: (await addSession(services, { durationSec: 60 })).id };
  const now = clock.now().toISOString();
  await call(practiceApi.complete, {
    body: { sessionId: params.id, completedAt: now, timezone: 'UTC', minutes: 1 },
  });
  await call(practiceApi.savePosition, {
    params,
    body: { positionSec: 9, played: [{ from: 0, to: 9 }], updatedAt: now },
  });
  await call(catalogApi.setFavourite, { params, body: { favourite: true } });
  await call(catalogApi.giveFeedback, { params, body: { feel: 'right', givenAt: now } });
}

async function walk({ clock }: TestServer, admin: TestAccount, { call }: TestAccount) {
  const date = clock.now().toISOString().slice(0, 10);
  const { id } = await admin.call(challengeApi.create, {
    body: { title: 'Walk', metric: 'steps', startDate: date, endDate: date, goal: 1000 },
  });
  await call(challengeApi.join, { params: { id } });
  await call(challengeApi.putEntries, {
    params: { id },
    body: { source: 'healthkit', entries: [{ date, value: 4321 }] },
  });
}

/** Books, waits for the hour and joins, which leaves the call open. */
async function attend(server: TestServer, member: TestAccount) {
  const psychologist = await server.addAccount('psychologist');
  const hour = addHours(startOfHour(server.clock.now()), 4);
  const start = hour.toISOString();
  await psychologist.call(availabilityApi.addExtra, {
    body: { start, end: addHours(hour, 1).toISOString() },
  });
  const { id } = await member.call(appointmentApi.book, {
    body: { psychologistId: psychologist.id, start },
  });
  server.clock.set(hour);
  const params = { id };
  const { seatId } = await member.call(callsApi.join, { params });
  await psychologist.call(callsApi.join, { params });
  const { id: sessionId } = await addSession(server.services, { durationSec: 60 });
  await psychologist.call(callsApi.suggest, { params, body: { sessionId } });
  return { psychologist, seat: { appointmentId: id, seatId } };
}

/** Someone on a roster who has used every part of the product, on a server with one therapist. */
export async function activeMember(server: TestServer, therapist: TestAccount) {
  const admin = await server.addAccount('admin');
  const email = `ondine.${admin.id.slice(0, 8)}@acme.test`;
  await admin.call(rosterApi.save, { body: { people: [{ email, team: 'Red' }] } });
  const { companyId } = admin;
  const teamId = (await admin.call(rosterApi.summary)).teams[0]!.id;
  const account = await server.addAccount('member', {
    companyId,
    teamId,
    email,
    firstName: 'Ondine',
  });
  await server.services.db
    .update(invitations)
    .set({ status: 'used', usedBy: account.id })
    .where(eq(invitations.email, email));
  await account.call(meApi.createRecoveryCode);

  await practise(server, account);
  await walk(server, admin, account);
  const thread = await openThread(server, therapist, account);
  const messages = [
    await thread.member.say(SAID),
    await thread.member.speak('her voice'),
    await thread.therapist.speak('the reply'),
  ];
  await account.call(chatApi.upload, { file: await wavOf(1) });
  return { account, admin, thread, messages, ...(await attend(server, account)) };
}
