import { describe, expect, test } from 'vitest';
import { authApi } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import { auditApi } from '@respite/core/audit/audit-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { bytesOf, DAY, PASSWORD, useEmployers } from '../companies/test/employers';

const world = useEmployers();

describe('importing', () => {
  test('invites each new person once, into teams made by name', async () => {
    const firm = await world.openCompany();
    const people = [
      { email: firm.at('Ana').toUpperCase(), team: 'Design' },
      { email: firm.at('ben'), team: ' DESIGN ' },
      { email: firm.at('ana'), team: 'Sales' },
      { email: firm.at('cy') },
    ];
    const save = () => firm.admin.call(rosterApi.save, { body: { people } });
    expect(await save()).toEqual({ added: 3, moved: 0 });
    expect(await save()).toEqual({ added: 0, moved: 0 });

    expect(await world.codesSentTo(firm.at('ana'))).toHaveLength(1);
    expect((await firm.entries()).map(({ email, team }) => [email, team])).toEqual([
      [firm.at('ana'), 'Design'],
      [firm.at('ben'), 'Design'],
      [firm.at('cy'), undefined],
    ]);
    expect(await firm.admin.call(rosterApi.summary)).toMatchObject({
      listed: 3,
      sending: 0,
      failed: 0,
      teams: [{ name: 'Design', listed: 2 }],
    });
  });

  test('a change of team reaches accounts and open invitations; no team keeps it, null clears it', async () => {
    const firm = await world.openCompany();
    await firm.list(['ana', 'ben'], 'Red');
    const ana = await world.join(firm.at('ana'));
    await firm.list(['ana', 'ben'], 'Blue');
    await firm.list(['ana', 'ben']);
    const ben = await world.join(firm.at('ben'));
    const [blue] = (await firm.admin.call(rosterApi.summary)).teams;
    expect([blue?.name, (await ana.call(meApi.get)).teamId, ben.user.teamId]).toEqual([
      'Blue',
      blue?.id,
      blue?.id,
    ]);

    await firm.list(['ana'], null);
    expect((await ana.call(meApi.get)).teamId).toBeNull();
  });

  test('two imports at once add everyone once', async () => {
    const firm = await world.openCompany();
    const results = await Promise.all([firm.list(['a', 'b'], 'Red'), firm.list(['b', 'a'], 'red')]);
    expect(results.map(({ added }) => added).sort()).toEqual([0, 2]);
    expect(await world.codesSentTo(firm.at('a'))).toHaveLength(1);
  });

  test('a preview compares the file with the roster, and stores nothing', async () => {
    const firm = await world.openCompany();
    await firm.list(['same', 'moves', 'left'], 'Red');
    const before = await firm.entries();
    const file = bytesOf(
      `Email,Team\n${firm.at('same')},RED\n${firm.at('moves')},Blue\n${firm.at('new')},\nnobody,Red`,
    );
    expect(await firm.admin.call(rosterApi.read, { file })).toMatchObject({
      people: [
        { row: 2, change: 'none' },
        { row: 3, change: 'team' },
        { row: 4, change: 'new' },
      ],
      problems: [{ row: 5, kind: 'faulty' }],
      unlisted: [{ email: firm.at('left') }],
    });
    expect(await firm.entries()).toEqual(before);
  });

  test('a file over 10 MB is refused', async () => {
    const { admin } = await world.openCompany();
    const file = new ArrayBuffer(10 * 1024 * 1024 + 1);
    await expect(admin.call(rosterApi.read, { file })).rejects.toMatchObject({ status: 413 });
  });
});

test('the roster pages by address, and searches addresses and teams literally', async () => {
  const firm = await world.openCompany();
  await firm.list(Array.from({ length: 101 }, (_, index) => `p${100 + index}`));
  await firm.list(['z_z'], '100% Remote');
  const list = (query: object) => firm.admin.call(rosterApi.list, { query });
  const emails = async (query: object) => (await list(query)).items.map(({ email }) => email);

  const first = await list({});
  expect(first.items).toHaveLength(100);
  expect(await emails({ cursor: first.nextCursor })).toEqual([firm.at('p200'), firm.at('z_z')]);
  for (const search of ['_', '% REM']) expect(await emails({ search })).toEqual([firm.at('z_z')]);
});

test('a team is renamed, unless the name is taken', async () => {
  const firm = await world.openCompany();
  await firm.list(['ana'], 'Blue');
  await firm.list(['ben'], 'Red');
  const [blue] = (await firm.admin.call(rosterApi.summary)).teams;
  const rename = (name: string) =>
    firm.admin.call(rosterApi.renameTeam, { params: { id: blue!.id }, body: { name } });
  await expect(rename('red')).rejects.toMatchObject({ status: 400, field: 'name' });
  await rename('Navy');
  expect((await firm.entries()).map(({ team }) => team)).toEqual(['Navy', 'Red']);
});

