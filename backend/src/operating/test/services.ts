// The real services of a deployment, each on loopback with data of its own.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { Client } from 'minio';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';
import { freePort, type Program, startProgram } from '../../test/process';
import { until } from '../../test/until';

/** Deleted after the Vitest file, once whatever was started later has stopped. */
export function folderForSuite(): string {
  const folder = mkdtempSync(join(tmpdir(), 'respite-'));
  afterAll(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

const started: Program[] = [];

/** A started program that a test may stop and start again. */
export async function serviceForSuite(
  launch: () => Program,
  isReady: (program: Program) => unknown,
  lastSignal: NodeJS.Signals = 'SIGKILL',
) {
  let program: Program;
  async function start(): Promise<void> {
    program = launch();
    started.push(program);
    const hasEnded = () => program.child.exitCode !== null;
    const isUp = await until(() => hasEnded() || isReady(program), 180_000).catch(() => false);
    if (isUp && !hasEnded()) return;
    // Vitest runs no afterAll for a file that fails while it loads.
    for (const { child } of started) child.kill('SIGQUIT');
    throw new Error(program.output());
  }
  const stop = (signal = lastSignal) => program.stop(signal);
  afterAll(() => stop());
  await start();
  return { start, stop, program: () => program };
}

export const prints = (line: string) => (program: Program) => program.output().includes(line);

export async function postgresForSuite() {
  const [folder, port] = [folderForSuite(), String(await freePort())];
  // Debian keeps these programs off the PATH, and PostgreSQL refuses to run as root.
  const debian = '/usr/lib/postgresql';
  const bins = existsSync(debian) ? readdirSync(debian).map((each) => `${debian}/${each}/bin`) : [];
  const idOf = (which: string) => Number(execFileSync('id', [which, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { PATH: [process.env.PATH, ...bins].join(':') } };
  execFileSync(
    'initdb',
    ['-D', 'db', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '-N'],
    options,
  );
  const service = await serviceForSuite(
    () => startProgram('postgres', ['-D', 'db', '-h', '127.0.0.1', '-p', port, '-k', ''], options),
    prints('ready to accept connections'),
    'SIGQUIT',
  );
  return { ...service, url: `postgres://postgres@127.0.0.1:${port}/postgres` };
}

export async function redisForSuite() {
  const port = String(await freePort());
  const service = await serviceForSuite(
    () => startProgram('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', '']),
    prints('Ready to accept connections'),
  );
  return { ...service, url: `redis://127.0.0.1:${port}` };
}

/** SeaweedFS. Resolves to a function that makes an empty bucket and gives its settings. */
export async function storeForSuite() {
  const folder = folderForSuite();
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  const keys = { accessKey: 'respite', secretKey: randomUUID() };
  const options = [
    ...['server', `-dir=${folder}`, '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3'],
    ...['-master.telemetry=false', '-s3.port.iceberg=0', '-volume.minFreeSpace=100MiB'],
    ...['-volume.max=100', `-s3.localSocket=${folder}/s3`, `-filer.localSocket=${folder}/filer`],
    ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`),
  ];
  const env = {
    PATH: process.env.PATH,
    AWS_ACCESS_KEY_ID: keys.accessKey,
    AWS_SECRET_ACCESS_KEY: keys.secretKey,
  };
  const port = ports['s3.port'];
  const client = new Client({
    endPoint: '127.0.0.1',
    port,
    useSSL: false,
    retryOptions: { disableRetry: true },
    ...keys,
  });
  await serviceForSuite(
    () => startProgram('weed', options, { env, cwd: folder }),
    // It answers some seconds before it can store anything.
    async () => {
      if (!(await client.bucketExists('probe'))) await client.makeBucket('probe');
      return client.putObject('probe', 'probe', Buffer.alloc(4096));
    },
  );
  return async () => {
    const bucket = randomUUID();
    await client.makeBucket(bucket);
    return {
      S3_ENDPOINT: `http://127.0.0.1:${port}`,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY: keys.accessKey,
      S3_SECRET_KEY: keys.secretKey,
    };
  };
}

/** It has no mailbox for addresses that begin with `gone@`. */
export async function smtpForSuite() {
  const port = await freePort();
  const received: { to?: string; text?: string }[] = [];
  let server: SMTPServer;
  async function start(): Promise<void> {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('gone@') ? new Error('No such mailbox') : undefined),
      async onData(stream, _session, done) {
        const mail = await PostalMime.parse(await text(stream));
        received.push({ to: mail.to?.[0]?.address, text: mail.text });
        done();
      },
    });
    // A killed client resets its connection.
    server.on('error', () => undefined);
    await new Promise<void>((listening) => server.listen(port, '127.0.0.1', listening));
  }
  const stop = () => new Promise<void>((closed) => server.close(closed));
  afterAll(stop);
  await start();
  return { start, stop, received, url: `smtp://127.0.0.1:${port}` };
}
