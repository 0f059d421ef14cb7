import type { Page } from '@playwright/test';
import type { TestServer } from '../backend/src/test/server';
import { expect, signIn } from './fixture';

const savedState = (page: Page): Promise<string> =>
  page.evaluate(async () => {
    const opening = indexedDB.open('respite');
    await new Promise((opened) => (opening.onsuccess = opened));
    const db = opening.result;
    const name = db.objectStoreNames[0]!;
    const reading = db.transaction(name).objectStore(name).get('persist:state');
    await new Promise((read) => (reading.onsuccess = read));
    db.close();
    return String(reading.result);
  });

/** The tabs show before the sign-in is stored, and a page load in between would lose it. */
export async function signInSavedMember(page: Page, server: TestServer): Promise<void> {
  await signIn(page, server, await server.addAccount('member'));
  await expect.poll(() => savedState(page)).toContain('signedIn');
}
