import { appointmentApi } from '@respite/core/booking/appointment-api';
import { addMinutes } from 'date-fns';
import { arrangeCall } from '../backend/src/calls/test/appointment';
import { BOTH_DEVICES, openCall, press } from './call-steps';
import { expect } from './devices';
import { expectRising, expectSoundAndPicture } from './media';
import { test } from './relay-fixture';

test('a lossy network is offered audio only, and a changed one at minute 20 recovers by itself', async ({
  server,
  device,
  network,
}) => {
  test.slow();
  const { member, psychologist, params, start } = await arrangeCall(server);
  const hers = await openCall(await device(member, BOTH_DEVICES), params.id, 'relay');
  const his = await openCall(await device(psychologist, BOTH_DEVICES), params.id, 'relay');
  await Promise.all([press(hers, 'Join call'), press(his, 'Join call')]);
  await expectSoundAndPicture(hers, his);

  network.lose(4);
  await hers.getByRole('button', { name: 'Switch to audio only' }).click({ timeout: 40_000 });
  network.lose(Infinity);
  await expect(his.getByText(/They switched to audio only/)).toBeVisible({ timeout: 30_000 });
  const sending = () =>
    window.peers
      .at(-1)!
      .getSenders()
      .flatMap(({ track }) => track?.kind ?? []);
  for (const page of [hers, his])
    await expect.poll(() => page.evaluate(sending)).toEqual(['audio']);
  await expectRising(hers, 'audioBytes');
  await press(hers, 'Turn camera on');

  server.clock.set(addMinutes(start, 20));
  const connections = () => hers.evaluate(() => window.peers.length);
  const before = await connections();
  network.change();
  await expect.poll(connections, { timeout: 40_000 }).toBeGreaterThan(before);
  await expectSoundAndPicture(hers, his);
  expect(await member.call(appointmentApi.get, { params })).toMatchObject({
    status: 'in_progress',
  });
});
