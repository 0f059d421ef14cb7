import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import type { TestAccount } from '../backend/src/test/people';
import { test as base, expect, signIn } from './fixture';

export { expect };

export const NOW = '2027-03-01T08:00Z';

/** Opens one more browser, signed in as this person. */
export type Device = (person: TestAccount, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ device: Device }>({
  serverOptions: { now: NOW },
  async device({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, options) => {
      const context = await browser.newContext({ serviceWorkers: 'block', ...options });
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, server, person);
      return page;
    });
    for (const context of contexts) await context.close();
  },
});
