import { expect, test } from 'vitest';
import { companyApi } from '@respite/core/companies/company-api';
import { staffApi } from '@respite/core/companies/staff-api';
import { serverForSuite } from '../test/suite';

const server = await serverForSuite();
const { call } = await server.addAccount('operator', { email: 'p100@staff.test' });

test('staff come 50 at a time, accounts and invitations in one order', async () => {
  const emails = Array.from({ length: 52 }, (_, index) => `p${100 + index}@staff.test`);
  for (const [index, email] of emails.entries()) {
    if (index % 10 === 9) await call(staffApi.invite, { body: { email, role: 'editor' } });
    else if (index > 0) await server.addAccount('editor', { email });
  }
  const first = await call(staffApi.list);
  const rest = await call(staffApi.list, { query: { cursor: first.nextCursor } });
  expect([first.items.length, rest.nextCursor]).toEqual([50, undefined]);
  expect([...first.items, ...rest.items].map(({ email }) => email)).toEqual(emails);
});

test('companies come 50 at a time, also when they share a name', async () => {
  for (const name of ['zeta', ...Array(51).fill('Acme')]) await server.addCompany({ name });
  const first = await call(companyApi.list);
  const rest = await call(companyApi.list, { query: { cursor: first.nextCursor } });
  expect(rest.items.map(({ name }) => name)).toEqual(['Acme', 'zeta']);
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(52);
});
