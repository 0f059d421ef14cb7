import { arrangeCall } from '../backend/src/calls/test/appointment';
import { BOTH_DEVICES, openCall, press } from './call-steps';
import { expect } from './devices';
import { expectSoundAndPicture, received } from './media';
import { test } from './relay-fixture';

test.use({
  // The relay's certificate is made for the test, and no authority knows it.
  launchOptions: [
    ({ launchOptions }, use) =>
      use({ ...launchOptions, args: [...launchOptions.args!, '--ignore-certificate-errors'] }),
    { scope: 'worker' },
  ],
});

for (const transport of ['tcp', 'tls'] as const) {
  test.describe(`behind a firewall that lets only ${transport} out`, () => {
    test.use({ transport });

    test('a call that both join at once goes through coturn', async ({ server, device }) => {
      const { member, psychologist, params } = await arrangeCall(server);
      const hers = await openCall(await device(member, BOTH_DEVICES), params.id, 'relay');
      const his = await openCall(await device(psychologist, BOTH_DEVICES), params.id, 'relay');
      await Promise.all([press(hers, 'Join call'), press(his, 'Join call')]);
      await expectSoundAndPicture(hers, his);
      for (const page of [hers, his]) {
        expect((await received(page)).route).toBe(`relay over ${transport}`);
      }
    });
  });
}
