import { appointmentApi } from '@respite/core/booking/appointment-api';
import { addMinutes } from 'date-fns';
import { arrangeCall } from '../backend/src/calls/test/appointment';
import { BOTH_DEVICES, compareClocks, openCall, press } from './call-steps';
import { expect, test } from './devices';
import { devicesInUse, expectSoundAndPicture, watchMedia } from './media';

test('a call that both join at once survives a restart, a reload, a kill and a second device', async ({
  server,
  device,
}) => {
  test.slow();
  const { member, psychologist, params, start } = await arrangeCall(server);
  let hers = await openCall(await device(member, BOTH_DEVICES), params.id);
  const his = await openCall(await device(psychologist, BOTH_DEVICES), params.id);
  await Promise.all([press(hers, 'Join call'), press(his, 'Join call')]);
  await expectSoundAndPicture(hers, his);

  await test.step('media and the mute state flow while the server is down', () =>
    server.restart(async () => {
      await press(hers, 'Mute');
      await expect(his.getByText('They are muted')).toBeVisible();
      await expectSoundAndPicture(hers, his);
    }));

  await test.step('after a reload, one tap', async () => {
    await his.reload();
    await press(his, 'Join call');
    await expectSoundAndPicture(his, hers);
  });

  await test.step('after a kill, the app opens on the call', async () => {
    const context = hers.context();
    await hers.close();
    hers = await context.newPage();
    await watchMedia(hers);
    await hers.goto('/');
    await press(hers, 'Join call');
    await expectSoundAndPicture(hers, his);
  });

  server.clock.set(addMinutes(start, 45));
  const newer = await openCall(await device(member, BOTH_DEVICES), params.id);
  await press(newer, 'Join call');
  await expect(hers.getByText('The call moved')).toBeVisible();
  await expect.poll(() => devicesInUse(hers)).toEqual([]);
  await expectSoundAndPicture(newer, his);
  await expect(newer.getByText(/About five minutes left/)).toBeVisible();

  await test.step('completing the appointment does not cut the call', async () => {
    server.clock.set(addMinutes(start, 61));
    expect(await member.call(appointmentApi.get, { params })).toMatchObject({
      status: 'completed',
    });
    await compareClocks(newer);
    await expect(newer.getByText('Time is up')).toBeVisible();
    await expectSoundAndPicture(newer, his);
  });
});
