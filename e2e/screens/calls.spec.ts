import { addMinutes } from 'date-fns';
import { arrangeCall } from '../../backend/src/calls/test/appointment';
import { addSession } from '../../backend/src/catalog/test/catalog';
import { BOTH_DEVICES, compareClocks, openCall, press } from '../call-steps';
import { expect, test } from '../devices';
import { expectSoundAndPicture } from '../media';
import { LONG_NAME, look } from './look';

const TITLE = 'Unwinding the neck and shoulders after a long day';

/** Makes the page's connection report heavy loss. A real lossy network is in the long tests. */
function reportLoss(): void {
  const reports = new Map([['', { type: 'remote-inbound-rtp', fractionLost: 0.3 }]]);
  window.peers.at(-1)!.getStats = async () => reports;
}

test('a call, and the class that is suggested after it', async ({ server, device }) => {
  await addSession(server.services, { title: 'Steady on one leg' });
  await addSession(server.services, { title: TITLE });
  const { member, psychologist, params, start } = await arrangeCall(server, {
    firstName: LONG_NAME,
  });
  const hers = await openCall(await device(member, BOTH_DEVICES), params.id);
  await expect(hers.getByText('Your microphone is working')).toBeVisible();
  await look(hers, 'check');
  await press(hers, 'Join call');
  await expect(hers.getByText(/^Waiting for/)).toBeVisible();
  await look(hers, 'waiting');

  const his = await openCall(await device(psychologist, BOTH_DEVICES), params.id);
  await press(his, 'Join call');
  await expectSoundAndPicture(hers);
  await hers.evaluate(reportLoss);
  await press(his, 'Mute');
  await expect(hers.getByText('They are muted')).toBeVisible();
  await look(his, 'call');

  server.clock.set(addMinutes(start, 45));
  await compareClocks(hers);
  await expect(hers.getByText(/About five minutes left/)).toBeVisible();
  await expect(hers.getByText(/connection is weak/)).toBeVisible();
  await look(hers, 'call-notices');
  await press(hers, 'Switch to audio only');
  await look(hers, 'audio-only');
  await press(hers, 'Hang up');
  await look(hers, 'hang-up');
  await press(hers, 'Leave');
  await look(hers, 'left');
  await press(hers, 'Done');
  await hers.getByRole('tab', { name: 'Home' }).click();

  await press(his, 'Hang up');
  await press(his, 'Leave');
  await press(his, 'Suggest a class');
  await expect(his.getByText('Steady on one leg')).toBeVisible();
  await look(his, 'suggest');
  await his.getByRole('textbox', { name: 'Search classes' }).fill('unwinding');
  await expect(his.getByText('Steady on one leg')).toBeHidden();
  await his.getByRole('button', { name: TITLE }).click();
  await expect(his.getByText('You suggested')).toBeVisible();
  await look(his, 'suggested');

  const suggestion = hers.getByRole('button', { name: `Suggested by ${LONG_NAME}` });
  await expect(suggestion).toContainText(TITLE);
  await suggestion.scrollIntoViewIfNeeded();
  await look(hers, 'home');
  await press(hers, 'Put the suggestion away');
  await expect(suggestion).toBeHidden();
});

test('too early, without a microphone, and a psychologist who never comes', async ({
  server,
  device,
}) => {
  const { member, params, start } = await arrangeCall(server, {
    startsInMin: 20,
    firstName: LONG_NAME,
  });
  const page = await openCall(await device(member, { permissions: [] }), params.id);
  await expect(page.getByText("It isn't time yet")).toBeVisible();
  await look(page, 'early');

  server.clock.set(start);
  await page.reload();
  await expect(page.getByText(/isn't allowed to use your microphone/)).toBeVisible();
  await look(page, 'check-denied');
  await press(page, 'Join without a microphone');
  await expect(page.getByText(/^Waiting for/)).toBeVisible();
  await press(page, 'Find the settings');
  await look(page, 'settings');
  await press(page, 'Done');

  server.clock.set(addMinutes(start, 15));
  await expect(page.getByRole('main').getByText(/sorry that you were left waiting/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book again' })).toBeVisible();
  await look(page, 'absent');
});
