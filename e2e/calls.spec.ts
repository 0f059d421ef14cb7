import { addMinutes } from 'date-fns';
import { arrangeCall } from '../backend/src/calls/test/appointment';
import { BOTH_DEVICES, compareClocks, openCall, press } from './call-steps';
import { expect, test } from './devices';
import { devicesInUse, expectRising, expectSoundAndPicture, watchMedia } from './media';

test('acceptance check 9: Join is disabled 20 minutes before, and at 10 minutes the call connects', async ({
  server,
  device,
}) => {
  const { member, psychologist, params, start } = await arrangeCall(server, { startsInMin: 20 });
  const hers = await device(member, BOTH_DEVICES);
  await watchMedia(hers);
  await hers.goto(`/appointments/${params.id}`);
  const join = hers.getByRole('button', { name: 'Join', exact: true });
  await expect(join).toBeDisabled();

  server.clock.set(addMinutes(start, -10));
  await compareClocks(hers);
  await join.click();
  await expect(hers.getByText('Your microphone is working')).toBeVisible();
  await press(hers, 'Join call');
  await expect(hers.getByText(/^Waiting for/)).toBeVisible();

  const his = await device(psychologist, BOTH_DEVICES);
  await watchMedia(his);
  await his.goto('/agenda');
  await expect(his.getByText(/is waiting/i).first()).toBeVisible();
  await his.getByRole('button', { name: /^Join/ }).click();
  await press(his, 'Join call');
  await expectSoundAndPicture(hers, his);

  await test.step('each side sees the other mute and switch the camera', async () => {
    await press(hers, 'Mute');
    await expect(his.getByText('They are muted')).toBeVisible();
    await press(his, 'Turn camera off');
    await expect(hers.getByText('Their camera is off')).toBeVisible();
    expect(await devicesInUse(his)).toEqual(['audio']);
    await press(his, 'Turn camera on');
    await expectSoundAndPicture(hers);
  });

  await test.step('a second tab leaves the call alone', async () => {
    const second = await his.context().newPage();
    await second.goto('/');
    await expect(second.getByRole('button', { name: /^Join/ })).toBeVisible();
    await expect(second).toHaveURL('/agenda');
    await second.close();
  });

  await test.step('hanging up asks first, then releases the camera and microphone', async () => {
    await press(hers, 'Hang up');
    await press(hers, 'Leave');
    await expect(hers.getByRole('button', { name: 'Book again' })).toBeVisible();
    await expect.poll(() => devicesInUse(hers)).toEqual([]);
    await expect(his.getByText(/has left$/)).toBeVisible();
  });
});

test('a member whose camera is denied is heard, and still hears and sees the psychologist', async ({
  server,
  device,
}) => {
  const { member, psychologist, params } = await arrangeCall(server);
  const his = await openCall(await device(psychologist, BOTH_DEVICES), params.id);
  await press(his, 'Join call');
  await expect(his.getByText(/^Waiting for/)).toBeVisible();

  const hers = await openCall(await device(member, { permissions: ['microphone'] }), params.id);
  await expect(hers.getByText(/isn't allowed to use your camera/)).toBeVisible();
  await press(hers, 'Join with audio only');
  await expectSoundAndPicture(hers);
  await expectRising(his, 'audioBytes');
  await expect(his.getByText('Their camera is off')).toBeVisible();
});
