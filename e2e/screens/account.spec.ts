import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { meApi } from '@respite/core/accounts/me-api';
import { button, field, heading, tab } from '../controls';
import { mailedLink } from '../employer';
import { expect, signIn, test } from '../fixture';
import { look } from './look';

const PRIVATE = 'maria-aleksandra.wolfeschlegelstein@a-long-private-domain.test';
const password = 'a different password';

async function openSetting(page: Page, name: RegExp): Promise<void> {
  await page.goto('/settings');
  await button(page, name).click();
}

async function choosePassword(page: Page): Promise<void> {
  await field(page, 'New password').fill(password);
  await button(page, 'Save password').click();
}

test('a reset through the work mailbox seals care, until the code is entered or Support starts afresh', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('member');
  const { email } = member;
  await signIn(page, server, member);
  await page.route('**/recovery-code', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await tab(page, 'Support').click();
  const shownCode = page.getByText(/^[A-Z2-9]{4}(-[A-Z2-9]{4}){3}$/);
  await expect(shownCode).toBeInViewport();
  const code = await shownCode.innerText();
  await look(page, 'recovery-code');
  await tab(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(`Your recovery code is ${code}.`);
  await look(page, 'sign-out');
  await button(page.getByRole('dialog'), 'Sign out').click();

  await button(page, 'I already have an account').click();
  await field(page, 'Work e-mail').fill(email);
  await look(page, 'sign-in');
  await button(page, 'Forgot password?').click();
  await button(page, 'Send the link').click();
  await expect(heading(page, 'Check your mail')).toBeVisible();
  await look(page, 'reset-sent');
  const link = await mailedLink(server, email);
  await page.goto(link);
  await expect(field(page, 'New password')).toBeFocused();
  await look(page, 'reset');
  await choosePassword(page);
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await signIn(page, server, { email, password });

  await openSetting(page, /Your care is sealed/);
  await field(page, 'Recovery code').fill('AAAA-BBBB-CCCC-DDDD');
  await button(page, 'Unlock').click();
  await expect(page.getByText('That is not your recovery code.')).toBeVisible();
  await expect(page.getByText('Message a therapist')).toBeHidden();
  await look(page, 'sealed');
  await field(page, 'Recovery code').fill(code.toLowerCase());
  await button(page, 'Unlock').click();
  await expect(page.getByText('Message a therapist')).toBeVisible();

  await page.goto(link);
  await choosePassword(page);
  await expect(heading(page, 'This link no longer works')).toBeVisible();
  await field(page, 'Work e-mail').fill(email);
  await look(page, 'reset-spent');
  await button(page, 'Send the link').click();
  await expect(heading(page, 'Check your mail')).toBeVisible();
  await page.goto(await mailedLink(server, email));
  await choosePassword(page);
  await expect(button(page, 'Remove my data from this device')).toBeVisible();
  await signIn(page, server, { email, password });
  await tab(page, 'Support').click();
  await button(page, 'I have no code').click();
  await button(page, 'Erase and start afresh').click();
  await expect(shownCode).not.toHaveText(code);
  await button(page, 'I have saved it').click();
  await expect(shownCode).toBeHidden();
});

test('a member adds a private address, changes her password, takes her data, and leaves', async ({
  page,
  server,
}) => {
  const member = await server.addAccount('member');
  const { email } = member;
  await signIn(page, server, member);
  await tab(page, 'Profile').click();
  await button(page, 'What your employer sees').click();
  await expect(heading(page, 'They never see')).toBeVisible();
  await look(page, 'privacy');

  await openSetting(page, /Private address/);
  await field(page, 'Private e-mail').fill(email.replace('@', '+home@'));
  await field(page, 'Current password').fill(member.password);
  await button(page, 'Send confirmation link').click();
  await expect(page.getByText('That is a work address.')).toBeVisible();
  await look(page, 'private-address');
  await field(page, 'Private e-mail').fill(PRIVATE);
  await button(page, 'Send confirmation link').click();
  await expect(page.getByText(`Waiting for you to confirm ${PRIVATE}`)).toBeVisible();
  await page.goto(await mailedLink(server, PRIVATE));
  await expect(button(page, 'Confirm address')).toBeVisible();
  await look(page, 'verify');
  await button(page, 'Confirm address').click();
  await expect(heading(page, 'Address confirmed')).toBeVisible();
  expect((await member.call(meApi.get)).privateEmail).toBe(PRIVATE);

  await openSetting(page, /Change password/);
  await field(page, 'Current password').fill('not the password');
  await choosePassword(page);
  await expect(page.getByText('That is not your password.')).toBeVisible();
  await look(page, 'change-password');
  await field(page, 'Current password').fill(member.password);
  await choosePassword(page);
  await expect(page.getByText('Password changed.')).toBeVisible();
  await expect(member.call(meApi.get)).rejects.toMatchObject({ status: 401 });

  const download = page.waitForEvent('download');
  await button(page, /Download my data/).click();
  const data = JSON.parse(await text(await (await download).createReadStream()));
  expect(data.account).toMatchObject({ email, privateEmail: PRIVATE });

  const login = () => server.request('POST', '/auth/login', { body: { email, password } });
  const { refreshToken } = (await login()).body;
  await button(page, 'Sign out everywhere').click();
  await button(page.getByRole('dialog'), 'Sign out everywhere').click();
  await expect(button(page, 'I have an invitation')).toBeVisible();
  const renewal = await server.request('POST', '/auth/refresh', { body: { refreshToken } });
  expect(renewal.status).toBe(401);

  await signIn(page, server, { email, password });
  await tab(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await expect(page.getByText('Your employer is not told')).toBeVisible();
  await look(page, 'delete');
  await button(page, 'Continue to delete').click();
  await field(page, 'Enter your password to confirm').fill(password);
  await look(page, 'delete-confirm');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(button(page, 'I have an invitation')).toBeVisible();
  expect((await login()).status).toBe(401);
});
