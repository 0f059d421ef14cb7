import { execFile, spawn } from 'node:child_process';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { freePort } from '../backend/src/test/process';

export const HOST = '127.0.0.1';
export const TURN_SECRET = 'relay-secret-for-tests';

/** For a call between two browsers on this machine, the relay must be allowed to reach itself. */
export const TO_ITSELF = ['--allow-loopback-peers', `--allowed-peer-ip=${HOST}`];

/** A real coturn on loopback, with the deployed configuration and a certificate of its own. */
export async function startRelay(exceptions: string[]) {
  const [port, tlsPort] = [await freePort(), await freePort()];
  const folder = await mkdtemp(join(tmpdir(), 'respite-relay-'));
  const [cert, key] = [`${folder}/cert.pem`, `${folder}/key.pem`];
  await promisify(execFile)('openssl', [
    ...['req', '-x509', '-nodes', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ...['-subj', '/CN=localhost', '-out', cert, '-keyout', key],
  ]);
  const options = [
    ...['-c', join(import.meta.dirname, '../deploy/coturn/turnserver.conf')],
    ...['--realm=respite.test', `--static-auth-secret=${TURN_SECRET}`],
    ...[`--listening-ip=${HOST}`, `--relay-ip=${HOST}`, `--listening-port=${port}`],
    ...[`--tls-listening-port=${tlsPort}`, `--cert=${cert}`, `--pkey=${key}`],
    ...[`--pidfile=${folder}/pid`, `--userdb=${folder}/db`, ...exceptions],
  ];
  const coturn = spawn('turnserver', options, { stdio: 'ignore' });
  await once(coturn, 'spawn');
  await expect(async () => {
    const knock = connect(port, HOST);
    await once(knock, 'connect').finally(() => knock.destroy());
  }).toPass({ timeout: 20_000, intervals: [100] });
  return {
    port,
    tlsPort,
    certificate: await readFile(cert),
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
