import type { Locator, Page } from '@playwright/test';
import { TEST_PASSWORD } from '../backend/src/test/people';
import { chooseFile, signInToConsole } from './console';
import { button, field, heading } from './controls';
import { employerOf, mailedLink } from './employer';
import { expect, test } from './fixture';
import { finishJoining, giveDetails } from './joining';

const NOT_VALID = 'This invitation is not valid. Ask your company admin for a new one.';

test('acceptance check 1: the link and the invited address open Onboarding', async ({
  page,
  server,
}) => {
  const { link, email, isValid } = await (await employerOf(server)).invite();
  await page.goto(link);
  await expect(field(page, 'Invitation code')).toHaveValue(link.slice(-8));
  await expect(button(page, 'Open in the phone app')).toBeVisible();
  await giveDetails(page, email.toUpperCase());
  expect(await isValid()).toBe(true);

  await button(page, 'Agree and create account').click();
  await expect(heading(page, 'What brings you here, Ana?')).toBeVisible();
  expect(await isValid()).toBe(false);
});

test('acceptance check 2: a used code is not valid, and creates nothing', async ({
  page,
  server,
}) => {
  const { link, email, register } = await (await employerOf(server)).invite();
  await register();
  await page.goto(server.url);
  await button(page, 'I have an invitation').click();
  await field(page, 'Invitation code').pressSequentially(link.slice(-8).toLowerCase());
  await field(page, 'Work e-mail').fill(email);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText(NOT_VALID);
  await expect(field(page, 'First name')).toBeHidden();
});

test('acceptance check 3: a new account has an empty calendar and a streak of 0', async ({
  page,
  server,
}) => {
  const { link, email } = await (await employerOf(server)).invite();
  await page.goto(link);
  await giveDetails(page, email);
  await finishJoining(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Your calendar fills as you practise.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Current streak: 0 days.' })).toBeVisible();
});

test('going back, a lost reply and a restart lose nothing', async ({ page, server }) => {
  const { link, email } = await (await employerOf(server)).invite();
  await page.goto(link);
  await giveDetails(page, email);
  await button(page, 'Back').click();
  await expect(field(page, 'Password')).toHaveValue(TEST_PASSWORD);
  await button(page, 'Continue').click();

  await page.route('**/api/auth/register', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Agree and create account').click();
  await expect(page.getByRole('alert')).toContainText("We can't reach the server.");
  await button(page, 'Agree and create account').click();
  await page.getByRole('checkbox', { name: 'Find focus' }).press('Space');
  await button(page, 'Continue').click();
  await expect(heading(page, 'When is a good moment?')).toBeVisible();

  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { name: 'Find focus' })).toBeChecked();
});

async function pressByKeyboard(page: Page, control: Locator): Promise<void> {
  await control.waitFor();
  while (!(await control.evaluate((element) => element === document.activeElement))) {
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Enter');
}

test.describe('with the starter library', () => {
  test.use({ serverOptions: { starterLibrary: true } });

  test('from an upload, through the mail, to a playing class: by keyboard, in at most 10 presses', async ({
    page,
    server,
  }) => {
    const employer = await employerOf(server);
    const email = 'ana.uploaded@acme.test';
    await signInToConsole(page, server, employer.admin);
    await pressByKeyboard(page, page.getByRole('link', { name: 'Add people' }));
    await chooseFile(
      page,
      'Choose a file',
      'staff.csv',
      `Name;Work e-mail;Team\nAna;${email};Design`,
    );
    await pressByKeyboard(page, button(page, 'Send invitations'));

    let presses = 0;
    function press(control: Locator): Promise<void> {
      presses += 1;
      return pressByKeyboard(page, control);
    }
    await expect(page.getByRole('table', { name: 'Roster' })).toContainText(email);
    await page.goto(await mailedLink(server, email));
    await giveDetails(page, email, press);
    await finishJoining(page, press);
    await press(button(page, /^Play /).first());
    await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.2);
    expect(presses).toBeLessThanOrEqual(10);
  });
});
