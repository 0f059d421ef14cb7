import { randomUUID } from 'node:crypto';
import { mails } from '../../backend/src/infra/tables';
import { chooseAction, signInToConsole } from '../console';
import { button, field, heading } from '../controls';
import { mailedLink } from '../employer';
import { expect, test } from '../fixture';
import { look } from './look';

test.use({ viewport: { width: 1280, height: 800 } });

test('an operator creates, suspends and reactivates a company, and invites staff', async ({
  page,
  server,
}) => {
  const operator = await server.addAccount('operator');
  await signInToConsole(page, server, operator);
  const dialog = page.getByRole('dialog');
  await button(page, 'New company').click();
  await dialog.getByLabel('Name').fill('<b>Harbour</b> & Co');
  await dialog.getByLabel('First admin’s e-mail').fill('hr@harbour');
  await button(dialog, 'Create and invite').click();
  await expect(dialog.getByText('Enter an e-mail address such as')).toBeVisible();
  await look(page, 'new-company');
  await dialog.getByLabel('First admin’s e-mail').fill('hr@harbour.test');
  await button(dialog, 'Create and invite').click();

  await expect(dialog).toBeHidden();
  await look(page, 'companies');
  await page.getByRole('link', { name: '<b>Harbour</b> & Co' }).click();
  await expect(page.getByRole('row', { name: 'hr@harbour.test Invited' })).toBeVisible();
  await button(page, 'Suspend').click();
  await button(dialog, 'Suspend').click();
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Suspended');
  await look(page, 'company');
  await button(page, 'Reactivate').click();
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Active');
  await button(page, 'Edit').click();
  await dialog.getByLabel('Seats').fill('2500');
  await button(dialog, 'Save').click();
  await expect(page.getByRole('group', { name: 'Seats used' })).toContainText('0 of 2,500');

  await page.getByRole('link', { name: 'Staff' }).click();
  await button(page, 'Invite staff').click();
  await dialog.getByLabel('E-mail').fill('new@staff.test');
  await dialog.getByLabel('Role').selectOption('Psychologist');
  await button(dialog, 'Send invitation').click();
  await expect(
    page.getByRole('row', { name: 'new@staff.test Psychologist Invited' }),
  ).toBeVisible();

  await look(page, 'staff');
  await chooseAction(page, 'new@staff.test', 'Remove');
  await button(dialog, 'Remove').click();
  await expect(page.getByRole('row')).toHaveCount(2);

  const failed = {
    status: 'failed',
    error: '550 5.1.1 No such mailbox',
    createdAt: new Date(),
  } as const;
  await server.services.db.insert(mails).values([
    { ...failed, id: randomUUID(), recipient: 'maria-aleksandra.wolfeschlegelstein@harbour.test' },
    { ...failed, id: randomUUID(), error: '552 5.2.2 Mailbox full' },
  ]);
  await page.getByRole('link', { name: 'Failed mail' }).click();
  await expect(page.getByRole('row')).toHaveText([/To/, /maria-.*Refused for good · 550/]);
  await expect(page.getByRole('listitem')).toHaveText('552 5.2.2 Mailbox full');
  await look(page, 'failed-mail');

  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in to the console')).toBeVisible();
  await look(page, 'sign-in');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await field(page, 'E-mail').fill(operator.email);
  await look(page, 'forgot');
  await button(page, 'Send me a link').click();
  await expect(heading(page, 'Check your mail')).toBeVisible();
  const password = 'a different password';
  await page.goto(await mailedLink(server, operator.email));
  await field(page, 'New password').fill(password);
  await button(page, 'Save password').click();
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await field(page, 'Work e-mail').fill(operator.email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Open the console')).toBeVisible();
  await look(page, 'app-points-here');
});
