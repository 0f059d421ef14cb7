import type { BrowserContext, Page } from '@playwright/test';
import { at } from '../backend/src/booking/test/actions';
import { castOf, OPENING } from '../backend/src/booking/test/cast';
import type { TestAccount } from '../backend/src/test/people';
import { test as base, signIn } from './fixture';

interface Stage extends ReturnType<typeof castOf> {
  /** Signs in on a device of its own in that time zone, and goes to the path. */
  open: (account: TestAccount, path: string, timezoneId: string) => Promise<Page>;
}

export const test = base.extend<{ stage: Stage }>({
  serverOptions: { now: at(OPENING) },
  stage: async ({ browser, server }, use) => {
    const devices: BrowserContext[] = [];
    await use({
      ...castOf(() => server),
      async open(account, path, timezoneId) {
        const device = await browser.newContext({
          timezoneId,
          locale: 'en-GB',
          serviceWorkers: 'block',
        });
        devices.push(device);
        const page = await device.newPage();
        await signIn(page, server, account);
        await page.goto(`${server.url}${path}`);
        return page;
      },
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});
