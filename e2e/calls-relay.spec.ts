import { arrangeCall } from '../backend/src/calls/test/appointment';
import { BOTH_DEVICES, openCall, press } from './call-steps';
import { expect } from './devices';
import { expectSoundAndPicture, received } from './media';
import { test } from './relay-fixture';

test.describe('behind a firewall that lets only TCP out', () => {
  test.use({ transport: 'tcp' });

  test('the call goes through coturn', async ({ server, device }) => {
    const { member, psychologist, params } = await arrangeCall(server);
    const hers = await openCall(await device(member, BOTH_DEVICES), params.id, 'relay');
    const his = await openCall(await device(psychologist, BOTH_DEVICES), params.id, 'relay');
    await Promise.all([press(hers, 'Join call'), press(his, 'Join call')]);
    await expectSoundAndPicture(hers, his);
    for (const page of [hers, his]) expect((await received(page)).route).toBe('relay over tcp');
  });
});
