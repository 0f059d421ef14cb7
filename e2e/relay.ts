import { spawn } from 'node:child_process';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

const HOST = '127.0.0.1';
export const TURN_SECRET = 'relay-secret-for-tests';

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, HOST);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A real coturn on loopback, with the deployed configuration but for one permitted peer: itself. */
export async function startRelay() {
  const port = await freePort();
  const folder = await mkdtemp(join(tmpdir(), 'respite-relay-'));
  const options = [
    ...['-c', join(import.meta.dirname, '../deploy/coturn/turnserver.conf')],
    ...['--realm=respite.test', `--static-auth-secret=${TURN_SECRET}`, '--no-tls'],
    ...[`--listening-ip=${HOST}`, `--relay-ip=${HOST}`, `--listening-port=${port}`],
    ...['--allow-loopback-peers', `--allowed-peer-ip=${HOST}`],
    ...[`--pidfile=${folder}/pid`, `--userdb=${folder}/db`],
  ];
  const coturn = spawn('turnserver', options, { stdio: 'ignore' });
  await once(coturn, 'spawn');
  await expect(async () => {
    const knock = connect(port, HOST);
    await once(knock, 'connect').finally(() => knock.destroy());
  }).toPass({ timeout: 20_000, intervals: [100] });
  return {
    port,
    async stop() {
      coturn.kill('SIGKILL');
      await rm(folder, { recursive: true });
    },
  };
}

/** The way to the relay over UDP, which a test can make worse. */
export async function startNetwork(relayPort: number) {
  const front = createSocket('udp4').bind(0, HOST);
  await once(front, 'listening');
  const flows = new Map<number, Socket>();
  const severed = new Set<number>();
  let loseOneIn = Infinity;
  let packets = 0;

  front.on('message', (packet, { port }) => {
    if (severed.has(port) || ++packets % loseOneIn === 0) return;
    const flow =
      flows.get(port) ??
      createSocket('udp4')
        .bind(0, HOST)
        .on('message', (answer) => severed.has(port) || front.send(answer, port, HOST));
    flows.set(port, flow);
    flow.send(packet, relayPort, HOST);
  });

  return {
    port: front.address().port,
    lose: (oneIn: number) => (loseOneIn = oneIn),
    /** As when a phone leaves the Wi-Fi: every path in use goes silent, and new ones work. */
    change: () => flows.forEach((_, port) => severed.add(port)),
    stop: () => [...flows.values(), front].forEach((socket) => socket.close()),
  };
}
