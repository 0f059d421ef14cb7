import { hoursToMilliseconds } from 'date-fns';
import { expect, test } from 'vitest';
import { meApi } from '@respite/core/accounts/me-api';
import { wavOf } from '../chat/test/wav';
import { closeAccount, seal } from '../test/lifecycle';
import type { TestAccount } from '../test/people';
import { serverForSuite } from '../test/suite';
import { activeMember, SAID } from './test/active-member';

const server = await serverForSuite({ now: '2027-03-01T08:00Z' });
const therapist = await server.addAccount('therapist');
const statusOf = async (url: string) => (await fetch(url)).status;

async function exportOf({ call }: TestAccount) {
  const { url } = await call(meApi.exportLink);
  return { url, data: await (await fetch(url)).json() };
}

test('the export holds every part of the account, its voice messages as links, and no secret', async () => {
  const { account } = await activeMember(server, therapist);
  const { data } = await exportOf(account);
  expect(data).toMatchObject({
    account: { id: account.id, email: account.email, firstName: 'Ondine' },
    completions: [{ minutes: 1 }],
    playbackPositions: [{ positionSec: 9 }],
    feedback: [{ feel: 'right' }],
    challengeEntries: [{ value: 4321 }],
    appointments: [{ status: 'in_progress' }],
    suggestedClasses: [{ dismissed: false }],
    messages: [
      { from: 'me', body: SAID },
      { from: 'me', kind: 'voice', durationSec: 2 },
      { from: 'therapist', kind: 'voice' },
    ],
  });
  expect(JSON.stringify(data)).not.toMatch(/argon2|hash/i);

  const clip = await fetch(data.messages[1].audioUrl);
  expect(clip.headers.get('content-disposition')).toMatch(/^attachment; .*\.wav"$/);
  const spoken = Buffer.from(await wavOf(2, 'her voice'));
  expect(spoken.equals(Buffer.from(await clip.arrayBuffer()))).toBe(true);
});

test('the file’s link lasts five minutes, and a voice link seven days', async () => {
  const { url, data } = await exportOf((await activeMember(server, therapist)).account);
  server.clock.advance(hoursToMilliseconds(7 * 24));
  expect([await statusOf(url), await statusOf(data.messages[2].audioUrl)]).toEqual([403, 200]);
  server.clock.advance(1000);
  expect(await statusOf(data.messages[2].audioUrl)).toBe(403);
});

test.each([
  ['the account is deleted', closeAccount],
  ['the password is reset', (account: TestAccount) => seal(server, account)],
])('every link dies once %s', async (_, end) => {
  const { account } = await activeMember(server, therapist);
  const { url, data } = await exportOf(account);
  await end(account);
  expect([await statusOf(url), await statusOf(data.messages[1].audioUrl)]).toEqual([401, 401]);
});
