import { authApi, CONSENT_VERSION } from '@respite/core/accounts/auth-api';
import { companyApi } from '@respite/core/companies/company-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { TEST_PASSWORD, type TestAccount } from '../backend/src/test/people';
import type { TestServer } from '../backend/src/test/server';
import { expect } from './fixture';

export const PASSWORD = TEST_PASSWORD;

interface Invitation {
  link: string;
  email: string;
  isValid: () => Promise<boolean>;
  register: () => Promise<unknown>;
  remove: () => Promise<unknown>;
}

interface Employer {
  admin: TestAccount;
  setStatus: (status: 'active' | 'suspended') => Promise<unknown>;
  mailedLink: (email: string, kind: 'invite' | 'reset') => Promise<string>;
  invite: () => Promise<Invitation>;
}

/** A company whose admin and operator act through the API, and whose links come from its mail. */
export async function employerOf(server: TestServer): Promise<Employer> {
  const company = await server.addCompany();
  const admin = await server.addAccount('admin', { companyId: company.id });
  const operator = await server.addAccount('operator');
  let invited = 0;

  const mailedLink: Employer['mailedLink'] = async (email, kind) => {
    const pattern = new RegExp(`${server.url}/${kind}/[\\w-]+`);
    const newest = async (): Promise<string> =>
      (await server.mailTo(email)).flatMap(({ text }) => text.match(pattern) ?? [])[0] ?? '';
    await expect.poll(newest).not.toBe('');
    return newest();
  };

  return {
    admin,
    mailedLink,
    setStatus: (status) =>
      operator.call(companyApi.update, { params: { id: company.id }, body: { status } }),
    async invite() {
      invited += 1;
      const email = `ana.${invited}@acme.test`;
      await admin.call(rosterApi.save, { body: { people: [{ email }] } });
      const link = await mailedLink(email, 'invite');
      const invitation = { code: link.slice(link.lastIndexOf('/') + 1), email };
      const details = { firstName: 'Ana', password: PASSWORD, consentVersion: CONSENT_VERSION };
      return {
        link,
        email,
        isValid: async () =>
          (await server.call(authApi.checkInvitation, { body: invitation })).valid,
        register: () => server.call(authApi.register, { body: { ...invitation, ...details } }),
        async remove() {
          const { items } = await admin.call(rosterApi.list, { query: {} });
          const { id } = items.find((entry) => entry.email === email)!;
          return admin.call(rosterApi.remove, { params: { id } });
        },
      };
    },
  };
}
