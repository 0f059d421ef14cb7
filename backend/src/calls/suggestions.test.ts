import { randomUUID } from 'node:crypto';
import { callsApi } from '@respite/core/calls/calls-api';
import { expect, test } from 'vitest';
import { assets, experts, sessions } from '../catalog/tables';
import { only } from '../infra/database/db';
import { serverForSuite } from '../test/suite';
import { arrangeCall } from './test/appointment';

const server = await serverForSuite({ now: '2027-03-01T08:00Z' });

async function addClass(published = true): Promise<{ sessionId: string }> {
  const { db } = server.services;
  const mediaKey = randomUUID();
  await db
    .insert(assets)
    .values({ key: mediaKey, kind: 'audio', sizeBytes: 1, createdAt: server.clock.now() });
  const expert = only(
    await db.insert(experts).values({ displayName: 'Sample', bio: '' }).returning(),
  );
  const rows = await db
    .insert(sessions)
    .values({
      ...{
        category: 'meditation',
        title: 'Breathe',
        description: '',
        topic: 'Stress',
        expertId: expert.id,
      },
      ...{ mediaType: 'audio', mediaKey, durationSec: 60, published, everPublished: published },
      ...{ areas: [], traits: [], props: [], chapters: [], captions: [] },
    })
    .returning({ sessionId: sessions.id });
  return only(rows);
}

test('one class is suggested after meeting, and putting it away changes nothing that the psychologist sees', async () => {
  const { member, psychologist, params } = await arrangeCall(server);
  const [first, second] = [await addClass(), await addClass()];
  const suggest = (body: { sessionId: string }) =>
    psychologist.call(callsApi.suggest, { params, body });
  await expect(suggest(first)).rejects.toMatchObject({ status: 409, code: 'not_met' });

  await member.call(callsApi.join, { params });
  await psychologist.call(callsApi.join, { params });
  await expect(suggest(await addClass(false))).rejects.toMatchObject({ status: 404 });
  await suggest(first);
  await suggest(second);
  expect(await member.call(callsApi.mySuggestion)).toEqual({
    suggestion: { ...second, appointmentId: params.id, psychologistName: expect.any(String) },
  });

  const others = await arrangeCall(server);
  expect(await others.member.call(callsApi.mySuggestion)).toEqual({ suggestion: null });
  await expect(others.psychologist.call(callsApi.suggested, { params })).rejects.toMatchObject({
    status: 404,
  });

  await member.call(callsApi.dismissSuggestion);
  expect(await member.call(callsApi.mySuggestion)).toEqual({ suggestion: null });
  expect(await psychologist.call(callsApi.suggested, { params })).toEqual(second);
});