test('resends and reminders repeat the code, to those alone who have not joined', async () => {
  const firm = await world.openCompany();
  await firm.list(['joined', 'waiting']);
  await world.join(firm.at('joined'));
  for (const { id } of await firm.entries())
    await firm.admin.call(rosterApi.resend, { params: { id } });
  await firm.admin.call(rosterApi.remind);

  const [code, ...repeats] = await world.codesSentTo(firm.at('waiting'));
  expect(repeats).toEqual([code, code]);
  expect(await world.codesSentTo(firm.at('joined'))).toHaveLength(1);

  await expect(firm.admin.call(rosterApi.remind)).rejects.toMatchObject({ status: 429 });
  world.advance(DAY);
  await firm.admin.call(rosterApi.remind);
  expect(await world.codesSentTo(firm.at('waiting'))).toHaveLength(4);
});

test('a reminder renews an expired invitation, and passes over someone who deleted their account', async () => {
  const firm = await world.openCompany();
  await firm.list(['left', 'slow']);
  const left = await world.join(firm.at('left'));
  await left.call(meApi.delete, { body: { password: PASSWORD } });
  world.advance(20 * DAY);
  await world.runJobs();
  await firm.admin.call(rosterApi.remind);
  expect(new Set(await world.codesSentTo(firm.at('slow'))).size).toBe(2);
  expect(await world.codesSentTo(firm.at('left'))).toHaveLength(1);

  const [{ id } = { id: '' }] = await firm.entries();
  await firm.admin.call(rosterApi.resend, { params: { id } });
  expect((await world.join(firm.at('left'))).user.id).not.toBe(left.user.id);
});

describe('removing', () => {
  test('closes an account at once, and revokes an invitation', async () => {
    const firm = await world.openCompany();
    await firm.list(['ana', 'ben']);
    const ana = await world.join(firm.at('ana'));
    const [code = ''] = await world.codesSentTo(firm.at('ben'));
    await firm.remove('ana', 'ben');

    await expect(ana.call(meApi.get)).rejects.toMatchObject({ status: 401 });
    const check = await firm.admin.call(authApi.checkInvitation, {
      body: { code, email: firm.at('ben') },
    });
    expect(check).toEqual({ valid: false, reason: 'invalid' });
    expect(await firm.entries()).toEqual([]);
  });

  test.each([
    ['within 14 days restores the account', 13, false, true],
    ['after 14 days does not', 15, false, false],
    ['with no free seat does not', 1, true, false],
  ])('listing the person again %s', async (_, days, seatTaken, restored) => {
    const firm = await world.openCompany(1);
    await firm.list(['ana', 'ben']);
    const { user } = await world.join(firm.at('ana'));
    await firm.remove('ana');
    if (seatTaken) await world.join(firm.at('ben'));
    world.advance(days * DAY);
    await firm.list(['ana']);

    const signedInAs = await world.signIn(firm.at('ana')).then(
      (answer) => answer.user.id,
      () => undefined,
    );
    expect(signedInAs).toBe(restored ? user.id : undefined);
  });

  test('an earlier, removed account does not come back after its owner deletes a later one', async () => {
    const firm = await world.openCompany(1);
    await firm.list(['ana', 'ben']);
    const first = await world.join(firm.at('ana'));
    await firm.remove('ana');
    await world.join(firm.at('ben'));
    await firm.list(['ana']);
    await firm.remove('ben');
    const second = await world.join(firm.at('ana'));
    expect(second.user.id).not.toBe(first.user.id);
    await second.call(meApi.delete, { body: { password: PASSWORD } });

    await firm.remove('ana');
    await firm.list(['ana']);
    await expect(world.signIn(firm.at('ana'))).rejects.toMatchObject({ status: 401 });
  });

  test('over a tenth of the roster needs its count', async () => {
    const firm = await world.openCompany();
    await firm.list([...'abcdefghijklmnopqrst']);
    const ids = (await firm.entries()).map(({ id }) => id);
    const remove = (body: { ids: string[]; confirmCount?: number }) =>
      firm.admin.call(rosterApi.removeMany, { body });
    await expect(remove({ ids: ids.slice(0, 3), confirmCount: 2 })).rejects.toMatchObject({
      status: 400,
      field: 'confirmCount',
    });
    await remove({ ids: ids.slice(0, 2) });
    await remove({ ids: ids.slice(2, 7), confirmCount: 5 });

    expect(await firm.entries()).toHaveLength(13);
    const { items } = await firm.admin.call(auditApi.list);
    expect(items.slice(0, 3).map(({ action }) => action)).toEqual([
      'Removed 5 people from the roster',
      'Removed 2 people from the roster',
      'Updated the roster: 20 added, 0 changed team',
    ]);
  });

  test('an admin who was in the export keeps their access', async () => {
    const firm = await world.openCompany();
    await firm.list(['admin']);
    await firm.remove('admin');
    expect((await firm.admin.call(meApi.get)).role).toBe('admin');
  });
});
