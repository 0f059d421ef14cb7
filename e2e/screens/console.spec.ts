import { rosterApi } from '@respite/core/roster/roster-api';
import { freePort } from '../../backend/src/test/process';
import { chooseAction, chooseFile, signInToConsole } from '../console';
import { button, field } from '../controls';
import { expect, test } from '../fixture';
import { look, lookAtTrouble } from './look';

test.use({ viewport: { width: 1280, height: 800 } });

const silentPort = await freePort();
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

test.describe('while the mail server is down', () => {
  test.use({ serverOptions: { settings: { SMTP_URL: `smtp://127.0.0.1:${silentPort}` } } });

  test('the roster shows what is still to go, and recovers from a lost connection', async ({
    page,
    server,
  }) => {
    const admin = await server.addAccount('admin');
    await admin.call(rosterApi.save, {
      body: { people: [{ email: LONG }, { email: 'tom@firm.test' }] },
    });
    await lookAtTrouble(page, 'roster', '**/api/roster/summary', () =>
      signInToConsole(page, server, admin),
    );
    await expect(page.getByText('2 to go.')).toBeVisible();
    await look(page, 'roster-sending');
  });
});

test('a page that was still waiting when the network returned asks again', async ({
  page,
  server,
}) => {
  const summary = '**/api/roster/summary';
  await page.route(summary, () => undefined, { times: 1 });
  const admin = await server.addAccount('admin');
  await Promise.all([page.waitForRequest(summary), signInToConsole(page, server, admin)]);
  await page.evaluate(() => ['offline', 'online'].map((name) => dispatchEvent(new Event(name))));
  await expect(page.getByText('Invite your people')).toBeVisible();
});
