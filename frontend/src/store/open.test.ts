import type { MigrationManifest } from 'redux-persist';
import { sampleMember } from '../test/sampleMember';
import { signedIn, userDataWiped } from './account';
import { dequeued, drafted, queued } from './chat';
import { migrations } from './migrations';
import { openStore, STATE_KEY } from './open';
import { reducer, type RootState } from './reducer';
import released from './saved-v0.json';
import { storage } from './storage';

/** One start of the app, or one more tab. */
async function start(conversions: MigrationManifest = migrations) {
  const opened = openStore(conversions);
  await opened.syncState();
  const say = (body: string) => {
    opened.store.dispatch(queued({ kind: 'text', body, conversationId: 'c', clientId: body }));
    return opened.persistor.flush();
  };
  const unsent = () => opened.store.getState().chat.outbox.map(({ clientId }) => clientId);
  return { ...opened, say, unsent };
}

beforeEach(() => storage.removeItem(STATE_KEY));
afterEach(() => jest.restoreAllMocks());

describe('an upgrade', () => {
  const { _persist, ...state } = released;
  beforeEach(() => storage.setItem(STATE_KEY, JSON.stringify(released)));

  // Never edit the file. When a migration changes a field, expect its new form here.
  test('opens the first release’s saved state whole', async () => {
    const opened = (await start()).store.getState();
    expect(opened).toMatchObject(state);

    // A field that was renamed with no conversion would lie here unread.
    for (const [slice, initial] of Object.entries(reducer(undefined, userDataWiped()))) {
      expect(Object.keys(opened[slice as keyof RootState])).toEqual(Object.keys(initial));
    }
  });

  test('gives a field that is new its initial value', async () => {
    const { captionsOn, ...player } = released.player;
    await storage.setItem(STATE_KEY, JSON.stringify({ ...released, player }));
    expect((await start()).store.getState().player).toEqual({ ...player, captionsOn: true });
  });

  test('runs a conversion once, and keeps the rest', async () => {
    const convert = jest.fn((old) => ({ ...old, catalog: { ...old.catalog, traits: [] } }));
    await start({ ...migrations, 1000: convert });
    const { store } = await start({ ...migrations, 1000: convert });

    expect(convert).toHaveBeenCalledTimes(1);
    expect(store.getState()).toMatchObject({ ...state, catalog: { ...state.catalog, traits: [] } });
  });

  test('loses nothing when the first read fails', async () => {
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('The database is locked.'));
    expect((await start()).store.getState()).toMatchObject(state);
  });
});

test('a sign-in is on disk before it is in the store', async () => {
  const { store, syncState } = await start();
  const written = jest.spyOn(storage, 'setItem');
  const onDiskWhenShown = new Promise((shown) =>
    store.subscribe(() => shown(written.mock.lastCall?.[1])),
  );
  await syncState(signedIn(sampleMember()));
  expect(await onDiskWhenShown).toContain('"standing":"signedIn"');
});

test('what a failed write held goes with the next one', async () => {
  const tab = await start();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));
  await tab.say('one');
  await tab.say('two');
  expect((await start()).unsent()).toEqual(['one', 'two']);
});

describe('two tabs', () => {
  async function startTwo() {
    const first = await start();
    await first.syncState(signedIn(sampleMember()));
    return [first, await start()] as const;
  }

  test('keep what each queues, and neither brings back what the other sent', async () => {
    const [left, right] = await startTwo();
    await Promise.all([left.say('one'), right.say('two')]);
    left.store.dispatch(dequeued('one'));
    await left.persistor.flush();
    await right.say('three');

    expect(right.unsent()).toEqual(['two', 'three']);
    expect((await start()).unsent()).toEqual(['two', 'three']);
  });

  test('stop writing once they agree', async () => {
    const [left, right] = await startTwo();
    left.store.dispatch(drafted({ conversationId: 'c', text: '' }));
    await left.say('one');
    const written = jest.spyOn(storage, 'setItem');
    for (const tab of [right, left, right]) await tab.syncState();
    expect(written).not.toHaveBeenCalled();
  });

  test('leave nothing behind when one signs out while the other writes', async () => {
    const [left, right] = await startTwo();
    await left.syncState(userDataWiped());
    await right.say('private');

    expect(right.store.getState().account.user).toBeNull();
    expect((await start()).unsent()).toEqual([]);
  });
});
