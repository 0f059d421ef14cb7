import { catalogApi } from '@respite/core/catalog/catalog-api';
import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { navigationRef } from '../../navigation/navigate';
import { api } from '../../services/api';
import { launchApp } from '../../test/phone';
import { freezeClock, mountedPlayer, run } from '../../test/player';
import { newMember, newSession, signInAs } from '../../test/server';
import { press } from '../../test/user';

afterEach(() => jest.useRealTimers());

test('from a theme through a class held sideways, to a tick and a gentler suggestion', async () => {
  const member = await newMember();
  // Every test shares the catalog.
  const topic = `Hips ${member.user.id.slice(0, 8)}`;
  const chapters = Object.entries({ Lunge: 0, Rest: 500 }).map(([title, startSec]) => ({
    ...{ title, startSec },
    ...{ easier: 'Use a chair.', pictureKey: null },
  }));
  await newSession({ topic, title: 'Gently' });
  const { id } = await newSession({ topic, title: 'Deeper', level: 'intermediate', chapters });
  // Early enough that the class ends before the server's present.
  freezeClock(new Date(Date.now() - 700_000));
  await signInAs(member);
  await launchApp('respite://yoga');

  await press(new RegExp(`^${topic}, .*0 of 2 done`));
  await press('Deeper, 10 min · Intermediate');
  await press('Play');
  await waitFor(() => expect(mountedPlayer()?.playing).toBe(true));
  const stack = () => navigationRef.getCurrentOptions();
  await waitFor(() => expect(stack()).toMatchObject({ orientation: 'default' }));
  expect(useKeepAwake).toHaveBeenCalled();

  await userEvent.press(screen.getByRole('switch', { name: /landscape|full screen/i }));
  const window = { ...Dimensions.get('window'), width: 844, height: 390 };
  await act(async () => Dimensions.set({ window, screen: window }));
  expect(stack()).toMatchObject({ orientation: 'landscape', statusBarHidden: true });
  await run(mountedPlayer()!, 505);
  expect(screen.getByRole('heading', { name: 'Rest' })).toBeOnTheScreen();
  expect(screen.getByText('1:35')).toBeOnTheScreen();
  await run(mountedPlayer()!, 95);

  await userEvent.press((await screen.findAllByRole('radio', { name: 'Too hard' })).at(-1)!);
  await press('Done');
  await waitFor(() => expect(stack()).not.toMatchObject({ orientation: 'landscape' }));
  await press('Back');
  expect(await screen.findByRole('button', { name: /^Deeper, .*Completed/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Something gentler, Gently/ })).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await api.call(catalogApi.marks)).feedback).toMatchObject([
      { sessionId: id, feel: 'hard' },
    ]),
  );
});
