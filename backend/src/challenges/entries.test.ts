import { challengeApi } from '@respite/core/challenges/api';
import { expect, it } from 'vitest';
import { serverForSuite } from '../test/suite';
import { exportChallenges } from './export';
import { companyWithChallenge, FEBRUARY } from './test/company';

const server = await serverForSuite({ now: '2027-02-10T12:00Z' });

it('sets values by date, so a day sent twice counts once', async () => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team('Design', [4000]);
  await acme.send(ana, { '2027-02-09': 6000, '2027-02-10': 500 });
  await acme.send(ana, { '2027-02-09': 6000, '2027-02-10': 1500 });
  await acme.join(ana);
  expect(await acme.view(ana)).toMatchObject({ joined: true, myTotal: 7500, myToday: 1500 });
});

it('acceptance check 11: 250,000 steps are stored as 100,000', async () => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team('Design', [250_000]);
  expect(await exportChallenges(server.services, ana.id)).toMatchObject({
    challenges: [{ title: 'February steps', total: 100_000 }],
    challengeEntries: [{ date: '2027-02-09', value: 100_000, source: 'healthkit' }],
  });
});

it('keeps every day when two phones sync at once', async () => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team('Design', [0]);
  await Promise.all([1, 2, 3, 4, 5, 6].map((day) => acme.send(ana, { [`2027-02-0${day}`]: 100 })));
  expect((await acme.view(ana)).myTotal).toBe(600);
});

it.each([
  ['a negative value', '2027-02-08', -1, 'value'],
  ['a fraction', '2027-02-08', 10.5, 'value'],
  ['a date before the start', '2027-01-31', 1, 'date'],
  ['a date after the end', '2027-03-01', 1, 'date'],
  ['a date that has begun nowhere', '2027-02-12', 1, 'date'],
])('refuses %s, and changes nothing', async (_, date, value, field) => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team('Design', [4000]);
  await expect(acme.send(ana, { '2027-02-09': 1, [date]: value })).rejects.toMatchObject({
    status: 400,
    field: `entries.1.${field}`,
  });
  expect((await acme.view(ana)).myTotal).toBe(4000);
});

it('takes entries only from a member who joined, and members only from a team', async () => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team('Design', [null]);
  await expect(acme.send(ana, { '2027-02-09': 1 })).rejects.toMatchObject({ code: 'not_joined' });
  const teamless = await server.addAccount('member', { companyId: acme.companyId });
  await expect(acme.join(teamless)).rejects.toMatchObject({ code: 'no_team' });
  expect((await acme.view(teamless)).myTeam).toBeNull();
});

it('ends at the member’s own midnight, and takes entries for 48 hours more', async () => {
  const acme = await companyWithChallenge(server);
  const [ana, ben] = await acme.team('Design', [null, null], 'America/Los_Angeles');
  server.clock.set('2027-03-01T07:59Z');
  expect((await acme.view(ana)).phase).toBe('active');

  server.clock.set('2027-03-03T07:59:59Z');
  await acme.join(ana);
  await acme.send(ana, { '2027-02-28': 900 });

  server.clock.set('2027-03-03T08:00Z');
  await expect(acme.join(ben)).rejects.toMatchObject({ code: 'challenge_ended' });
  await expect(acme.send(ana, { '2027-02-28': 901 })).rejects.toMatchObject({
    code: 'challenge_ended',
  });
  expect(await acme.view(ana)).toMatchObject({
    phase: 'ended',
    acceptsEntries: false,
    myTotal: 900,
  });
});

it.each([
  [{ endDate: '2027-01-31' }, 'endDate'],
  [{ endDate: '2028-02-02' }, 'endDate'],
  [{ startDate: '2027-02-30' }, 'startDate'],
  [{ goal: 0 }, 'goal'],
  [{ title: ' ' }, 'title'],
])('refuses a challenge with %o', async (change, field) => {
  const { admin } = await companyWithChallenge(server);
  const body = { ...FEBRUARY, ...change };
  await expect(admin.call(challengeApi.create, { body })).rejects.toMatchObject({
    status: 400,
    field,
  });
});

it('deletes a challenge with its entries', async () => {
  const acme = await companyWithChallenge(server);
  const [ana] = await acme.team('Design', [4000]);
  await acme.admin.call(challengeApi.delete, { params: acme.params });
  expect(await ana.call(challengeApi.list)).toEqual({ items: [] });
  expect(await exportChallenges(server.services, ana.id)).toEqual({
    challenges: [],
    challengeEntries: [],
  });
});
