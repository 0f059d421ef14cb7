import { and, eq, isNull } from 'drizzle-orm';
import { authApi } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import type { Role } from '@respite/core/accounts/user';
import { createClient } from '@respite/core/api/client';
import { deleteAccount } from '../accounts/closing';
import { users } from '../accounts/tables';
import type { TestAccount } from './people';
import type { TestServer } from './server';

export async function closeAccount({ call, password }: TestAccount): Promise<void> {
  await call(meApi.delete, { body: { password } });
}

export async function closeAll({ services }: TestServer, role: Role): Promise<void> {
  const { db } = services;
  const open = and(eq(users.role, role), isNull(users.deletedAt));
  for (const { id } of await db.select({ id: users.id }).from(users).where(open))
    await db.transaction((tx) => deleteAccount(tx, services, id));
}

/** Resets the password through the work mailbox, which seals care, and signs in with the new one. */
export async function seal(server: TestServer, member: TestAccount): Promise<TestAccount> {
  const { email } = member;
  const password = 'chosen through the work mailbox';
  await server.call(authApi.requestReset, { body: { email } });
  const [mail] = await server.mailTo(email);
  const token = /https?:\S+[/=#]([\w-]{20,})/.exec(mail!.text)![1]!;
  await server.call(authApi.confirmReset, { body: { token, password } });
  const { body: tokens } = await server.request('POST', authApi.login.path, {
    body: { email, password },
  });
  const { call } = createClient({
    serverUrl: server.url,
    loadTokens: async () => tokens,
    saveTokens: async () => undefined,
  });
  return { ...member, password, tokens, call, accessToken: async () => tokens.accessToken };
}
