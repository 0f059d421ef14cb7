import { expect, type Page } from '@playwright/test';
import { button } from './controls';
import { watchMedia } from './media';

export const BOTH_DEVICES = { permissions: ['camera', 'microphone'] };

export const press = (page: Page, name: string): Promise<void> => button(page, name).click();

/** Opens the check before joining. */
export async function openCall(
  page: Page,
  appointmentId: string,
  transport?: 'relay',
): Promise<Page> {
  await watchMedia(page, transport);
  await page.goto(`/call/${appointmentId}`);
  return page;
}

/** Has the page learn that the server's clock was moved, as a return to the app does. */
export function compareClocks(page: Page): Promise<void> {
  // A comparison that is already under way may be from before, and keeps another from starting.
  return expect(() =>
    Promise.all([
      page.waitForRequest('**/api/clock', { timeout: 2000 }),
      page.evaluate(() => dispatchEvent(new Event('visibilitychange'))),
    ]),
  ).toPass();
}
