import type { User } from '@respite/core/accounts/user';
import type { Session } from '@respite/core/catalog/entities';
import { sampleSession } from '@respite/core/catalog/test/sample';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { claimAudio } from '../../services/audioOwner';
import { startPlayback } from '../../services/playback/nowPlaying';
import { store } from '../../store';
import { downloadAdded } from '../../store/player';
import { setAppState } from '../../test/phone';
import {
  disk,
  freezeClock,
  mountedPlayer,
  notificationCentre,
  openSession,
  run,
  savedState,
  setOnline,
  showPlayer,
} from '../../test/player';

const chapters = Object.entries({ Cat: 0, Cow: 60, Rest: 500 }).map(([title, startSec]) => ({
  title,
  startSec,
  easier: null,
  pictureUrl: null,
}));
const yoga = sampleSession('yoga', { chapters, hasCaptions: true });
const rain = sampleSession('rain', { category: 'sleep', mediaType: 'audio' });

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));
const queue = () => store.getState().player.queue;
const queueOnDisk = async () => (await savedState()).player.queue;

async function setSleepTimer(minutes: number) {
  await press('Sleep timer');
  await fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${minutes} minutes`) }));
}

function openDownloaded(session: Session) {
  const { id: sessionId, sizeBytes } = session;
  const localPath = `${sessionId}.mp4`;
  store.dispatch(downloadAdded({ sessionId, localPath, sizeBytes, downloadedAt: '', session }));
  disk.files.set(`/documents/downloads/${localPath}`, '');
  disk.files.set(
    `/documents/downloads/${sessionId}.json`,
    '[{"startSec":60,"endSec":65,"text":"Lift your chest."}]',
  );
  return openSession(session);
}

beforeEach(async () => {
  freezeClock(new Date(2027, 1, 1, 23, 0));
  await setOnline(false);
  await showPlayer({ id: 'ana', role: 'member', hideStreak: false } as User);
});
afterEach(() => jest.useRealTimers());

test('a download plays from its file, in the background, and completes at nine tenths', async () => {
  const player = await openDownloaded(yoga);
  expect(player.source.uri).toBe('file:///documents/downloads/yoga.mp4');
  expect(player.props).toMatchObject({ playInBackground: true, showNotificationControls: true });

  await run(player, 538);
  expect(queue()).toEqual([]);
  await run(player, 2);
  expect(await queueOnDisk()).toMatchObject([
    { sessionId: 'yoga', localDate: '2027-02-01', minutes: 9 },
  ]);

  await run(player, 60);
  expect(await screen.findByText('1 day in a row')).toBeOnTheScreen();
  expect(await queueOnDisk()).toMatchObject([{ minutes: 10 }]);
});

test('locked at 30 s with no event until next morning: one completion, dated that night', async () => {
  const player = await openDownloaded(yoga);
  await run(player, 30);
  await setAppState('background');
  await run(player, 8 * 3600, true);
  expect(queue()).toEqual([]);

  await setAppState('active');
  const completedAt = new Date(2027, 1, 1, 23, 8, 59).toISOString();
  expect(await queueOnDisk()).toMatchObject([
    { completedAt, localDate: '2027-02-01', minutes: 10 },
  ]);
});

test('a sleep timer of 15 minutes at 23:00 repeats, fades and pauses at 23:15 with no JS timer', async () => {
  const player = await openDownloaded(rain);
  await setSleepTimer(15);
  expect(screen.getByText('Stops at 23:15')).toBeOnTheScreen();

  await run(player, 14 * 60 + 45);
  expect(player).toMatchObject({ playing: true, volume: 0.25 });
  await run(player, 15);
  expect(player).toMatchObject({ playing: false, volume: 1, positionSec: 300 });
  expect(queue()).toHaveLength(1);
  await waitFor(() => expect(notificationCentre.scheduled()).toEqual([]));
});

test.each([
  ['paused after completing', 560],
  ['played to its end', 600],
])('a class left in the player, %s, counts again the next day', async (_, seconds) => {
  const player = await openDownloaded(yoga);
  await run(player, seconds - 5, true);
  await run(player, 5);
  await act(async () => player.lockScreenPause());
  await run(player, 24 * 3600, true);

  await act(async () => player.commands.resume());
  await run(player, 5);
  expect(player.positionSec).toBe(5);
  await run(player, 540, true);
  await run(player, 5);
  expect(await queueOnDisk()).toMatchObject([
    { localDate: '2027-02-01' },
    { localDate: '2027-02-02' },
  ]);
});

test('with progress events frozen too, an alarm on Android or a timer on iOS stops it', async () => {
  const player = await openDownloaded(rain);
  await setSleepTimer(15);
  await setAppState('background');
  await run(player, 15 * 60 + 5, true);

  if (Platform.OS === 'android') await act(notificationCentre.deliver);
  else await waitFor(() => expect(player.playing).toBe(false));
  expect(player).toMatchObject({ playing: false, positionSec: 305 });
  expect(queue()).toMatchObject([{ localDate: '2027-02-01', minutes: 10 }]);
});

test('a sleep timer that ran out during a pause does not stop the next play', async () => {
  const player = await openDownloaded(rain);
  await setSleepTimer(5);
  await act(async () => player.lockScreenPause());
  await run(player, 600);
  await act(async () => player.commands.resume());
  await run(player, 10);
  expect(player).toMatchObject({ playing: true, volume: 1, positionSec: 10 });
});

test('a sleep timer that runs out during a stall still stops the sound', async () => {
  const player = await openDownloaded(rain);
  await setSleepTimer(5);
  await run(player, 295);
  await act(async () => player.setStalled(true));
  await run(player, 10);
  await act(async () => player.setStalled(false));
  await run(player, 1);
  expect(player.playing).toBe(false);
});

test('skipped time earns nothing, and the rest can be played afterwards', async () => {
  const player = await openDownloaded(yoga);
  await run(player, 100);
  await act(async () => player.lockScreenSkip(300));
  await press('Forward 15 seconds');
  await run(player, 185);
  expect(await screen.findByText('You reached the end')).toBeOnTheScreen();
  expect(queue()).toEqual([]);

  await press('Play what I skipped');
  expect(player).toMatchObject({ playing: true, positionSec: 100 });
  await run(player, 255);
  expect(queue()).toMatchObject([{ minutes: 9 }]);
});

test('played time and position outlast closing the player', async () => {
  await run(await openDownloaded(yoga), 302);
  await press('Close player');
  expect(mountedPlayer()).toBeUndefined();

  const again = await openSession(yoga);
  expect(again.positionSec).toBe(302);
  await run(again, 238);
  expect(queue()).toHaveLength(1);
});

test('a pause from the lock screen, or by pulling out headphones, holds', async () => {
  const player = await openDownloaded(yoga);
  await run(player, 10);
  await act(async () => player.lockScreenPause());
  await act(async () => player.applyFlag());
  expect(player.playing).toBe(false);

  await press('Play');
  expect(player.playing).toBe(true);
  await act(async () => player.props.onAudioBecomingNoisy?.());
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a phone call pauses a class that is playing, which goes on afterwards', async () => {
  const player = await openDownloaded(yoga);
  const setFocus = (hasAudioFocus: boolean) =>
    act(async () => player.props.onAudioFocusChanged?.({ hasAudioFocus }));
  await setFocus(false);
  await run(player, 600);
  await setFocus(true);
  expect(player).toMatchObject({ playing: true, positionSec: 0 });

  await press('Pause');
  await setFocus(false);
  await setFocus(true);
  expect(player.playing).toBe(false);
});

test('a class shows its pose, the time left in it, the next one and its captions', async () => {
  const player = await openDownloaded(yoga);
  await run(player, 20);
  expect(screen.getByRole('heading', { name: 'Cat' })).toBeOnTheScreen();
  expect(screen.getByText('0:40')).toBeOnTheScreen();

  await press('Next pose');
  expect(player).toMatchObject({ playing: true, positionSec: 60 });
  expect(screen.getByText('Pose 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Rest')).toBeOnTheScreen();
  expect(await screen.findByText('Lift your chest.')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('switch', { name: 'Captions' }));
  expect(screen.queryByText('Lift your chest.')).toBeNull();

  await press('Previous pose');
  expect(player.positionSec).toBe(0);
});

test('offline, a session that was not downloaded says so', async () => {
  await act(async () => void startPlayback(yoga));
  expect(await screen.findByText('Offline — downloaded sessions only.')).toBeOnTheScreen();
});

test('a call unmounts the player, keeps its place, and is not interrupted by another class', async () => {
  await run(await openDownloaded(yoga), 12);
  const hangUp = await act(async () => claimAudio('call', () => {}));

  expect(mountedPlayer()).toBeUndefined();
  expect(startPlayback(yoga)).toBe(false);
  hangUp!();
  expect((await openSession(yoga)).positionSec).toBe(12);
});
