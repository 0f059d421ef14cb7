import { test as base, NOW } from './devices';
import { HOST, startNetwork, startRelay, TO_ITSELF, TURN_SECRET } from './relay';

export const test = base.extend<{
  transport: 'tcp' | 'tls' | 'udp';
  network: Awaited<ReturnType<typeof startNetwork>> & { url: string };
}>({
  transport: ['udp', { option: true }],
  async network({ transport }, use) {
    const relay = await startRelay(TO_ITSELF);
    const network = await startNetwork(relay.port);
    const urls = {
      udp: `turn:${HOST}:${network.port}?transport=udp`,
      tcp: `turn:${HOST}:${relay.port}?transport=tcp`,
      tls: `turns:${HOST}:${relay.tlsPort}?transport=tcp`,
    };
    await use({ ...network, url: urls[transport] });
    network.stop();
    await relay.stop();
  },
  serverOptions: ({ network }, use) =>
    use({ now: NOW, settings: { TURN_URL: network.url, TURN_SECRET } }),
});
