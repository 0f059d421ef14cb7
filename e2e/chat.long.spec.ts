import { sendThroughFaults } from './chat-drill';
import { test } from './devices';

test('500 messages across random disconnects and a restart arrive once each, in order', async ({
  server,
  device,
}) => {
  test.setTimeout(15 * 60_000);
  await sendThroughFaults({ server, device, count: 500, cutOneIn: 30 });
});

test('messages across random disconnects and a restart arrive once each, in order', ({
  server,
  device,
}) => sendThroughFaults({ server, device, count: 20, cutOneIn: 8 }));
