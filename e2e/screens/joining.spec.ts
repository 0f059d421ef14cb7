import { TEST_PASSWORD } from '../../backend/src/test/people';
import { button, field, heading, tab } from '../controls';
import { employerOf } from '../employer';
import { expect, test } from '../fixture';
import { LONG_NAME, look } from './look';

const COMPANY = 'Nordwestdeutsche Versicherungsgesellschaft & Partner';

test('from Welcome through onboarding, then suspended and removed', async ({ page, server }) => {
  const employer = await employerOf(server, COMPANY);
  const { link, email, remove } = await employer.invite();
  async function answer(label: string, text: string, step: string): Promise<void> {
    await field(page, label).fill(text);
    await look(page, step);
    await button(page, 'Continue').click();
  }
  await page.goto(server.url);
  await expect(heading(page, 'Respite')).toBeVisible();
  await look(page, 'welcome');

  await page.goto(link);
  await field(page, 'Work e-mail').fill('someone.else@acme.test');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('This invitation is not valid.');
  await look(page, 'invitation-refused');
  await field(page, 'Work e-mail').fill(email);
  await button(page, 'Continue').click();
  await answer('First name', LONG_NAME, 'name');
  await answer('Password', TEST_PASSWORD, 'password');
  await expect(heading(page, 'What your employer sees')).toBeVisible();
  await look(page, 'consent');

  await button(page, 'Agree and create account').click();
  await expect(heading(page, 'What brings you here')).toBeVisible();
  await page.goto(link);
  await expect(heading(page, 'You are already signed in')).toBeVisible();
  await look(page, 'already-signed-in');
  await button(page, 'Carry on').click();

  await page.getByRole('checkbox', { name: 'Ease stress' }).click();
  await look(page, 'goals');
  await button(page, 'Continue').click();
  await expect(heading(page, 'When is a good moment?')).toBeVisible();
  await look(page, 'reminder');
  await button(page, 'Skip for now').click();
  await expect(page.getByText('Steps sync from the phone app.')).toBeVisible();
  await look(page, 'health');
  await button(page, 'Finish').click();
  await expect(tab(page, 'Home')).toBeVisible();

  await employer.setStatus('suspended');
  await expect(heading(page, "Your company's access is unavailable.")).toBeVisible();
  await look(page, 'suspended');
  await employer.setStatus('active');
  await button(page, 'Try again').click();
  await expect(tab(page, 'Home')).toBeVisible();

  await remove();
  await expect(heading(page, 'Your access has ended')).toBeVisible();
  await look(page, 'removed');
  await button(page, 'Need urgent help?').click();
  await expect(button(page, 'Call 999')).toBeVisible();
  await look(page, 'emergency');
  await button(page, /Country/).click();
  await expect(page.getByRole('radio', { name: 'United Kingdom' })).toBeChecked();
  await look(page, 'emergency-country');
});
