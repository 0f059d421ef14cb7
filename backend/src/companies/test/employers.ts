import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, vi } from 'vitest';
import { authApi, type SignedIn } from '@respite/core/accounts/auth-api';
import type { User } from '@respite/core/accounts/user';
import { type Client, createClient } from '@respite/core/api/client';
import { companyApi } from '@respite/core/companies/company-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { invite } from '../../accounts/invite';
import { rowsOf } from '../../infra/database/db';
import { startTestServer, type TestOptions } from '../../test/server';

export const DAY = 24 * 60 * 60 * 1000;
export const PASSWORD = 'a long test password';

export const bytesOf = (contents: string | Buffer) => new Uint8Array(Buffer.from(contents)).buffer;

interface Answer {
  status: number;
  body: unknown;
}

export async function send(
  url: string,
  token: string | undefined,
  method: string,
  path: string,
  body?: unknown,
): Promise<Answer> {
  const headers = {
    'content-type': 'application/json',
    ...(token && { authorization: `Bearer ${token}` }),
  };
  const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
  return { status: response.status, body: await response.json().catch(() => undefined) };
}

export interface Caller extends Client {
  user: User;
  /** For routes known only from the OpenAPI document. */
  send: (method: string, path: string, body?: unknown) => Promise<Answer>;
}

/** Companies and people made as in real use: through the routes, and the codes in their mail. */
async function startEmployers(options?: TestOptions) {
  const server = await startTestServer(options);
  const { url, services, clock } = server;
  const anyone = createClient({
    serverUrl: url,
    loadTokens: async () => null,
    saveTokens: async () => undefined,
  });

  function callerOf({ user, ...first }: SignedIn): Caller {
    let tokens = first;
    const client = createClient({
      serverUrl: url,
      loadTokens: async () => tokens,
      saveTokens: async (next) => void (tokens = next),
    });
    return { ...client, user, send: (...request) => send(url, tokens.accessToken, ...request) };
  }

  async function codesSentTo(email: string): Promise<string[]> {
    const unfinished = sql`select 1 from pgboss.job where name = 'roster-resend' and state < 'completed'`;
    await vi.waitUntil(async () => (await rowsOf(services.db, unfinished)).length === 0, {
      timeout: 20_000,
      interval: 20,
    });
    const mails = (await server.mailTo(email)).toReversed();
    return mails.flatMap(({ text }) => /\/invite\/(\w+)/.exec(text)?.[1] ?? []);
  }

  async function join(email: string): Promise<Caller> {
    const code = (await codesSentTo(email)).at(-1) ?? '';
    return callerOf(
      await anyone.call(authApi.register, {
        body: { code, email, password: PASSWORD, firstName: 'Test' },
      }),
    );
  }

  const first = { email: 'operator@staff.test' };
  await services.db.transaction((tx) =>
    invite(tx, services, { role: 'operator', companyId: null }, [first]),
  );
  const operator = await join(first.email);
  let opened = 0;

  async function openCompany(seatLimit = 100) {
    const name = `firm${++opened}`;
    const at = (person: string) => `${person}@${name}.test`;
    const { id } = await operator.call(companyApi.create, {
      body: { name, seatLimit, adminEmail: at('admin') },
    });
    const admin = await join(at('admin'));
    const entries = async () => (await admin.call(rosterApi.list)).items;
    const list = (people: string[], team?: string | null) =>
      admin.call(rosterApi.save, {
        body: { people: people.map((person) => ({ email: at(person), team })) },
      });
    async function remove(...people: string[]) {
      for (const entry of await entries()) {
        if (people.map(at).includes(entry.email))
          await admin.call(rosterApi.remove, { params: { id: entry.id } });
      }
    }
    return { id, at, admin, entries, list, remove };
  }

  return {
    ...{ url, services, operator, codesSentTo, join, openCompany },
    signIn: (email: string) => anyone.call(authApi.login, { body: { email, password: PASSWORD } }),
    now: () => clock.now(),
    advance: (ms: number) => clock.advance(ms),
    runJobs: server.runJobs,
    stop: () => server.stop(),
  };
}

type Employers = Awaited<ReturnType<typeof startEmployers>>;
export type Employer = Awaited<ReturnType<Employers['openCompany']>>;

export function useEmployers(options?: TestOptions): Employers {
  const employers = {} as Employers;
  beforeAll(async () => void Object.assign(employers, await startEmployers(options)));
  afterAll(() => employers.stop());
  return employers;
}
