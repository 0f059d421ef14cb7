import { describe, expect, test } from 'vitest';
import { authApi } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import { auditApi } from '@respite/core/audit/audit-api';
import { companyApi } from '@respite/core/companies/company-api';
import { staffApi, type StaffRole } from '@respite/core/companies/staff-api';
import { DAY, PASSWORD, useEmployers } from './test/employers';

const world = useEmployers({ now: '2027-02-03T12:00Z' });

test('suspension refuses the next request, reactivation keeps the sign-in, and both are logged', async () => {
  const firm = await world.openCompany(40);
  await firm.list(['ana']);
  const ana = await world.join(firm.at('ana'));
  const params = { id: firm.id };

  await world.operator.call(companyApi.update, { params, body: { status: 'suspended' } });
  await expect(ana.call(meApi.get)).rejects.toMatchObject({
    status: 403,
    message: "Your company's access is unavailable.",
  });
  const company = await world.operator.call(companyApi.update, {
    params,
    body: { status: 'active', seatLimit: 1 },
  });
  expect(company).toMatchObject({ id: firm.id, status: 'active', seatLimit: 1 });
  expect((await ana.call(meApi.get)).companyId).toBe(firm.id);

  const { items } = await firm.admin.call(auditApi.list);
  const operator = world.operator.user.email;
  expect(items.map(({ actor, action }) => [actor, action]).reverse()).toEqual([
    [operator, 'Created the company with 40 seats'],
    [operator, `Invited ${firm.at('admin')} as an admin`],
    [firm.at('admin'), 'Updated the roster: 1 added, 0 changed team'],
    [operator, 'Suspended the company'],
    [operator, 'Changed seats from 40 to 1'],
    [operator, 'Reactivated the company'],
  ]);
});

test('seats used are Monday’s, rounded down to fives, and hold still through removal and restoring', async () => {
  const firm = await world.openCompany();
  const names = [...'abcdef'];
  await firm.list(names);
  for (const name of names) await world.join(firm.at(name));
  const read = () => firm.admin.call(companyApi.get, { params: { id: firm.id } });
  expect((await read()).seatsUsed).toBe(0);

  world.advance(7 * DAY);
  await firm.remove('a', 'b');
  const { seatsUsed, seatsAsOf } = await read();
  expect([seatsUsed, new Date(seatsAsOf).getUTCDay()]).toEqual([5, 1]);

  world.advance(7 * DAY);
  expect((await read()).seatsUsed).toBe(0);
  await firm.list(['a', 'b']);
  expect((await read()).seatsUsed).toBe(0);
  world.advance(7 * DAY);
  expect((await read()).seatsUsed).toBe(5);
});

test('Monday’s seats include someone who is purged before anyone reads them', async () => {
  const firm = await world.openCompany();
  await firm.list([...'abcde']);
  for (const name of 'abcd') await world.join(firm.at(name));
  const last = await world.join(firm.at('e'));
  world.advance(7 * DAY);
  await world.runJobs();
  await last.call(meApi.delete, { body: { password: PASSWORD } });
  await world.runJobs();
  expect((await firm.admin.call(companyApi.get, { params: { id: firm.id } })).seatsUsed).toBe(5);
});

describe('a second admin', () => {
  test('joins as an admin even when imported meanwhile, and can remove the first but not themselves', async () => {
    const firm = await world.openCompany();
    const params = { id: firm.id };
    await firm.admin.call(companyApi.inviteAdmin, { params, body: { email: firm.at('second') } });
    await firm.list(['second']);
    const second = await world.join(firm.at('second'));
    const { items } = await second.call(companyApi.admins, { params });
    expect(items).toMatchObject([
      { email: firm.at('admin'), joined: true },
      { email: firm.at('second'), joined: true },
    ]);

    const remove = (adminId: string) =>
      second.call(companyApi.removeAdmin, { params: { ...params, adminId } });
    await expect(remove(items[1]!.id)).rejects.toMatchObject({ status: 409 });
    await remove(items[0]!.id);
    await expect(firm.admin.call(meApi.get)).rejects.toMatchObject({ status: 401 });
  });
});

test('staff are invited, listed and removed', async () => {
  const { operator } = world;
  const statuses = async () =>
    (await operator.call(staffApi.list)).items.filter(({ role }) => role !== 'operator');
  await operator.call(staffApi.invite, { body: { email: 'a@staff.test', role: 'editor' } });
  await operator.call(staffApi.invite, { body: { email: 'b@staff.test', role: 'therapist' } });
  const editor = await world.join('a@staff.test');
  expect(await statuses()).toMatchObject([
    { email: 'a@staff.test', role: 'editor', status: 'active' },
    { email: 'b@staff.test', role: 'therapist', status: 'invited' },
  ]);
  world.advance(15 * DAY);
  await world.runJobs();
  expect((await statuses())[1]?.status).toBe('expired');

  for (const { id } of await statuses()) await operator.call(staffApi.remove, { params: { id } });
  expect(await statuses()).toEqual([]);
  await expect(editor.call(meApi.get)).rejects.toMatchObject({ status: 401 });
  await expect(
    operator.call(staffApi.remove, { params: { id: operator.user.id } }),
  ).rejects.toMatchObject({ status: 409 });
});

test('staff who are removed and invited again do not get their old password back', async () => {
  const { operator } = world;
  const body = { email: 'leaked@staff.test', role: 'operator' } as const;
  await operator.call(staffApi.invite, { body });
  const { user } = await world.join(body.email);
  await operator.call(staffApi.remove, { params: { id: user.id } });
  await operator.call(staffApi.invite, { body });
  expect((await operator.call(staffApi.list)).items).toContainEqual(
    expect.objectContaining({ ...body, status: 'invited' }),
  );
  expect((await world.join(body.email)).user.id).not.toBe(user.id);
});

test('inviting staff in another role withdraws the first code, and is refused once they have joined', async () => {
  const email = 'c@staff.test';
  const inviteAs = (role: StaffRole) =>
    world.operator.call(staffApi.invite, { body: { email, role } });
  await inviteAs('operator');
  await inviteAs('editor');
  const [code = ''] = await world.codesSentTo(email);
  const check = await world.operator.call(authApi.checkInvitation, { body: { code, email } });
  expect(check).toEqual({ valid: false, reason: 'invalid' });
  expect((await world.join(email)).user.role).toBe('editor');
  await expect(inviteAs('operator')).rejects.toMatchObject({ status: 409, field: 'email' });
});

test('a member cannot be removed as staff', async () => {
  const firm = await world.openCompany();
  await firm.list(['ana']);
  const { user } = await world.join(firm.at('ana'));
  await expect(
    world.operator.call(staffApi.remove, { params: { id: user.id } }),
  ).rejects.toMatchObject({ status: 404 });
});
