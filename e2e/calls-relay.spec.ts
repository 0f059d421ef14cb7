import { appointmentApi } from '@respite/core/booking/appointment-api';
import { addMinutes } from 'date-fns';
import { arrangeCall } from '../backend/src/calls/test/appointment';
import { BOTH_DEVICES, openCall, press } from './call-steps';
import { expect, test as base } from './fixtures';
import { expectRising, expectSoundAndPicture, received } from './media';
import { startNetwork, startRelay, TURN_SECRET } from './relay';

const test = base.extend<{
  transport: 'tcp' | 'udp';
  network: Awaited<ReturnType<typeof startNetwork>> & { url: string };
}>({
  transport: ['udp', { option: true }],
  async network({ transport }, use) {
    const relay = await startRelay();
    const network = await startNetwork(relay.port);
    const { port } = transport === 'tcp' ? relay : network;
    await use({ ...network, url: `turn:127.0.0.1:${port}?transport=${transport}` });
    network.stop();
    await relay.stop();
  },
  env: ({ network }, use) => use({ TURN_URL: network.url, TURN_SECRET }),
});

test.describe('behind a firewall that lets only TCP out', () => {
  test.use({ transport: 'tcp' });

  test('the call goes through coturn', async ({ server, device }) => {
    const { member, psychologist, params } = await arrangeCall(server);
    const hers = await openCall(await device(member, BOTH_DEVICES), params.id, 'relay');
    const his = await openCall(await device(psychologist, BOTH_DEVICES), params.id, 'relay');
    await Promise.all([press(hers, 'Join call'), press(his, 'Join call')]);
    await expectSoundAndPicture(hers, his);
    for (const page of [hers, his]) expect((await received(page)).route).toBe('relay over tcp');
  });
});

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

  server.setTime(addMinutes(start, 20));
  const connections = () => hers.evaluate(() => window.peers.length);
  const before = await connections();
  network.change();
  await expect.poll(connections, { timeout: 40_000 }).toBeGreaterThan(before);
  await expectSoundAndPicture(hers, his);
  expect(await member.call(appointmentApi.get, { params })).toMatchObject({
    status: 'in_progress',
  });
});
