import type { Page } from '@playwright/test';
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
