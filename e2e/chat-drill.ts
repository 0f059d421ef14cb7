import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { chatApi } from '@respite/core/chat/chat-api';
import fc from 'fast-check';
import type { TestAccount } from '../backend/src/test/people';
import type { TestServer } from '../backend/src/test/server';
import { press } from './call-steps';

export async function write(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(page, 'Send');
}

/** Cuts the page's socket instead of passing on about one frame in `oneIn`, in either direction. */
async function cutAtRandom(page: Page, seed: number, oneIn: number) {
  const rolls = fc.sample(fc.nat(oneIn - 1), { seed, numRuns: 5000, unbiased: true });
  const faults = { cuts: 0 };
  await page.routeWebSocket(/\/api\/socket/, (app) => {
    const server = app.connectToServer();
    const relay = (from: WebSocketRoute, to: WebSocketRoute) =>
      from.onMessage((frame) => {
        const cut = String(frame).includes('clientId') && rolls.pop() === 0;
        if (!cut) return to.send(frame);
        faults.cuts += 1;
        void app.close();
        void server.close();
      });
    relay(app, server);
    relay(server, app);
  });
  return faults;
}

interface Drill {
  server: TestServer;
  device: (person: TestAccount) => Promise<Page>;
  count: number;
  cutOneIn: number;
}

/** A member types through random disconnects and a restart, with her therapist reading along. */
export async function sendThroughFaults({ server, device, count, cutOneIn }: Drill): Promise<void> {
  const therapist = await server.addAccount('therapist');
  const member = await server.addAccount('member');
  const params = (await member.call(chatApi.conversations)).items[0]!;
  const [hers, his] = [await device(member), await device(therapist)];
  const faults = [await cutAtRandom(hers, 1, cutOneIn), await cutAtRandom(his, 2, cutOneIn)];
  await hers.goto('/chat');
  await his.goto(`/conversations/${params.id}`);

  const texts = Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
  for (const [index, text] of texts.entries()) {
    if (index === count / 2) await server.restart(() => write(hers, text));
    else await write(hers, text);
  }

  const newest = texts.slice(-10).reverse();
  const shown = () => his.getByText(/^Message \d+$/).allTextContents();
  await expect
    .poll(async () => (await shown()).slice(0, 10), { timeout: 30_000 + count * 500 })
    .toEqual(newest);
  await expect(hers.getByText(/Not sent|Sending/)).toHaveCount(0, { timeout: 30_000 });
  for (const { cuts } of faults) expect(cuts).toBeGreaterThan(0);

  const stored = [];
  for (let cursor: string | undefined = String(count + 100); cursor;) {
    const page = await therapist.call(chatApi.messages, { params, query: { cursor } });
    stored.push(...page.items.map(({ body }) => body));
    cursor = page.nextCursor;
  }
  expect(stored.reverse()).toEqual(texts);
}
