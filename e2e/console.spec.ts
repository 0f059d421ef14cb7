import { button, chooseAction, chooseFile, signInToConsole } from './console';
import { expect, expectAccessible, test } from './fixture';

test.use({ viewport: { width: 1280, height: 800 } });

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
  const company = await server.addCompany({ seatLimit: 2 });
  await signInToConsole(page, server, await server.addAccount('admin', { companyId: company.id }));
  const roster = page.getByRole('table', { name: 'Roster' });
  await page.getByRole('link', { name: 'Add people' }).click();

  await chooseFile(page, 'Choose a file', 'staff.csv', Buffer.from(EXPORT, 'latin1'));
  await expect(page.getByRole('main').getByRole('alert')).toContainText('not UTF-8');
  await chooseFile(page, 'Choose a file', 'staff.csv', EXPORT);
  await expect(page.getByRole('row', { name: 'ines@firm.test Qualité Row 3' })).toBeVisible();
  await expect(page.getByText('3 people, and your seat limit is 2')).toBeVisible();
  await page.getByLabel('Team column').selectOption('Office (Lyon)');
  await expect(page.getByRole('row', { name: 'ines@firm.test Lyon Row 3' })).toBeVisible();
  await page.getByText('Faulty · 1').click();
  await expect(
    page.getByRole('row', { name: /raj.firm.test” is not an e-mail address. Row 6/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send invitations').click();
  await expect(roster.getByRole('row')).toHaveCount(4);

  await chooseAction(page, 'tom@firm.test', 'Change team');
  await page.getByRole('dialog').getByLabel('Team').fill('Lyon');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Search the roster').fill('lyon');
  await expect(roster.getByRole('row')).toHaveText([/Person/, /ines@/, /tom@/]);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Add people' }).click();
  await chooseFile(page, 'Choose a file', 'staff.csv', 'ines@firm.test');
  await page.getByLabel('Also remove the 2 people no longer listed').check();
  await expect(button(page, 'Update roster')).toBeDisabled();
  await page.getByLabel('Type 2 to confirm').fill('2');
  await button(page, 'Update roster').click();
  await expect(roster.getByRole('row')).toHaveText([/Person/, /ines@firm.testLyon/]);

  await page.getByRole('link', { name: 'Add people' }).click();
  await page.getByLabel('Addresses').fill('Ana <ana@firm.test>; Ben <ben@firm.test>');
  await button(page, 'Check addresses').click();
  await button(page, 'Send invitations').click();
  await expect(roster.getByRole('row')).toHaveText([/Person/, /ana@/, /ben@/, /ines@/]);

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByText('Removed 2 people from the roster')).toBeVisible();
});

test('an operator creates, suspends and reactivates a company, and invites staff', async ({
  page,
  server,
}) => {
  await signInToConsole(page, server, await server.addAccount('operator'));
  const dialog = page.getByRole('dialog');
  await button(page, 'New company').click();
  await dialog.getByLabel('Name').fill('<b>Harbour</b> & Co');
  await dialog.getByLabel('First admin’s e-mail').fill('hr@harbour');
  await button(dialog, 'Create and invite').click();
  await expect(dialog.getByText('Enter an e-mail address such as')).toBeVisible();
  await expectAccessible(page);
  await dialog.getByLabel('First admin’s e-mail').fill('hr@harbour.test');
  await button(dialog, 'Create and invite').click();

  await page.getByRole('link', { name: '<b>Harbour</b> & Co' }).click();
  await expect(page.getByRole('row', { name: 'hr@harbour.test Invited' })).toBeVisible();
  await button(page, 'Suspend').click();
  await button(dialog, 'Suspend').click();
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Suspended');
  await button(page, 'Reactivate').click();
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Active');

  await page.getByRole('link', { name: 'Staff' }).click();
  await button(page, 'Invite staff').click();
  await dialog.getByLabel('E-mail').fill('new@staff.test');
  await dialog.getByLabel('Role').selectOption('Psychologist');
  await button(dialog, 'Send invitation').click();
  await expect(
    page.getByRole('row', { name: 'new@staff.test Psychologist Invited' }),
  ).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in to the console' })).toBeVisible();
});
