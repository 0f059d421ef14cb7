import { connect } from 'node:net';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { freePort, startProgram } from '../test/process';
import { serverForSuite } from '../test/suite';
import { respite, ROOT } from './test/command';
import { folderForSuite, redisForSuite, serviceForSuite, smtpForSuite } from './test/services';

const [folder, port] = [folderForSuite(), await freePort()];
await serviceForSuite(
  () =>
    startProgram('turnserver', [
      ...['-c', `${ROOT}/deploy/coturn/turnserver.conf`, '--no-tls', '--realm=respite.test'],
      ...['--listening-ip=127.0.0.1', '--relay-ip=127.0.0.1', `--listening-port=${port}`],
      ...['--static-auth-secret=relay secret', `--pidfile=${folder}/pid`, `--userdb=${folder}/db`],
    ]),
  async () => {
    const knock = connect(port, '127.0.0.1');
    return once(knock, 'connect').finally(() => knock.destroy());
  },
);
const [udp, tcp] = [`turn:127.0.0.1:${port}`, `turn:127.0.0.1:${port}?transport=tcp`];
const { settings } = await serverForSuite({
  settings: {
    SECRET_KEY: 'k'.repeat(32),
    SMTP_URL: (await smtpForSuite()).url,
    TURN_URL: `${udp},${tcp}`,
    TURN_SECRET: 'relay secret',
  },
});
const { url: REDIS_URL } = await redisForSuite();

async function doctor(changes) {
  const { status, output } = await respite(['doctor'], { ...settings, ...changes });
  return { status, lines: output.split('\n').map((line) => line.replace(/ +/g, ' ')) };
}

test('every working service is tried', async () => {
  expect(await doctor({ REDIS_URL })).toEqual({
    status: 0,
    lines: [
      expect.stringMatching(/^ok Database PostgreSQL \d+, and SECRET_KEY opens its data/),
      'ok Redis Connected, and wrote a key.',
      'ok Mail The mail server accepts us. No mail was sent.',
      `ok Storage Wrote, read and deleted a file in ${settings.DATA_DIR}.`,
      `ok Relay ${udp} relays with our credentials.`,
      `ok Relay ${tcp} relays with our credentials.`,
      expect.stringMatching(/^note Settings .* all instances must share one DATA_DIR/),
    ],
  });
});

test('wrong secrets are named', async () => {
  const { status, lines } = await doctor({ SECRET_KEY: 'x'.repeat(32), TURN_SECRET: 'another' });
  expect([status, ...lines.filter((line) => line.startsWith('FAIL'))]).toEqual([
    1,
    'FAIL Database SECRET_KEY is not the key that this database was encrypted with.',
    `FAIL Relay ${udp}: It refuses TURN_SECRET.`,
    `FAIL Relay ${tcp}: It refuses TURN_SECRET.`,
  ]);
});

test('services that are away are all reported, without their passwords', async () => {
  const away = `127.0.0.1:${await freePort()}`;
  const { lines } = await doctor({
    DATABASE_URL: `postgres://respite:hunter2@${away}/respite`,
    REDIS_URL: `redis://:hunter2@${away}`,
    SMTP_URL: `smtp://respite:hunter2@${away}`,
    TURN_URL: `turn:${away}`,
    ...{ S3_ENDPOINT: `http://${away}`, S3_BUCKET: 'respite' },
    ...{ S3_ACCESS_KEY: 'respite', S3_SECRET_KEY: 'hunter2' },
  });
  expect(lines).toEqual(
    ['Database', 'Redis', 'Mail', 'Storage', 'Relay'].map((name) =>
      expect.stringMatching(`^FAIL ${name} .*ECONNREFUSED`),
    ),
  );
  expect(lines.join()).not.toContain('hunter2');
});
