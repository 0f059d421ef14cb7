import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startTestServer, type TestOptions, type TestServer } from '../backend/src/test/server';

export { expect };

/** Each test has the real server to itself. Change it with `test.use({ serverOptions })`. */
export const test = base.extend<{ serverOptions: TestOptions; server: TestServer }>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
});

/** Signs in to the app through its own form. */
export async function signIn(
  page: Page,
  server: TestServer,
  account: { email: string; password: string },
): Promise<void> {
  await page.goto(`${server.url}/sign-in`);
  await page.getByRole('textbox', { name: /e-mail/i }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('tab').first()).toBeVisible();
}

/** With `only`, by those rules alone. */
export async function expectAccessible(page: Page, only?: string[]): Promise<void> {
  const scan = new AxeBuilder({ page })
    // No page has frames, for whose sake axe would open a second page on every scan.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // This experimental rule takes a badge or a running clock for part of a control's label.
    .disableRules('label-content-name-mismatch');
  if (only) scan.withRules(only);
  // Text that is still fading in fails on contrast, so this waits for the page to settle.
  await expect
    .poll(async () =>
      (await scan.analyze()).violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
    )
    .toEqual([]);
}
