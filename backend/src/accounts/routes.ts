import { authApi } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import type { Route } from '../infra/http/route';
import { sendBytes } from '../infra/http/send-bytes';
import type { Services } from '../infra/services';
import { deleteAccount } from './closing';
import { exportedVoice, exportLink, exportOf } from './export';
import { login } from './login';
import { changePassword, confirmPassword, confirmReset, requestReset } from './passwords';
import { offerPrivateEmail, verifyPrivateEmail } from './private-email';
import { changeUser, profileOf } from './profile';
import { checkInvitation, register } from './register';
import { createRecoveryCode, restartCare, unsealCare } from './sealed-care';
import { endSignIn, endSignInsOf, refreshSignIn } from './sign-ins';

export function accountRoutes(route: Route, services: Services): void {
  const { db } = services;

  route(authApi.checkInvitation, ({ body, request }) =>
    checkInvitation(services, body, request.ip),
  );
  route(authApi.register, ({ body, request }) => register(services, body, request.ip));
  route(authApi.login, ({ body, request }) => login(services, body, request.ip));
  route(authApi.refresh, ({ body }) => refreshSignIn(services, body.refreshToken));
  route(authApi.logout, ({ account, body }) =>
    db.transaction((tx) =>
      body.everywhere
        ? endSignInsOf(tx, services, [account.id])
        : endSignIn(tx, services, account.signInId),
    ),
  );
  route(authApi.requestReset, ({ body }) => requestReset(services, body.email));
  route(authApi.confirmReset, ({ body }) => confirmReset(services, body));
  route(authApi.verifyPrivateEmail, ({ body }) => verifyPrivateEmail(services, body.token));

  route(meApi.get, ({ account }) => profileOf(db, account.id));
  route(meApi.update, ({ account, body }) => changeUser(db, account.id, body));
  route(meApi.delete, async ({ account, body }) => {
    await confirmPassword(services, account.id, body.password);
    await db.transaction((tx) => deleteAccount(tx, services, account.id));
  });
  route(meApi.changePassword, ({ account, body }) => changePassword(services, account, body));
  route(meApi.setPrivateEmail, ({ account, body }) =>
    offerPrivateEmail(services, account.id, body),
  );
  route(meApi.createRecoveryCode, ({ account }) => createRecoveryCode(services, account.id));
  route(meApi.unsealCare, ({ account, body }) => unsealCare(services, account, body.code));
  route(meApi.restartCare, ({ account }) => restartCare(services, account.id));
  route(meApi.exportLink, ({ account }) => exportLink(services, account.signInId));
  route(meApi.exportFile, async ({ params, reply }) => {
    const json = JSON.stringify(await exportOf(services, params.id), null, 2);
    await reply
      .type('application/json')
      .header('content-disposition', 'attachment; filename="respite-data.json"')
      .send(json);
  });
  route(meApi.exportVoice, async ({ params, reply }) => {
    const clip = await exportedVoice(services, params);
    const name = `voice-${params.messageId}.${clip.type === 'audio/wav' ? 'wav' : 'm4a'}`;
    await sendBytes(reply.header('content-disposition', `attachment; filename="${name}"`), clip);
  });
}
