import { randomUUID } from 'node:crypto';
import { auditApi } from '@respite/core/audit/audit-api';
import { challengeApi } from '@respite/core/challenges/api';
import { companyApi } from '@respite/core/companies/company-api';
import { staffApi } from '@respite/core/companies/staff-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { newAddress } from './accounts';
import { scenario, type World } from './world';

export const today = ({ server }: World): string => server.clock.now().toISOString().slice(0, 10);

const ROSTER_FILE = new TextEncoder().encode(
  ['Email,Team', ...Array.from({ length: 100 }, (_, n) => `member-${n}@crowd.test,Team 0`)].join(
    '\n',
  ),
).buffer;

async function listed({ call, admin: as }: World): Promise<string> {
  const email = newAddress();
  await call(rosterApi.save, { as, body: { people: [{ email }] } });
  return (await call(rosterApi.list, { as, query: { search: email } })).items[0]!.id;
}

/** An admin of a company of their own, so that what they add does not pile up in the members'. */
const otherAdmin = ({ server }: World) => server.addAccount('admin');

const newChallenge = async (world: World) => ({
  as: await otherAdmin(world),
  body: {
    title: 'Walk',
    metric: 'steps' as const,
    startDate: today(world),
    endDate: today(world),
    goal: 9000,
  },
});

async function newAdmin(world: World) {
  const as = await otherAdmin(world);
  return { as, params: { id: as.companyId! }, body: { email: newAddress() } };
}

export const employerScenarios = [
  scenario(companyApi.list, ({ operator }) => ({ as: operator })),
  scenario(companyApi.get, ({ admin, companyId: id }) => ({ as: admin, params: { id } })),
  scenario(companyApi.admins, ({ admin, companyId: id }) => ({ as: admin, params: { id } })),
  scenario(staffApi.list, ({ operator }) => ({ as: operator })),
  scenario(staffApi.failedMail, ({ operator }) => ({ as: operator })),
  scenario(auditApi.list, ({ admin }) => ({ as: admin })),
  scenario(companyApi.create, ({ operator }) => ({
    as: operator,
    body: { name: 'Acme', seatLimit: 50, adminEmail: newAddress() },
  })),
  scenario(companyApi.update, async ({ operator, server }) => ({
    as: operator,
    params: { id: (await server.addCompany()).id },
    body: { seatLimit: 60 },
  })),
  scenario(companyApi.inviteAdmin, newAdmin),
  scenario(companyApi.removeAdmin, async (world) => {
    const { as, params, body } = await newAdmin(world);
    await world.call(companyApi.inviteAdmin, { as, params, body });
    await world.call(companyApi.inviteAdmin, { as, params, body: { email: as.email } });
    const { items } = await world.call(companyApi.admins, { as, params });
    return {
      as,
      params: { ...params, adminId: items.find(({ email }) => email === body.email)!.id },
    };
  }),
  scenario(staffApi.invite, ({ operator }) => ({
    as: operator,
    body: { email: newAddress(), role: 'editor' as const },
  })),
  scenario(staffApi.remove, async ({ operator, server }) => ({
    as: operator,
    params: { id: (await server.addAccount('editor')).id },
  })),

  scenario(rosterApi.list, ({ admin }) => ({ as: admin })),
  scenario(rosterApi.summary, ({ admin }) => ({ as: admin })),
  scenario(rosterApi.read, ({ admin }) => ({ as: admin, file: ROSTER_FILE })),
  scenario(rosterApi.remind, async (world) => {
    const as = await otherAdmin(world);
    await world.call(rosterApi.save, { as, body: { people: [{ email: newAddress() }] } });
    return { as };
  }),
  scenario(rosterApi.save, ({ admin }) => ({
    as: admin,
    body: { people: [{ email: newAddress(), team: 'Team 0' }] },
  })),
  scenario(rosterApi.resend, async (world) => ({
    as: world.admin,
    params: { id: await listed(world) },
  })),
  scenario(rosterApi.remove, async (world) => ({
    as: world.admin,
    params: { id: await listed(world) },
  })),
  scenario(rosterApi.removeMany, async (world) => ({
    as: world.admin,
    body: { ids: [await listed(world)] },
  })),
  scenario(rosterApi.renameTeam, ({ admin, member }) => ({
    as: admin,
    params: { id: member.teamId! },
    body: { name: randomUUID() },
  })),

  scenario(challengeApi.totals, ({ admin }) => ({ as: admin })),
  scenario(challengeApi.list, ({ member }) => ({ as: member })),
  scenario(challengeApi.get, ({ member, challengeId: id }) => ({ as: member, params: { id } })),
  scenario(challengeApi.join, ({ member, challengeId: id }) => ({ as: member, params: { id } })),
  scenario(challengeApi.putEntries, (world) => ({
    as: world.member,
    params: { id: world.challengeId },
    body: { source: 'healthkit' as const, entries: [{ date: today(world), value: 6000 }] },
  })),
  scenario(challengeApi.create, newChallenge),
  scenario(challengeApi.delete, async (world) => {
    const { as, body } = await newChallenge(world);
    return { as, params: { id: (await world.call(challengeApi.create, { as, body })).id } };
  }),
];
