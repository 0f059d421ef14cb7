import type { Page } from '@playwright/test';
import { chatApi } from '@respite/core/chat/chat-api';
import { press } from './call-steps';
import { write } from './chat-drill';
import { expect, test } from './devices';

async function holdToRecord(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
}

const recorded = (page: Page) => expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);

test('acceptance check 6: with the microphone denied, holding the button explains and sends nothing', async ({
  server,
  device,
}) => {
  await server.addAccount('therapist');
  const member = await server.addAccount('member');
  const page = await device(member, { permissions: [] });
  await page.goto('/chat');
  await expect(page.getByText(/not for emergencies/)).toBeVisible();
  await expect(page.getByText(/^Replies .* your time$/)).toBeVisible();

  await holdToRecord(page);
  await expect(page.getByText(/isn't allowed to use your microphone/)).toBeVisible();
  await page.mouse.up();
  await press(page, 'Find the settings');
  await expect(page.getByText(/allow the microphone/)).toBeVisible();
  expect((await member.call(chatApi.conversations)).items).toMatchObject([{ lastMessageAt: null }]);
});

test('text and voice written offline go later, and the therapist hears them and replies', async ({
  server,
  device,
}) => {
  const therapist = await server.addAccount('therapist');
  const member = await server.addAccount('member');
  const hers = await device(member, { permissions: ['microphone'] });
  await hers.goto('/chat');
  await expect(hers.getByText('Start wherever you like')).toBeVisible();

  await server.restart(async () => {
    await write(hers, 'I cannot sleep <b>at all</b>');
    await holdToRecord(hers);
    await recorded(hers);
    await hers.mouse.up();
    await expect(hers.getByText('Not sent yet')).toHaveCount(2);

    await holdToRecord(hers);
    await hers.mouse.move(100, 700);
    await expect(hers.getByText('Lift to cancel')).toBeVisible();
    await hers.mouse.up();
    await hers.goto('about:blank');
  });
  await test.step('an upload that hangs is tried again on the next connection', async () => {
    await hers.route('**/api/uploads', () => {}, { times: 1 });
    await Promise.all([hers.waitForRequest('**/api/uploads'), hers.goto('/support')]);
    await server.restart();
  });

  const his = await device(therapist);
  await his.goto('/inbox');
  await his.getByRole('button', { name: /Waiting.*2 new/ }).click();
  await expect(his.getByText('I cannot sleep <b>at all</b>')).toBeVisible();
  await his.getByRole('button', { name: /^Play voice message/ }).click();
  await expect(his.getByRole('progressbar', { name: 'Played so far' })).not.toHaveAttribute(
    'aria-valuenow',
    '0',
  );
  await write(his, 'Tell me about your evenings');

  await expect(hers.getByRole('tab', { name: /Support/ })).toContainText('1');
  await hers.getByRole('button', { name: /Message a therapist/ }).click();
  await expect(hers.getByText('Tell me about your evenings')).toBeVisible();
  await expect(hers.getByText('Here now')).toBeVisible();
  await expect.poll(() => member.call(chatApi.unread)).toEqual({ count: 0 });
});
