import { chatApi } from '@respite/core/chat/chat-api';
import { sendMessage } from '../../backend/src/chat/sending';
import { wavOf } from '../../backend/src/chat/test/wav';
import { closeAccount } from '../../backend/src/test/lifecycle';
import type { TestAccount } from '../../backend/src/test/people';
import type { TestServer } from '../../backend/src/test/server';
import { press } from '../call-steps';
import { write } from '../chat-drill';
import { expect, test } from '../devices';
import { LONG_NAME, look, lookAtTrouble } from './look';

// The app words a wait by the device's clock, so the server's must be the real one too.
test.use({ serverOptions: {} });

const WORRY =
  'I have been sleeping badly since my deadlines moved, and I wake at four with the list already running.';

/** Has a member write and speak, and the therapist answer if one is given. */
async function converse({ services }: TestServer, member: TestAccount, therapist?: TestAccount) {
  const conversationId = (await member.call(chatApi.conversations)).items[0]!.id;
  const { audioKey } = await member.call(chatApi.upload, { file: await wavOf(47) });
  await sendMessage(services, member, { conversationId, clientId: '1', kind: 'text', body: WORRY });
  await sendMessage(services, member, { conversationId, clientId: '2', kind: 'voice', audioKey });
  const body = 'Thank you for telling me. What does the last hour of your evening look like?';
  if (therapist)
    await sendMessage(services, therapist, {
      conversationId,
      clientId: conversationId,
      kind: 'text',
      body,
    });
}

test('a member’s chat, from no therapist to one who leaves', async ({ server, device }) => {
  const member = await server.addAccount('member');
  const page = await device(member, { permissions: ['microphone'] });
  await page.getByRole('tab', { name: 'Support' }).click();
  await lookAtTrouble(page, 'chat', '**/api/conversations*', () =>
    page.getByRole('button', { name: /Message a therapist/ }).click(),
  );
  await expect(page.getByText('No therapist is available')).toBeVisible();
  await look(page, 'no-therapist');

  const therapist = await server.addAccount('therapist', { firstName: LONG_NAME });
  await page.reload();
  await expect(page.getByText('Start wherever you like')).toBeVisible();
  await look(page, 'empty');
  await converse(server, member, therapist);
  await press(page, 'Record a voice message');
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await look(page, 'recording');
  await press(page, 'Discard the recording');

  await server.addAccount('therapist', { firstName: 'Sam' });
  await closeAccount(therapist);
  await write(page, 'Mostly e-mail, to be honest');
  await expect(page.getByText(/^Not sent. This therapist has left/)).toBeVisible();
  await expect(page.getByRole('heading', { name: /Sam/ })).toBeVisible();
  await look(page, 'refused');
  await press(page, 'Send again');
  await expect(page.getByText(/^Sent /)).toBeVisible();
  await page.getByRole('button', { name: /^Chat until/ }).click();
  await expect(page.getByText(WORRY)).toBeVisible();
  await look(page, 'earlier');
});

test('a therapist’s inbox, hours and thread', async ({ server, device }) => {
  const therapist = await server.addAccount('therapist');
  const page = await device(therapist);
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await look(page, 'inbox-empty');
  await converse(server, await server.addAccount('member', { firstName: LONG_NAME }));
  await converse(server, await server.addAccount('member'), therapist);
  await expect(page.getByText(/^Answered/)).toBeVisible();
  await look(page, 'inbox');

  await page.getByRole('button', { name: /Reply hours/ }).click();
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await look(page, 'hours');
  await press(page, 'Save');
  await expect(page.getByText(/^Mon–Sat/)).toBeVisible();

  await page.getByRole('button', { name: /Waiting.*2 new/ }).click();
  await write(page, 'That sounds exhausting. When did it begin?');
  await expect(page.getByText(/^Sent /)).toBeVisible();
  await look(page, 'thread');
  await press(page, 'Close thread');
  await look(page, 'close');
  await page.getByRole('button', { name: 'Close thread' }).last().click();
  await expect(page.getByRole('button', { name: /Closed/ })).toBeVisible();
});
