import type { Session } from '@respite/core/catalog/entities';
import { practiceApi } from '@respite/core/practice/api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { store } from '../../store';
import { playthroughSaved } from '../../store/player';
import { faultyNetwork } from '../../test/network';
import { disk, freezeClock, openSession, run, setOnline, showPlayer } from '../../test/player';
import { newMember, newSession, signInAs } from '../../test/server';
import { press, sees } from '../../test/user';
import { api } from '../api';
import { startDownloads } from '../downloads/transfers';
import { sendPractice } from '../practiceQueue';
import { wipeUserData } from '../userData';

const network = faultyNetwork();
const captions = [{ startSec: 0, endSec: 5, text: 'Breathe out.' }];
let session: Session;

const at = (time: string) => `2024-02-05T${time}:00.000Z`;
const downloads = () => store.getState().player.downloads;
const linksGiven = () => network.statuses('/media').length;
const sizeAt = async (url: unknown) => (await (await fetch(String(url))).arrayBuffer()).byteLength;

beforeAll(async () => void (session = await newSession({ captions })));
beforeEach(async () => {
  freezeClock(new Date(at('11:00')));
  Object.assign(disk, { outcome: 'whole', sizeBytes: session.sizeBytes });
  await setOnline(true);
  await signInAs(await newMember());
  await showPlayer();
});
afterEach(() => jest.useRealTimers());

test('a streamed class completes, and playing on raises its minutes on the server', async () => {
  const player = await openSession(session);
  expect(await sizeAt(player.source.uri)).toBe(session.sizeBytes);
  await sees('Breathe out.');
  await run(player, 540);
  await act(sendPractice);
  expect(await api.call(practiceApi.progress)).toMatchObject({ totalMinutes: 9, bestStreak: 1 });

  await run(player, 60);
  await sees('1 day in a row');
  await act(sendPractice);
  expect(await api.call(practiceApi.progress)).toMatchObject({ totalMinutes: 10 });
});

test('up to Android 12, the lock screen gets no cover that would have to be fetched', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
  const coverUrl = 'https://respite.test/cover.webp';
  const { source } = await openSession({ ...session, coverUrl });
  version.mockRestore();
  expect(source.metadata?.imageUri).toBe(Platform.OS === 'ios' ? coverUrl : undefined);
});

test.each([
  ['the phone’s 400 s from 10:20 beat the server’s 120 s from 10:00', 120, '10:00', 400],
  ['a later rewind to 60 s on another device beats both', 60, '10:40', 60],
])('%s', async (_, positionSec, time, expected) => {
  const params = { id: session.id };
  const body = { positionSec, played: [], updatedAt: at(time) };
  await api.call(practiceApi.savePosition, { params, body });
  store.dispatch(
    playthroughSaved({ ...body, sessionId: session.id, positionSec: 400, updatedAt: at('10:20') }),
  );
  expect((await openSession(session)).positionSec).toBe(expected);

  await act(sendPractice);
  const { playthrough } = await api.call(practiceApi.position, { params });
  expect(playthrough?.positionSec).toBe(expected);
});

test('a class begun on another device completes on this one', async () => {
  await api.call(practiceApi.savePosition, {
    params: { id: session.id },
    body: { positionSec: 500, played: [{ from: 0, to: 500 }], updatedAt: at('10:00') },
  });
  await run(await openSession(session), 100);
  await sees('Nicely done');
});

test('a paused player goes on from where another device has since got to', async () => {
  const player = await openSession(session);
  await run(player, 120);
  await press('Pause');
  await act(sendPractice);
  await api.call(practiceApi.savePosition, {
    params: { id: session.id },
    body: { positionSec: 420, played: [{ from: 0, to: 420 }], updatedAt: at('11:10') },
  });
  await run(player, 900);

  await press('Play');
  await waitFor(() => expect(player).toMatchObject({ playing: true, positionSec: 420 }));
  await run(player, 180);
  await sees('Nicely done');
});

test('a link that stops working is replaced, and the class goes on where it was', async () => {
  const player = await openSession(session);
  await run(player, 200, true);
  await act(async () => player.fail());

  await waitFor(() => expect(player).toMatchObject({ playing: true, positionSec: 200 }));
  expect([linksGiven(), await sizeAt(player.source.uri)]).toEqual([2, session.sizeBytes]);
  await run(player, 400);
  await sees('Nicely done');
});

test('a dropped connection says so, and resumes by itself when it returns', async () => {
  const player = await openSession(session);
  await run(player, 90);
  await setOnline(false);
  await act(async () => player.fail());
  await sees('Offline — downloaded sessions only.');

  await setOnline(true);
  await waitFor(() => expect(player).toMatchObject({ playing: true, positionSec: 90 }));
});

test('a server that does not answer is named, and trying again goes on', async () => {
  const player = await openSession(session);
  await run(player, 90);
  network.condition = 'down';
  await act(async () => player.fail());
  await sees("We can't reach the server");

  network.condition = 'up';
  await press('Try again');
  await waitFor(() => expect(player).toMatchObject({ playing: true, positionSec: 90 }));
});

test('a recording that keeps failing is given up after two fresh links', async () => {
  const player = await openSession(session);
  for (let faults = 0; faults < 2; faults++) {
    await act(async () => player.fail());
    await waitFor(() => expect(player.playing).toBe(true));
  }
  await act(async () => player.fail());
  await sees("This session won't play");
  expect(linksGiven()).toBe(3);
});

test.each([
  ['is dropped', () => (disk.outcome = 'dropped')],
  ['is refused', () => (disk.outcome = 'refused')],
  ['gets no link', () => (network.condition = 'down')],
])('a download that %s never counts; a retry stores it, until sign-out', async (_, spoil) => {
  spoil();
  await act(async () => startDownloads([session]));
  await sees(/^The download didn't finish/);
  expect([downloads(), disk.files.size]).toEqual([{}, 0]);

  [disk.outcome, network.condition] = ['whole', 'up'];
  await act(async () => startDownloads([session]));
  await waitFor(() => expect(downloads()[session.id]?.sizeBytes).toBe(session.sizeBytes));
  const stored = (end: string) => disk.files.get(`/documents/downloads/${session.id}.${end}`);
  expect(await sizeAt(stored('mp4'))).toBe(session.sizeBytes);
  expect(JSON.parse(stored('json')!)).toEqual(captions);

  await screen.unmount();
  await wipeUserData();
  expect([downloads(), disk.files.size]).toEqual([{}, 0]);
});
