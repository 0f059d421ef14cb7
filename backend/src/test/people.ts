import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { decodeJwt } from 'jose';
import type { Tokens } from '@respite/core/accounts/auth-api';
import type { Role } from '@respite/core/accounts/user';
import { type Client, createClient } from '@respite/core/api/client';
import { issueAccessToken } from '../accounts/access-tokens';
import { invite } from '../accounts/invite';
import type { CompanyRow } from '../accounts/seats';
import { hashPassword } from '../accounts/secrets';
import { beginSignIn } from '../accounts/sign-ins';
import { companies, invitations, teams, type UserRow, users } from '../accounts/tables';
import { only } from '../infra/database/db';
import type { Services } from '../infra/services';

export const TEST_PASSWORD = 'a test password';
const passwordHash = hashPassword(TEST_PASSWORD);

export interface TestAccount extends UserRow {
  password: string;
  signInId: string;
  /** As issued when the account was made. */
  tokens: Tokens;
  /** Good at the server's present time, however far its clock was moved. */
  accessToken: () => Promise<string>;
  call: Client['call'];
}

export interface People {
  addCompany: (values?: Partial<CompanyRow>) => Promise<CompanyRow>;
  addTeam: (companyId: string, name: string) => Promise<string>;
  /** Signed in and past onboarding. A member or admin gets a company of their own unless given one. */
  addAccount: (role: Role, values?: Partial<UserRow>) => Promise<TestAccount>;
  /** One more sign-in of someone who exists. */
  signIn: (user: UserRow) => Promise<TestAccount>;
  /** A pending invitation for a member, with its mail queued. */
  addInvitation: (values?: {
    email?: string;
    companyId?: string;
  }) => Promise<{ email: string; code: string }>;
}

const someAddress = (role: Role): string => `${role}-${randomUUID().slice(0, 8)}@acme.test`;

/** `current` is asked each time, since a restart replaces the services. */
export function peopleOf(current: () => Services, serverUrl: string): People {
  const addCompany: People['addCompany'] = async (values) => {
    const { db, clock } = current();
    const company = { name: 'Acme', seatLimit: 1_000_000, createdAt: clock.now(), ...values };
    return only(await db.insert(companies).values(company).returning());
  };

  const signIn: People['signIn'] = async (user) => {
    const tokens = await beginSignIn(current().db, current(), user.id);
    const signInId = decodeJwt<{ sid: string }>(tokens.accessToken).sid;
    const accessToken = (): Promise<string> => issueAccessToken(current(), signInId);
    const { call } = createClient({
      serverUrl,
      loadTokens: async () => ({ ...tokens, accessToken: await accessToken() }),
      saveTokens: async () => undefined,
    });
    return { ...user, password: TEST_PASSWORD, signInId, tokens, accessToken, call };
  };

  return {
    addCompany,
    signIn,
    addTeam: async (companyId, name) =>
      only(await current().db.insert(teams).values({ companyId, name }).returning()).id,

    async addAccount(role, values = {}) {
      const { db, clock } = current();
      const employed = role === 'member' || role === 'admin';
      const companyId = values.companyId ?? (employed ? (await addCompany()).id : null);
      const defaults = {
        email: someAddress(role),
        firstName: 'Ana',
        onboarded: true,
        createdAt: clock.now(),
      };
      const row = { ...defaults, role, companyId, passwordHash: await passwordHash, ...values };
      return signIn(only(await db.insert(users).values(row).returning()));
    },

    async addInvitation({ email = someAddress('member'), companyId } = {}) {
      const { db } = current();
      const place = { role: 'member', companyId: companyId ?? (await addCompany()).id } as const;
      await db.transaction((tx) => invite(tx, current(), place, [{ email }]));
      const issued = await db
        .select()
        .from(invitations)
        .where(eq(invitations.email, email))
        .orderBy(invitations.expiresAt);
      return {
        email,
        code: issued.findLast(
          (row) => row.status === 'pending' && row.companyId === place.companyId,
        )!.code,
      };
    },
  };
}
