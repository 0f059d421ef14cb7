import type { User } from '@respite/core/accounts/user';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { sampleCatalog, sampleSession } from '@respite/core/catalog/test/sample';
import { practiceApi, type Playthrough } from '@respite/core/practice/api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { store } from '../../store';
import { playthroughSaved } from '../../store/player';
import { disk, freezeClock, openSession, run, setOnline, showPlayer } from '../../test/player';
import { api } from '../api';
import { startDownloads } from '../downloads/transfers';
import { wipeUserData } from '../userData';

const session = sampleSession('yoga', {
  hasCaptions: true,
  coverUrl: 'https://respite.test/cover',
});
const at = (time: string) => `2027-02-01T${time}:00.000Z`;
const downloads = () => store.getState().player.downloads;
let onServer: Playthrough | null;

beforeEach(async () => {
  freezeClock(new Date(at('11:00')));
  onServer = null;
  disk.outcome = 'whole';
  let links = 0;
  jest.spyOn(api, 'call').mockImplementation((async (target: unknown) => {
    if (target === catalogApi.media) return { url: `https://respite.test/link-${++links}` };
    if (target === catalogApi.whole) return { version: '1', catalog: sampleCatalog([session]) };
    if (target === catalogApi.marks) return { favouriteIds: [], feedback: [] };
    return target === practiceApi.position ? { playthrough: onServer } : { runs: [], items: [] };
  }) as never);
  await setOnline(true);
  await showPlayer({ id: 'ana', role: 'member' } as User);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['the phone’s 400 s from 10:20 beat the server’s 120 s from 10:00', 120, '10:00', 400],
  ['a later rewind to 60 s on another device beats both', 60, '10:40', 60],
])('%s', async (_, positionSec, time, expected) => {
  onServer = { positionSec, played: [], updatedAt: at(time) };
  store.dispatch(
    playthroughSaved({ sessionId: 'yoga', positionSec: 400, played: [], updatedAt: at('10:20') }),
  );

  expect((await openSession(session)).positionSec).toBe(expected);
});

test('an expired link is replaced, and the class goes on where it was and completes', async () => {
  const player = await openSession(session);
  await run(player, 200, true);
  await act(async () => player.fail());

  await waitFor(() => expect(player.source.uri).toBe('https://respite.test/link-2'));
  expect(player).toMatchObject({ playing: true, positionSec: 200 });
  await run(player, 400);
  expect(await screen.findByText('Nicely done')).toBeOnTheScreen();
});

test('a dropped connection says so, and resumes by itself when it returns', async () => {
  const player = await openSession(session);
  await run(player, 90);
  await setOnline(false);
  await act(async () => player.fail());
  expect(await screen.findByText('Offline — downloaded sessions only.')).toBeOnTheScreen();

  await setOnline(true);
  await waitFor(() => expect(player).toMatchObject({ playing: true, positionSec: 90 }));
});

test('a recording that keeps failing is given up after two fresh links', async () => {
  const player = await openSession(session);
  for (const link of [2, 3]) {
    await act(async () => player.fail());
    await waitFor(() => expect(player.source.uri).toBe(`https://respite.test/link-${link}`));
  }
  await act(async () => player.fail());
  expect(await screen.findByText("This session won't play")).toBeOnTheScreen();
});

test('a dropped download never counts; a retry stores it with captions and cover, until sign-out', async () => {
  disk.outcome = 'dropped';
  await act(async () => startDownloads([session]));
  expect(await screen.findByText(/^The download didn't finish/)).toBeOnTheScreen();
  expect([downloads(), disk.files.size]).toEqual([{}, 0]);

  disk.outcome = 'whole';
  await act(async () => startDownloads([session]));
  await waitFor(() =>
    expect(downloads().yoga).toMatchObject({ localPath: 'yoga.mp4', sizeBytes: 1000 }),
  );
  expect([...disk.files.keys()]).toEqual(
    ['mp4', 'json', 'picture-0'].map((end) => `/documents/downloads/yoga.${end}`),
  );

  await act(wipeUserData);
  expect([downloads(), disk.files.size]).toEqual([{}, 0]);
});
