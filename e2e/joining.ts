import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../backend/src/test/people';
import { button, field, heading, tab } from './controls';

type Press = (control: Locator) => Promise<void>;
const tap: Press = (control) => control.click();

/** Types into the field that a step focuses by itself. */
async function answer(page: Page, label: string, text: string, press: Press): Promise<void> {
  await expect(field(page, label)).toBeFocused();
  await page.keyboard.insertText(text);
  await press(button(page, 'Continue'));
}

/** From an open invitation link to the consent step. */
export async function giveDetails(page: Page, email: string, press = tap): Promise<void> {
  await answer(page, 'Work e-mail', email, press);
  await answer(page, 'First name', 'Ana', press);
  await answer(page, 'Password', TEST_PASSWORD, press);
  await expect(heading(page, 'What your employer sees')).toBeVisible();
}

/** From the consent step to Home. */
export async function finishJoining(page: Page, press = tap): Promise<void> {
  await press(button(page, 'Agree and create account'));
  await press(page.getByRole('checkbox', { name: 'Ease stress' }));
  await press(button(page, 'Continue'));
  await press(button(page, 'Remind me'));
  await press(button(page, 'Finish'));
  await expect(tab(page, 'Home')).toBeVisible();
}
