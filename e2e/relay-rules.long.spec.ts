import { connect } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { test as base, expect } from '@playwright/test';
import { subHours } from 'date-fns';
import { iceServersFor } from '../backend/src/calls/relay';
import { HOST, startRelay, TURN_SECRET } from './relay';
import { turnClient } from './turn-client';

// These addresses are only named to our own relay, in requests that send nothing to them.
const REFUSED = {
  4: [
    ...['0.0.0.1', '10.0.0.1', '10.255.255.254', '100.64.0.1', '100.127.255.254', '127.0.0.1'],
    ...['169.254.0.1', '169.254.255.254', '172.16.0.1', '172.31.255.254', '192.0.0.1'],
    ...['192.168.0.1', '192.168.255.254', '198.18.0.1', '198.19.255.254', '224.0.0.1', '240.0.0.1'],
  ],
  6: [
    ...['0:0:0:0:0:0:0:0', '0:0:0:0:0:0:0:1', '0:0:0:0:0:0:a00:1', '0:0:0:0:0:ffff:a00:1'],
    ...['64:ff9b:0:0:0:0:a00:1', '64:ff9b:1:0:0:0:a00:1', '2002:a00:1:0:0:0:0:1'],
    ...['fc00:0:0:0:0:0:0:1', 'fdff:0:0:0:0:0:0:1', 'fe80:0:0:0:0:0:0:1', 'fec0:0:0:0:0:0:0:1'],
    'ff02:0:0:0:0:0:0:1',
  ],
};
/** Reserved for documentation, so nobody's, and to the relay like any public address. */
const PUBLIC = { 4: '203.0.113.1', 6: '2001:db8:0:0:0:0:0:1' };

const test = base.extend<{ relay: Awaited<ReturnType<typeof startRelay>> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async relay({}, use) {
    const relay = await startRelay(['--relay-ip=::1']);
    await use(relay);
    await relay.stop();
  },
});

const credentials = (start: Date, secret = TURN_SECRET) =>
  iceServersFor({ TURN_URL: [], TURN_SECRET: secret }, 'seat', start)[0]!;

for (const version of [4, 6] as const) {
  test(`over TCP and TLS, the relay permits no private IPv${version} peer`, async ({ relay }) => {
    const secure = {
      host: HOST,
      port: relay.tlsPort,
      ca: relay.certificate,
      servername: 'localhost',
    };
    for (const open of [() => connect(relay.port, HOST), () => connectTls(secure)]) {
      const line = open();
      const client = await turnClient(line, credentials(new Date()));
      expect(await client.allocate(version)).toBe(200);
      expect(await client.permit(PUBLIC[version])).toBe(200);
      for (const peer of REFUSED[version]) expect.soft(await client.permit(peer), peer).toBe(403);
      line.destroy();
    }
  });
}

test('the relay refuses expired and forged credentials', async ({ relay }) => {
  for (const refused of [
    credentials(subHours(new Date(), 3)),
    credentials(new Date(), 'a guess'),
  ]) {
    const line = connect(relay.port, HOST);
    expect(await (await turnClient(line, refused)).allocate(4)).toBe(401);
    line.destroy();
  }
});
