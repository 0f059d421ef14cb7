import { authApi, CONSENT_VERSION } from '@respite/core/accounts/auth-api';
import { companyApi } from '@respite/core/companies/company-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { TEST_PASSWORD, type TestAccount } from '../backend/src/test/people';
import type { TestServer } from '../backend/src/test/server';

/** The link in the newest mail to that address. */
export async function mailedLink(server: TestServer, email: string): Promise<string> {
  const [mail] = await server.mailTo(email);
  return /http\S+/.exec(mail!.text)![0];
}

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
  invite: () => Promise<Invitation>;
}

/** A company whose admin and operator act through the API, and whose links come from its mail. */
export async function employerOf(server: TestServer, name = 'Acme'): Promise<Employer> {
  const company = await server.addCompany({ name });
  const admin = await server.addAccount('admin', { companyId: company.id });
  const operator = await server.addAccount('operator');
  let invited = 0;

  return {
    admin,
    setStatus: (status) =>
      operator.call(companyApi.update, { params: { id: company.id }, body: { status } }),
    async invite() {
      invited += 1;
      const email = `ana.${invited}@acme.test`;
      await admin.call(rosterApi.save, { body: { people: [{ email }] } });
      const link = await mailedLink(server, email);
      const invitation = { code: link.slice(link.lastIndexOf('/') + 1), email };
      const details = {
        firstName: 'Ana',
        password: TEST_PASSWORD,
        consentVersion: CONSENT_VERSION,
      };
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
