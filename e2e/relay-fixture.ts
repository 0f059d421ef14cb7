import { test as base, NOW } from './devices';
import { startNetwork, startRelay, TURN_SECRET } from './relay';

export const test = base.extend<{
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
  serverOptions: ({ network }, use) =>
    use({ now: NOW, settings: { TURN_URL: network.url, TURN_SECRET } }),
});
