import { challengeApi, type NewChallenge } from '@respite/core/challenges/api';
import { rosterApi } from '@respite/core/roster/roster-api';
import type { TestAccount } from '../../test/people';
import type { TestServer } from '../../test/server';

export const FEBRUARY: NewChallenge = {
  title: 'February steps',
  metric: 'steps',
  startDate: '2027-02-01',
  endDate: '2027-02-28',
  goal: 200_000,
};

/** A company of its own with one challenge, at noon UTC on 10 February. */
export async function companyWithChallenge(server: TestServer) {
  server.clock.set('2027-02-10T12:00Z');
  const { id: companyId } = await server.addCompany();
  const admin = await server.addAccount('admin', { companyId });
  const { id } = await admin.call(challengeApi.create, { body: FEBRUARY });
  const params = { id };

  const join = (member: TestAccount) => member.call(challengeApi.join, { params });
  const send = (member: TestAccount, days: Record<string, number>) => {
    const entries = Object.entries(days).map(([date, value]) => ({ date, value }));
    return member.call(challengeApi.putEntries, { params, body: { source: 'healthkit', entries } });
  };
  const list = ({ email }: { email: string }, team?: string) =>
    admin.call(rosterApi.save, { body: { people: [{ email, team }] } });

  return {
    admin,
    companyId,
    params,
    join,
    send,
    view: (member: TestAccount) => member.call(challengeApi.get, { params }),
    total: async () => (await admin.call(challengeApi.totals)).items[0]!.total,

    /** A member for each figure: what they walked on 9 February, or `null` if they did not join. */
    async team(name: string, steps: (number | null)[], timezone = 'UTC') {
      const teamId = await server.addTeam(companyId, name);
      const members: TestAccount[] = [];
      for (const value of steps) {
        const member = await server.addAccount('member', { companyId, teamId, timezone });
        members.push(member);
        await list(member, name);
        if (value === null) continue;
        await join(member);
        await send(member, { '2027-02-09': value });
      }
      return members as [TestAccount, TestAccount, ...TestAccount[]];
    },

    /** Lists someone on the roster, which also moves them, or restores them after a removal. */
    list,

    async remove(member: TestAccount) {
      const { items } = await admin.call(rosterApi.list, { query: {} });
      const { id } = items.find(({ email }) => email === member.email)!;
      await admin.call(rosterApi.remove, { params: { id } });
    },
  };
}
