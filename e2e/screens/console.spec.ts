import { randomUUID } from 'node:crypto';
import { mails } from '../../backend/src/infra/tables';
import { chooseAction, chooseFile, signInToConsole } from '../console';
import { button, field, heading } from '../controls';
import { mailedLink } from '../employer';
import { expect, test } from '../fixture';
import { look } from './look';

test.use({ viewport: { width: 1280, height: 800 } });

const LONG = 'maria-aleksandra.wolfeschlegelstein@nordwestdeutsche-versicherung.test';

const EXPORT = `Staff list
Name;Manager e-mail;Work e-mail;Office;Department
Inès;boss@firm.test;ines@firm.test;Lyon;Qualité
Tom;boss@firm.test;tom@firm.test;Leeds;Sales
Yuki;boss@firm.test;yuki@firm.test;Leeds;Sales
Raj;boss@firm.test;raj.firm.test;Leeds;Sales
Tom;boss@firm.test;TOM@firm.test;Leeds;Sales
`;

test('an admin imports an export, keeps the roster, and removes leavers', async ({
  page,
  server,
}) => {
  const company = await server.addCompany({ name: 'Nordwestdeutsche Versicherung', seatLimit: 2 });
  await signInToConsole(page, server, await server.addAccount('admin', { companyId: company.id }));
  const roster = page.getByRole('table', { name: 'Roster' });
  await expect(page.getByText('Invite your people')).toBeVisible();
  await look(page, 'roster-empty');
  await page.getByRole('link', { name: 'Add people' }).click();

  await chooseFile(page, 'Choose a file', 'staff.csv', Buffer.from(EXPORT, 'latin1'));
  await expect(page.getByRole('main').getByRole('alert')).toContainText('not UTF-8');
  await look(page, 'import');
  await chooseFile(page, 'Choose a file', 'staff.csv', EXPORT);
  await expect(page.getByRole('row', { name: 'ines@firm.test Qualité Row 3' })).toBeVisible();
  await expect(page.getByText('3 people, and your seat limit is 2')).toBeVisible();
  await page.getByLabel('Team column').selectOption('Office (Lyon)');
  await expect(page.getByRole('row', { name: 'ines@firm.test Lyon Row 3' })).toBeVisible();
  await page.getByText('Faulty · 1').click();
  await expect(
    page.getByRole('row', { name: /raj.firm.test” is not an e-mail address. Row 6/ }),
  ).toBeVisible();
  await look(page, 'import-preview');
  await button(page, 'Send invitations').click();
  await expect(roster.getByRole('row')).toHaveCount(4);

  await chooseAction(page, 'tom@firm.test', 'Change team');
  await page.getByRole('dialog').getByLabel('Team').fill('Lyon');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Search the roster').fill('lyon');
  await expect(roster.getByRole('row')).toHaveText([/Person/, /ines@/, /tom@/]);
  await chooseAction(page, 'tom@firm.test', 'Resend invitation');
  await expect.poll(() => server.mailTo('tom@firm.test')).toHaveLength(2);
  await button(page, 'Send a reminder').click();
  await button(page, 'Send reminders').click();
  await expect.poll(() => server.mailTo('yuki@firm.test')).toHaveLength(2);

  await page.getByRole('link', { name: 'Add people' }).click();
  await chooseFile(page, 'Choose a file', 'staff.csv', 'ines@firm.test');
  await page.getByLabel('Also remove the 2 people no longer listed').check();
  await expect(button(page, 'Update roster')).toBeDisabled();
  await page.getByLabel('Type 2 to confirm').fill('2');
  await look(page, 'import-leavers');
  await button(page, 'Update roster').click();
  await expect(roster.getByRole('row')).toHaveText([/Person/, /ines@firm.testLyon/]);

  await page.getByRole('link', { name: 'Add people' }).click();
  await page.getByLabel('Addresses').fill(`Ana <ana@firm.test>; Maria <${LONG}>`);
  await button(page, 'Check addresses').click();
  await button(page, 'Send invitations').click();
  await expect(roster.getByRole('row')).toHaveText([/Person/, /ana@/, /ines@/, /maria-/]);
  await look(page, 'roster');
  await chooseAction(page, 'ana@firm.test', 'Remove');
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(roster.getByRole('row')).toHaveCount(3);

  await page.getByRole('link', { name: 'Teams' }).click();
  await button(page, 'Rename Lyon').click();
  await field(page, 'Name').fill('Qualité, sécurité et environnement (Lyon)');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: /^Qualité, sécurité/ })).toBeVisible();
  await look(page, 'teams');

  await page.getByRole('link', { name: 'Admins' }).click();
  await button(page, 'Invite an admin').click();
  await field(page, 'E-mail').fill('ines@firm.test');
  await page.keyboard.press('Enter');
  await expect(page.getByText('This address is on the roster.')).toBeVisible();
  await field(page, 'E-mail').fill('hr@firm.test');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('row', { name: 'hr@firm.test Invited' })).toBeVisible();
  await look(page, 'admins');

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByText('Removed 2 people from the roster')).toBeVisible();
  await expect(page.getByText('Removed a person from the roster: ana@firm.test')).toBeVisible();
  await look(page, 'audit');
});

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
    { ...failed, id: randomUUID(), recipient: LONG },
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
