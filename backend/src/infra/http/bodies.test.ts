import { expect, test } from 'vitest';
import { serverForSuite } from '../../test/suite';

const server = await serverForSuite({ settings: { REQUESTS_PER_MINUTE: '20' } });

async function patchMe(body: unknown) {
  return server.request('PATCH', '/me', { as: await server.addAccount('member'), body });
}
const nested = (depth: number) => `${'['.repeat(depth)}${']'.repeat(depth)}`;

test('JSON is taken 32 levels deep, and refused at 33', async () => {
  expect((await patchMe(`{"other":${nested(31)}}`)).status).toBe(200);
  expect(await patchMe(`{"other":${nested(32)}}`)).toMatchObject({
    status: 413,
    body: { code: 'too_large', message: 'Nest JSON at most 32 levels deep.' },
  });
});

test('brackets, quotes and backslashes inside text count for nothing', async () => {
  const firstName = `\\"${'['.repeat(35)}\\`;
  expect((await patchMe({ firstName })).body.firstName).toBe(firstName);
});

test.each(['A\0', 'A\ud83d'])('text that cannot be stored is refused: %j', async (firstName) => {
  expect(await patchMe({ firstName })).toMatchObject({ status: 400, body: { field: 'firstName' } });
  expect((await patchMe({ firstName: 'A😀' })).body.firstName).toBe('A😀');
});

test.each(['text/csv', 'text/plain', 'application/x-www-form-urlencoded'])(
  'a file may be sent as %s, and JSON may not',
  async (type) => {
    const sending = { as: await server.addAccount('admin'), headers: { 'content-type': type } };
    const read = await server.request('POST', '/roster/read', {
      ...sending,
      body: 'ana@acme.test',
    });
    expect(read.body.people).toMatchObject([{ email: 'ana@acme.test' }]);
    const saved = await server.request('POST', '/roster', { ...sending, body: { people: [] } });
    expect(saved).toMatchObject({
      status: 400,
      body: { message: 'Send the body as application/json.' },
    });
  },
);

test('a body over 256 KiB is refused', async () => {
  expect((await patchMe({ other: 'a'.repeat(256 * 1024) })).status).toBe(413);
});

test('millions of tiny values are refused before they are parsed', async () => {
  const as = await server.addAccount('admin');
  const body = `{"people":[${'0,'.repeat(2_000_000)}this is never reached`;
  expect(await server.request('POST', '/roster', { as, body })).toMatchObject({
    status: 413,
    body: { message: 'That holds too many values to send at once.' },
  });
});

test('an account that spends its requests slows no colleague down', async () => {
  const eager = await server.addAccount('member');
  const colleague = await server.addAccount('member', { companyId: eager.companyId });
  const statuses = [];
  while (statuses.length < 21)
    statuses.push((await server.request('GET', '/me', { as: eager })).status);
  expect(statuses).toEqual([...Array(20).fill(200), 429]);
  await expect(server.connect(eager)).rejects.toMatchObject({ data: { status: 429 } });
  expect((await server.request('GET', '/me', { as: colleague })).status).toBe(200);
});
