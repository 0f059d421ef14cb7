import { expect, type Page } from '@playwright/test';
import { button } from './controls';

export const positionOf = (page: Page): Promise<number> =>
  page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);

export async function play(page: Page): Promise<void> {
  await button(page, 'Play').click();
  await expect.poll(() => positionOf(page)).toBeGreaterThan(0);
}

/** Really plays it, at the highest speed that Chromium allows. */
export async function playFast(page: Page): Promise<void> {
  await play(page);
  await page.locator('video').evaluate((video: HTMLVideoElement) => (video.playbackRate = 16));
}

export async function download(page: Page, sessionId: string): Promise<void> {
  await page.goto(`/sessions/${sessionId}`);
  await button(page, /^Download/).click();
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
}

/** Cuts the network, once the app can start without it. */
export async function goOffline(page: Page): Promise<void> {
  // A page that was loading while the worker took over is left without it until its next load.
  const isServed = await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    return navigator.serviceWorker.controller !== null;
  });
  if (!isServed) await page.reload();
  await page.context().setOffline(true);
}
