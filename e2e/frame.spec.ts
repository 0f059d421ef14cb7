import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { startTestServer } from '../backend/src/test/server';
import { signInToConsole } from './console';
import { button } from './controls';
import { expect, signIn, test } from './fixture';

const MAX_FIRST_SCREEN_BYTES = 500_000;

test('the code of the first screen arrives compressed, within 500 KB, and is cached for good', async ({
  page,
}) => {
  await page.goto('/');
  await expect(button(page, 'I already have an account')).toBeVisible();
  // What the visitor's other screens need is fetched ahead, and counts too.
  await page.waitForLoadState('networkidle');
  const code = await page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name }) => /\/assets\/.*\.(js|css)$/.test(name))
      .map(({ name, encodedBodySize }) => ({ name, bytes: encodedBodySize })),
  );
  const total = code.reduce((sum, { bytes }) => sum + bytes, 0);
  console.log(`The first screen's code is ${Math.round(total / 1000)} KB.`);
  expect(total).toBeGreaterThan(100_000);
  expect(total).toBeLessThanOrEqual(MAX_FIRST_SCREEN_BYTES);

  for (const encoding of ['br', 'gzip']) {
    const reply = await page.request.get(code[0]!.name, {
      headers: { 'accept-encoding': encoding },
    });
    expect(reply.headers()).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }
  expect((await page.request.get('/settings')).headers()['cache-control']).toBe('no-cache');
});

test('the app and the console try no host but the server, even after a crash', async ({
  page,
  context,
  server,
}) => {
  const hosts = new Set<string>();
  const note = (url: string) => /^(http|ws)/.test(url) && hosts.add(new URL(url).host);
  context.on('request', (request) => note(request.url()));
  page.on('websocket', (socket) => note(socket.url()));
  // What the content security policy stops never becomes a request.
  await page.exposeFunction('note', note);
  await page.addInitScript(
    `addEventListener('securitypolicyviolation', (e) => note(e.blockedURI))`,
  );

  await signIn(page, server, await server.addAccount('member'));
  for (const name of ['Explore', 'Support', 'Team', 'Profile']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
  const asked = page.waitForResponse('**/api/crash-reports');
  await page.evaluate(() => reportError(new Error('Broken')));
  expect(await (await asked).json()).toEqual({ dsn: null });
  await signInToConsole(page, server, await server.addAccount('admin'));
  expect([...hosts]).toEqual([new URL(server.url).host]);
});

test('with a DSN, a crash is reported without the address or anything typed', async ({ page }) => {
  const reports: string[] = [];
  const sentry = createServer(async (request, response) => {
    reports.push(await text(request));
    response.end();
  });
  await once(sentry.listen(0, '127.0.0.1').unref(), 'listening');
  const SENTRY_DSN = `http://key@127.0.0.1:${(sentry.address() as AddressInfo).port}/1`;
  const server = await startTestServer({ settings: { SENTRY_DSN } });
  try {
    await page.goto(`${server.url}/reset/private-token`);
    await page.getByRole('textbox').first().fill('private words');
    await page.evaluate(() => reportError(new Error('Broken')));
    await expect.poll(() => reports.join()).toContain('"value":"Broken"');
    expect(reports.join()).not.toContain('private');
  } finally {
    await server.stop();
    sentry.close();
  }
});

test('by keyboard, the focus shows, stays inside a sheet, and returns when it closes', async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.addAccount('member'));
  await page.goto('/settings');
  const row = button(page, /^First name/);
  await row.focus();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Tab');
  await expect(row).toBeFocused();
  await expect(row).not.toHaveCSS('outline-style', 'none');

  await page.keyboard.press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(button(page, 'Save')).toBeVisible();
  for (let presses = 0; presses < 8; presses++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(row).toBeFocused();

  await row.click();
  await page.mouse.click(195, 20);
  await expect(sheet).toHaveCount(0);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test(`with the motion setting "${reducedMotion}", sheets and skeletons ${moves ? 'move' : 'keep still'}`, async ({
    page,
    server,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await signIn(page, server, await server.addAccount('member'));
    await page.route('**/api/challenges*', () => undefined);
    await page.addInitScript(
      `window.started = 0; addEventListener('animationstart', () => started++)`,
    );
    const moved = () => page.evaluate('started > 0');

    await page.goto('/team');
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await expect.poll(moved).toBe(moves);

    await page.goto('/settings');
    await button(page, /^First name/).click();
    await button(page, 'Save').hover();
    expect(await moved()).toBe(moves);
  });
}
