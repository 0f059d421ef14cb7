import { store } from '../store';
import { signedIn } from '../store/account';
import { persistOptions } from './queryClient';

test('saved answers are restored only for the person who fetched them', async () => {
  const { persister } = persistOptions;
  const client = { timestamp: 1, buster: '', clientState: { mutations: [], queries: [] } };
  store.dispatch(signedIn({ id: 'first' }));
  await persister.persistClient(client);
  expect(await persister.restoreClient()).toEqual(client);
  store.dispatch(signedIn({ id: 'second' }));
  expect(await persister.restoreClient()).toBeUndefined();
});
