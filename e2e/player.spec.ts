import type { Page } from '@playwright/test';
import { chatApi } from '@respite/core/chat/chat-api';
import { practiceApi } from '@respite/core/practice/api';
import { addSession } from '../backend/src/catalog/test/catalog';
import { completions } from '../backend/src/practice/tables';
import type { TestServer } from '../backend/src/test/server';
import { write } from './chat-drill';
import { button } from './controls';
import { expect, signIn, test } from './fixture';
import { download, goOffline, play, playFast, positionOf } from './playing';

const HOUR = 3_600_000;
const storedOn = (server: TestServer) => server.services.db.select().from(completions);

async function expectStreakOfOne(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('img', { name: /^Current streak: 1 day/ })).toBeVisible();
  await expect(button(page, /, practised$/)).toHaveCount(1);
}

// It is about noon there, so that no test runs across midnight.
const hoursPastNoon = new Date().getUTCHours() - 12;
test.use({ timezoneId: `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}` });

test('acceptance check 4: nine minutes of ten complete a session, mark today and start a streak', async ({
  page,
  server,
}) => {
  const { id } = await addSession(server.services, { durationSec: 600 });
  await signIn(page, server, await server.addAccount('member'));
  await page.goto(`/sessions/${id}`);
  await playFast(page);

  await page.locator('video').evaluate(
    (video: HTMLVideoElement) =>
      new Promise((paused) => {
        video.onpause = paused;
        video.ontimeupdate = () => video.currentTime >= 540 && video.pause();
      }),
  );
  await button(page, 'Close player').click();

  await expect.poll(() => storedOn(server)).toMatchObject([{ sessionId: id }]);
  await expectStreakOfOne(page);
});

test('acceptance check 5: a download played in airplane mode syncs once, after the token has expired', async ({
  page,
  context,
  server,
}) => {
  const captions = [{ startSec: 0, endSec: 60, text: 'Breathe out.' }];
  const { id } = await addSession(server.services, { title: 'Saved', durationSec: 60, captions });
  const other = await addSession(server.services, { title: 'Streamed', durationSec: 60 });
  await signIn(page, server, await server.addAccount('member'));
  await download(page, id);

  await goOffline(page);
  server.clock.advance(HOUR);
  await page.goto(`/sessions/${other.id}`);
  await button(page, 'Play').click();
  await expect(page.getByText('Offline — downloaded sessions only.')).toBeVisible();

  await page.goto(`/sessions/${id}`);
  await playFast(page);
  await expect(page.getByText('Breathe out.')).toBeVisible();
  await expect(page.getByText('1 day in a row')).toBeVisible();
  await page.goto('/home');
  await expectStreakOfOne(page);
  expect(await storedOn(server)).toEqual([]);

  const renewal = page.waitForResponse('**/api/auth/refresh');
  await context.setOffline(false);
  expect((await renewal).status()).toBe(200);
  await expect.poll(() => storedOn(server)).toMatchObject([{ sessionId: id, minutes: 1 }]);
  await page.reload();
  await expectStreakOfOne(page);
  expect(await storedOn(server)).toHaveLength(1);
});

test('a class finished in one tab and a message written in another both outlast the tabs', async ({
  page,
  context,
  server,
}) => {
  await server.addAccount('therapist');
  const member = await server.addAccount('member');
  const { id } = await addSession(server.services, { durationSec: 20 });
  await signIn(page, server, member);
  const chat = await context.newPage();
  await chat.goto('/chat');
  await expect(chat.getByText('Start wherever you like')).toBeVisible();
  await download(page, id);

  await goOffline(page);
  await server.restart(async () => {
    await write(chat, 'Written first');
    await playFast(page);
    await expect(page.getByText('Nicely done')).toBeVisible();
    await write(chat, 'Written last');
    await page.goto('/chat');
    await expect(page.getByText('Written last')).toBeVisible();
    await Promise.all([page.close(), chat.close()]);
  });

  await context.setOffline(false);
  await (await context.newPage()).goto('/home');
  await expect.poll(() => storedOn(server)).toMatchObject([{ sessionId: id }]);
  const params = { id: (await member.call(chatApi.conversations)).items[0]!.id };
  const bodies = async () =>
    (await member.call(chatApi.messages, { params })).items.map(({ body }) => body).sort();
  await expect.poll(bodies).toEqual(['Written first', 'Written last']);
});

test('a class goes on from another device through an expired link, and skipping earns nothing', async ({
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
  const member = await server.addAccount('member');
  await member.call(practiceApi.savePosition, {
    params: { id },
    body: { positionSec: 120, played: [{ from: 0, to: 120 }], updatedAt: '2024-02-05T10:00:00Z' },
  });
  await signIn(page, server, member);
  // The link is good when it is given, and has expired by the time that it is used.
  await page.route(
    '**/api/files/**',
    (route) => {
      server.clock.advance(24 * HOUR);
      return route.continue();
    },
    { times: 1 },
  );
  const refusal = page.waitForResponse('**/api/files/**');
  await page.goto(`/sessions/${id}`);
  await play(page);
  expect((await refusal).status()).toBe(403);
  await expect.poll(() => positionOf(page)).toBeGreaterThan(120);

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
  await expect(page.getByText('You reached the end')).toBeVisible();
  expect(await storedOn(server)).toEqual([]);
});
