import { catalogApi } from '@respite/core/catalog/catalog-api';
import { practiceApi } from '@respite/core/practice/api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { navigationRef } from '../../navigation/navigate';
import { updateUser } from '../../services/account';
import { api } from '../../services/api';
import { store } from '../../store';
import { launchApp } from '../../test/phone';
import { freezeClock, mountedPlayer, notificationCentre, run } from '../../test/player';
import { newMember, newSession, signInAs } from '../../test/server';
import { press, sees } from '../../test/user';

const nextReminder = () => notificationCentre.scheduled()[0];

afterEach(() => jest.useRealTimers());

test('the reminder opens today’s class, and finishing it starts a streak and skips today', async () => {
  freezeClock(new Date(2024, 1, 5, 7));
  await newSession();
  await signInAs(await newMember());
  await updateUser({ reminderTime: '08:00' });
  await launchApp();
  await waitFor(() => expect(nextReminder()?.timestamp).toBe(+new Date(2024, 1, 5, 8)));

  await act(() => notificationCentre.tap(nextReminder()!.notification, 'background'));
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Session'));
  const { sessionId } = store.getState().catalog.today!;
  expect(navigationRef.getCurrentRoute()?.params).toEqual({ sessionId });

  await press('Play');
  await screen.findByRole('button', { name: 'Pause' });
  const { durationSec } = await api.call(catalogApi.session, { params: { id: sessionId } });
  await run(mountedPlayer()!, durationSec, false, durationSec);
  await sees('Nicely done');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Nicely done');
  await waitFor(() => expect(nextReminder()?.timestamp).toBe(+new Date(2024, 1, 6, 8)));

  await press('Done');
  await press(/Profile/, /button|tab/);
  await screen.findByRole('button', { name: 'Today, Monday 5 February, practised' });
  await waitFor(() => expect(store.getState().player.queue).toEqual([]));
  const params = { date: '2024-02-05' };
  expect((await api.call(practiceApi.completionsOn, { params })).items).toMatchObject([
    { sessionId },
  ]);
});
