import { challengeApi } from '@respite/core/challenges/api';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { purgeAccounts } from '../accounts/purge';
import { users } from '../accounts/tables';
import type { TestAccount } from '../test/people';
import { serverForSuite } from '../test/suite';
import { entries } from './tables';
import { companyWithChallenge } from './test/company';

const server = await serverForSuite({ now: '2027-02-10T12:00Z' });

describe('the leaderboard', () => {
  it('divides by active members, hides small groups, and drops leavers', async () => {
    const acme = await companyWithChallenge(server);
    const [ana, ben] = await acme.team('Design', [9000, 1000, null]);
    const [cleo] = await acme.team('Sales', [600, 600, 600, 600, 600, null]);
    await acme.list({ email: 'not.joined@acme.test' }, 'Renamed since');
    await acme.list({ email: 'not.joined@acme.test' }, 'Empty');
    const seenBy = async (member: TestAccount) =>
      (await acme.view(member)).leaderboard.map(({ name, score }) => `${name} ${score}`);

    expect(await seenBy(ana)).toEqual(['Design 3333', 'Sales 500', 'Empty 0']);
    expect(await seenBy(cleo)).toEqual(['Sales 500', 'Empty 0', 'Design null']);
    expect((await acme.view(ana)).myTeam).toMatchObject({ name: 'Design', members: 3 });

    await acme.remove(ben);
    await acme.remove(cleo);
    expect(await seenBy(ana)).toEqual(['Design 4500', 'Empty 0', 'Sales null']);
  });

  it('takes a person’s entries along to their new team', async () => {
    const acme = await companyWithChallenge(server);
    const [ana, ben] = await acme.team('Design', [9000, 1000]);
    await acme.list(ben, 'Sales');
    expect((await acme.view(ana)).leaderboard).toMatchObject([
      { name: 'Design', score: 9000 },
      { name: 'Sales', score: null },
    ]);
    expect((await acme.view(ben)).leaderboard[0]).toMatchObject({ name: 'Sales', score: 1000 });
  });

  it('in a large company, is live for one’s own team and up to 30 seconds old for others', async () => {
    const acme = await companyWithChallenge(server);
    const [ana] = await acme.team('Design', [100]);
    const [cleo] = await acme.team('Sales', [600, 600, 600, 600, 600]);
    const [{ id, email, ...colleague }] = await acme.team('Warehouse', [null]);
    await server.services.db
      .insert(users)
      .values(Array.from({ length: 993 }, (_, n) => ({ ...colleague, email: `${n}${email}` })));
    const scores = async () => (await acme.view(ana)).leaderboard.map(({ score }) => score);
    expect(await scores()).toEqual([600, 100, null]);

    await acme.send(ana, { '2027-02-10': 900 });
    await acme.send(cleo, { '2027-02-10': 500 });
    server.clock.advance(29_999);
    expect(await scores()).toEqual([1000, 600, null]);
    server.clock.advance(1);
    expect(await scores()).toEqual([1000, 700, null]);
  });

  it('does not exist for another company, and is closed to the admin', async () => {
    const acme = await companyWithChallenge(server);
    const other = await companyWithChallenge(server);
    const [stranger] = await other.team('Design', [1]);
    const attempts = await Promise.allSettled([
      acme.view(stranger),
      acme.join(stranger),
      acme.send(stranger, { '2027-02-09': 1 }),
      other.admin.call(challengeApi.delete, { params: acme.params }),
      acme.view(acme.admin),
    ]);
    expect(attempts).toMatchObject(
      [404, 404, 404, 404, 403].map((status) => ({ reason: { status } })),
    );
  });
});

describe('the admin’s total', () => {
  it('waits for five contributors, and for midnight UTC', async () => {
    const acme = await companyWithChallenge(server);
    const [ana] = await acme.team('Design', [0, 100, 100, 100, 100]);
    server.clock.set('2027-02-11T23:59Z');
    await acme.send(ana, { '2027-02-11': 50 });
    expect(await acme.total()).toBeNull();
    server.clock.set('2027-02-12T00:00Z');
    expect(await acme.total()).toBe(450);
  });

  it('is midnight’s, even when a past day is corrected before the admin looks', async () => {
    const acme = await companyWithChallenge(server);
    const [ana] = await acme.team('Design', [100, 100, 100, 100, 100]);
    server.clock.set('2027-02-11T09:00Z');
    await acme.send(ana, { '2027-02-09': 7000 });
    expect(await acme.total()).toBe(500);
    server.clock.set('2027-02-12T09:00Z');
    expect(await acme.total()).toBe(7400);
  });

  it('does not move when someone is removed, or later purged', async () => {
    const acme = await companyWithChallenge(server);
    const [ana] = await acme.team('Design', [5000, 100, 100, 100, 100]);
    await acme.remove(ana);
    server.clock.set('2027-02-11T09:00Z');
    expect(await acme.total()).toBe(5400);

    server.clock.set('2027-02-25T09:00Z');
    await purgeAccounts(server.services);
    server.clock.set('2027-02-26T09:00Z');
    expect(await acme.total()).toBe(5400);
    expect(await server.services.db.$count(entries, eq(entries.userId, ana.id))).toBe(0);
  });

  it('does not move when the admin moves someone, or removes and restores them', async () => {
    const acme = await companyWithChallenge(server);
    const [ana] = await acme.team('Design', [5000, 100, 100, 100, 100]);
    const edits = [() => acme.list(ana, 'Alone'), () => acme.remove(ana), () => acme.list(ana)];
    for (const [day, edit] of edits.entries()) {
      await edit();
      server.clock.set(`2027-02-1${day + 1}T09:00Z`);
      expect(await acme.total()).toBe(5400);
    }
  });

  it('comes with nothing about people or teams', async () => {
    const acme = await companyWithChallenge(server);
    const { items } = await acme.admin.call(challengeApi.totals);
    expect(Object.keys(items[0]!).sort().join(' ')).toBe(
      'companyId endDate goal id metric phase startDate title total',
    );
  });
});
