import type { Locator, Page } from '@playwright/test';
import { chooseFile, signInToConsole } from './console';
import { employerOf, PASSWORD } from './employer';
import { expect, expectAccessible, test } from './fixture';
import { button, field, finishJoining, giveDetails, heading, signIn } from './joining';

const NOT_VALID = 'This invitation is not valid. Ask your company admin for a new one.';

test('acceptance check 1: the link and the invited address open Onboarding', async ({
  page,
  server,
}) => {
  const { link, email, isValid } = await (await employerOf(server)).invite();
  await page.goto(link);
  await expect(field(page, 'Invitation code')).toHaveValue(link.slice(-8));
  await expect(button(page, 'Open in the phone app')).toBeVisible();
  await expectAccessible(page);
  await giveDetails(page, email.toUpperCase());
  await expectAccessible(page);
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
  await expectAccessible(page);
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
  await expectAccessible(page);
});

test('going back, a lost reply and a restart lose nothing', async ({ page, server }) => {
  const { link, email } = await (await employerOf(server)).invite();
  await page.goto(link);
  await giveDetails(page, email);
  await button(page, 'Back').click();
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);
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
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByRole('checkbox', { name: 'Find focus' })).toBeChecked();
});

test('suspension and removal each lead to a clear screen', async ({ page, server }) => {
  const employer = await employerOf(server);
  const { link, email, remove } = await employer.invite();
  await page.goto(link);
  await giveDetails(page, email);
  await finishJoining(page);

  await employer.setStatus('suspended');
  await page.reload();
  await expect(heading(page, "Your company's access is unavailable.")).toBeVisible();
  await expectAccessible(page);
  await employer.setStatus('active');
  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await remove();
  await page.reload();
  await expect(heading(page, 'Your access has ended')).toBeVisible();
  await button(page, 'Need urgent help?').click();
  await expect(heading(page, 'Emergency help')).toBeVisible();
});

test('a reset through the work mailbox seals care until the recovery code is entered', async ({
  page,
  server,
}) => {
  const employer = await employerOf(server);
  const { link, email } = await employer.invite();
  await page.goto(link);
  await giveDetails(page, email);
  await finishJoining(page);
  await page.getByRole('tab', { name: 'Support' }).click();
  const code = await page.getByText(/^[A-Z2-9]{4}[A-Z2-9 -]{4,}$/).innerText();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await button(page, 'I already have an account').click();
  await button(page, 'Forgot password?').click();
  await field(page, 'Work e-mail').fill(email);
  await button(page, 'Send the link').click();
  await expect(heading(page, 'Check your mail')).toBeVisible();
  await page.goto(await employer.mailedLink(email, 'reset'));
  await field(page, 'New password').fill('a different password');
  await button(page, 'Save password').click();
  await signIn(page, email, 'a different password');

  await page.getByRole('tab', { name: 'Support' }).click();
  await field(page, 'Recovery code').fill(code);
  await expect(page.getByText('Message a therapist')).toBeHidden();
  await button(page, 'Unlock').click();
  await expect(page.getByText('Message a therapist')).toBeVisible();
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
    await page.goto(await employer.mailedLink(email, 'invite'));
    await giveDetails(page, email, press);
    await finishJoining(page, press);
    await press(button(page, /^Play /).first());
    await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.2);
    expect(presses).toBeLessThanOrEqual(10);
  });
});
