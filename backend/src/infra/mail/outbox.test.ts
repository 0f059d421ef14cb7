import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../test/process';
import { serverForSuite } from '../../test/suite';
import { until } from '../../test/until';
import { mails } from '../tables';

const port = await freePort();
const server = await serverForSuite({ settings: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
const unsent = () => server.services.db.select().from(mails);

test('mail waits while SMTP is down and goes out later, and a refused address is kept as failed', async () => {
  const { code } = await server.addInvitation();
  await server.addInvitation({ email: 'gone@acme.test' });
  await until(async () => (await unsent()).every(({ error }) => error));

  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address === 'gone@acme.test' ? new Error('No such mailbox') : undefined),
    onData: (stream, _session, done) => text(stream).then((mail) => done(void received.push(mail))),
  });
  smtp.listen(port, '127.0.0.1');
  onTestFinished(() => new Promise((closed) => smtp.close(closed)));

  await until(async () => (await unsent()).every(({ status }) => status === 'failed'));
  expect(received).toEqual([expect.stringContaining(code)]);
  expect(await unsent()).toMatchObject([{ recipient: 'gone@acme.test', content: null }]);
});
