import { challengeApi, type NewChallenge } from '@respite/core/challenges/api';
import { eq } from 'drizzle-orm';
import { companies, teams, users } from '../../accounts/tables';
import type { Actor, TestServer } from '../../test/server';
import { challengesSubject } from '..';

export const FEBRUARY: NewChallenge = {
  title: 'February steps',
  metric: 'steps',
  startDate: '2027-02-01',
  endDate: '2027-02-28',
  goal: 200_000,
};

/** A company of its own with one challenge, at noon UTC on 10 February. */
export async function companyWithChallenge(server: TestServer) {
  server.setTime(new Date('2027-02-10T12:00Z'));
  const { db } = server.services;
  const [company] = await db
    .insert(companies)
    .values({ name: 'Acme', seatLimit: 20_000 })
    .returning();
  const companyId = company!.id;
  const admin = await server.account('admin', { companyId });
  const { id } = await admin.call(challengeApi.create, { body: FEBRUARY });
  const params = { id };

  const join = (member: Actor) => member.call(challengeApi.join, { params });
  const send = (member: Actor, days: Record<string, number>) => {
    const entries = Object.entries(days).map(([date, value]) => ({ date, value }));
    return member.call(challengeApi.putEntries, { params, body: { source: 'healthkit', entries } });
  };

  return {
    admin,
    companyId,
    params,
    join,
    send,
    view: (member: Actor) => member.call(challengeApi.get, { params }),
    total: async () => (await admin.call(challengeApi.totals)).items[0]!.total,

    /** A member for each figure: what they walked on 9 February, or `null` if they did not join. */
    async team(name: string, steps: (number | null)[], timezone = 'UTC') {
      const [team] = await db.insert(teams).values({ companyId, name }).returning();
      const members: Actor[] = [];
      for (const value of steps) {
        const member = await server.account('member', { companyId, teamId: team!.id, timezone });
        members.push(member);
        if (value === null) continue;
        await join(member);
        await send(member, { '2027-02-09': value });
      }
      return members as [Actor, Actor, ...Actor[]];
    },

    remove: (member: Actor) =>
      db.update(users).set({ deletedAt: server.now() }).where(eq(users.id, member.id)),

    purge: (member: Actor) =>
      db.transaction(async (tx) => {
        await challengesSubject.purge!(tx, member.id, server.services);
        await tx.delete(users).where(eq(users.id, member.id));
      }),
  };
}
