import { sendThroughFaults } from './chat-drill';
import { test } from './fixtures';

test.use({ env: { REQUESTS_PER_MINUTE: '100000' } });

test('500 messages across random disconnects and a restart arrive once each, in order', async ({
  server,
  device,
}) => {
  test.setTimeout(15 * 60_000);
  await sendThroughFaults({ server, device, count: 500, cutOneIn: 30 });
});
