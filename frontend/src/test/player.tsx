import type { User } from '@respite/core/accounts/user';
import type { Session } from '@respite/core/catalog/entities';
import { act, waitFor } from '@testing-library/react-native';
import { expanded } from '../components/player/expanded';
import { PlayerHost } from '../components/player/PlayerHost';
import { startPlayback } from '../services/playback/nowPlaying';
import type { RootState } from '../store';
import { STATE_KEY } from '../store/open';
import { storage } from '../store/storage';
import { renderPart } from './phone';

export const { disk } =
  require('react-native-fs') as typeof import('../../__mocks__/react-native-fs');
export const { notificationCentre } =
  require('@notifee/react-native') as typeof import('../../__mocks__/@notifee/react-native');
const { FakePlayer } =
  require('react-native-video') as typeof import('../../__mocks__/react-native-video');
const { setNetwork } =
  require('@react-native-community/netinfo') as typeof import('../../__mocks__/@react-native-community/netinfo');

type Player = InstanceType<typeof FakePlayer>;
export const mountedPlayer = (): Player | undefined => FakePlayer.mounted;

export const setOnline = (online: boolean): Promise<void> =>
  act(async () => setNetwork({ isConnected: online, isInternetReachable: online }));

/** Only the date is faked: it moves when the player runs, and no timer fires for that. */
export function freezeClock(now: Date): void {
  jest.useFakeTimers({
    now,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

export async function showPlayer(user?: User): Promise<void> {
  expanded.set(true);
  await renderPart(<PlayerHost />, user);
}

export async function openSession(session: Session): Promise<Player> {
  await act(async () => void startPlayback(session));
  await waitFor(() => expect(mountedPlayer()?.playing).toBe(true));
  return mountedPlayer()!;
}

/** Plays a recording for `seconds`, reporting every five unless `silent`. */
export function run(
  player: Player,
  seconds: number,
  silent = false,
  lengthSec = 600,
): Promise<void> {
  return act(async () => {
    for (let left = seconds; left > 0; left -= 5) {
      jest.setSystemTime(Date.now() + Math.min(left, 5) * 1000);
      player.run(Math.min(left, 5), lengthSec, silent);
      await Promise.resolve();
    }
  });
}

export async function savedState(): Promise<RootState> {
  return JSON.parse((await storage.getItem(STATE_KEY))!);
}
