import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { authApi } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import { serviceApi } from '@respite/core/api/service-api';
import { createMailedToken } from '../../accounts/mailed-tokens';
import { changeUser } from '../../accounts/profile';
import { TEST_PASSWORD as password } from '../people';
import { scenario, type World } from './world';

export const newAddress = (): string => `${randomUUID()}@new.test`;

const invited = ({ server, companyId }: World) => server.addInvitation({ companyId });

async function mailedToken({ server, spare }: World, purpose: 'reset' | 'verify') {
  const { id: userId, email: sentTo } = await spare();
  const expiresAt = addHours(server.clock.now(), 1);
  return createMailedToken(server.services.db, { userId, purpose, sentTo, expiresAt });
}

async function sealed({ server, spare, call }: World) {
  const as = await spare();
  const { code } = await call(meApi.createRecoveryCode, { as });
  await changeUser(server.services.db, as.id, { careSealed: true });
  return { as, code };
}

export const accountScenarios = [
  scenario(serviceApi.health, () => ({})),
  scenario(serviceApi.openapi, () => ({})),
  scenario(serviceApi.crashReports, () => ({})),
  scenario(authApi.checkInvitation, async (world) => ({ body: await world.shared(invited) })),
  scenario(authApi.register, async (world) => ({
    body: { ...(await invited(world)), password, firstName: 'Ana' },
  })),
  scenario(authApi.login, ({ member }) => ({ body: { email: member.email, password } })),
  scenario(authApi.refresh, async ({ server, member }) => ({
    body: { refreshToken: (await server.signIn(member)).tokens.refreshToken },
  })),
  scenario(authApi.logout, async ({ spare }) => ({ as: await spare(), body: {} })),
  scenario(authApi.requestReset, async ({ spare }) => ({ body: { email: (await spare()).email } })),
  scenario(authApi.confirmReset, async (world) => ({
    body: { token: await mailedToken(world, 'reset'), password },
  })),
  scenario(authApi.verifyPrivateEmail, async (world) => ({
    body: { token: await mailedToken(world, 'verify') },
  })),
  scenario(meApi.get, ({ member }) => ({ as: member })),
  scenario(meApi.update, ({ member }) => ({ as: member, body: { reminderTime: '08:00' } })),
  scenario(meApi.delete, async ({ spare }) => ({ as: await spare(), body: { password } })),
  scenario(meApi.changePassword, async ({ spare }) => ({
    as: await spare(),
    body: { password, newPassword: 'another password' },
  })),
  scenario(meApi.setPrivateEmail, async ({ spare }) => ({
    as: await spare(),
    body: { email: newAddress(), password },
  })),
  scenario(meApi.createRecoveryCode, ({ member }) => ({ as: member })),
  scenario(meApi.unsealCare, async (world) => {
    const { as, code } = await sealed(world);
    return { as, body: { code } };
  }),
  scenario(meApi.restartCare, async (world) => ({ as: (await sealed(world)).as })),
  scenario(meApi.exportLink, ({ member }) => ({ as: member })),
  scenario(meApi.exportFile, async ({ call, member }) => ({
    link: (await call(meApi.exportLink, { as: member })).url,
  })),
];
