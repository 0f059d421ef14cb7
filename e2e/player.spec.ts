import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { addSession } from '../backend/src/catalog/test/catalog';
import { completions } from '../backend/src/practice/tables';
import { expect, signIn, test } from './fixture';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const video = (page: Page) => page.locator('video');
const positionOf = (page: Page) => video(page).evaluate((one: HTMLVideoElement) => one.currentTime);

/** Really plays it, at the highest speed that Chromium allows. */
async function playFast(page: Page): Promise<void> {
  await button(page, 'Play').click();
  await expect.poll(() => positionOf(page)).toBeGreaterThan(0);
  await video(page).evaluate((one: HTMLVideoElement) => (one.playbackRate = 16));
}

async function expectStreakOfOne(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('img', { name: /^Current streak: 1 day/ })).toBeVisible();
  await expect(button(page, /, practised$/)).toHaveCount(1);
}

test('acceptance check 4: nine minutes of ten complete a session, mark today and start a streak', async ({
  page,
  server,
}) => {
  const { id } = await addSession(server.services, { durationSec: 600 });
  const stored = () =>
    server.services.db.select().from(completions).where(eq(completions.sessionId, id));
  await signIn(page, server, await server.addAccount('member'));
  await page.goto(`${server.url}/sessions/${id}`);
  await playFast(page);

  await video(page).evaluate(
    (one: HTMLVideoElement) =>
      new Promise((paused) => {
        one.onpause = paused;
        one.ontimeupdate = () => one.currentTime >= 540 && one.pause();
      }),
  );
  await button(page, 'Close player').click();

  await expect.poll(stored).toHaveLength(1);
  await expectStreakOfOne(page);
});

test('acceptance check 5: a download played in airplane mode syncs once', async ({
  page,
  context,
  server,
}) => {
  const captions = [{ startSec: 0, endSec: 60, text: 'Breathe out.' }];
  const { id } = await addSession(server.services, { title: 'Saved', durationSec: 60, captions });
  const other = await addSession(server.services, { title: 'Streamed', durationSec: 60 });
  const stored = () =>
    server.services.db.select().from(completions).where(eq(completions.sessionId, id));
  await signIn(page, server, await server.addAccount('member'));
  await page.goto(`${server.url}/sessions/${id}`);
  await button(page, /^Download/).click();
  await expect(page.getByText('Downloaded', { exact: true })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await page.goto(`${server.url}/sessions/${other.id}`);
  await button(page, 'Play').click();
  await expect(page.getByText('Offline — downloaded sessions only.')).toBeVisible();

  await page.goto(`${server.url}/sessions/${id}`);
  await playFast(page);
  await expect(page.getByText('Breathe out.')).toBeVisible();
  await expect(page.getByText('1 day in a row')).toBeVisible({ timeout: 30_000 });
  await page.goto(`${server.url}/home`);
  await expectStreakOfOne(page);
  expect(await stored()).toEqual([]);

  await context.setOffline(false);
  await expect.poll(stored).toMatchObject([{ minutes: 1 }]);
  await page.reload();
  await expectStreakOfOne(page);
  expect(await stored()).toHaveLength(1);
});

test('a class keeps its place in the mini player, and skipping to the end earns nothing', async ({
  page,
  server,
}) => {
  const chapters = Object.entries({ Cat: 0, Cow: 300, Rest: 598 }).map(([title, startSec]) => ({
    title,
    startSec,
    easier: null,
    pictureKey: null,
  }));
  const { id } = await addSession(server.services, { title: 'Flow', chapters });
  await signIn(page, server, await server.addAccount('member'));
  await page.goto(`${server.url}/sessions/${id}`);
  await button(page, 'Play').click();
  await expect.poll(() => positionOf(page)).toBeGreaterThan(0);
  await button(page, 'Pause').click();
  await button(page, 'Next pose').click();
  await page.getByRole('slider', { name: 'Position' }).press('ArrowRight');
  await expect(page.getByRole('heading', { name: 'Cow' })).toBeVisible();

  await button(page, 'Minimise player').click();
  await expect(page.getByRole('region', { name: 'Now playing' })).toContainText('4:45 left');
  await page.setViewportSize({ width: 844, height: 390 });
  await button(page, 'Open player: Flow').click();
  expect(await positionOf(page)).toBe(315);

  await button(page, 'Next pose').click();
  await button(page, 'Play').click();
  await expect(page.getByText('You reached the end')).toBeVisible({ timeout: 15_000 });
  expect(
    await server.services.db.select().from(completions).where(eq(completions.sessionId, id)),
  ).toEqual([]);
});
