import { catalogApi } from '@respite/core/catalog/catalog-api';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Browser } from '../../screens/Explore/Browser';
import { api } from '../../services/api';
import { addMark } from '../../services/marks';
import { queryClient } from '../../services/queryClient';
import { readSavedCatalog } from '../../services/savedCatalog';
import { store } from '../../store';
import { faultyNetwork } from '../../test/network';
import { renderPart } from '../../test/phone';
import { setOnline } from '../../test/player';
import { newMember, newSession, signInAs } from '../../test/server';
import { CatalogView } from './CatalogView';
import { MarkEffects } from './MarkEffects';

const network = faultyNetwork();

async function connect(online: boolean): Promise<void> {
  network.condition = online ? 'up' : 'down';
  await setOnline(online);
}

beforeEach(async () => {
  await connect(true);
  await signInAs(await newMember());
});

test('offline, Explore groups saved workouts by objective, filters them, and forgives a typo', async () => {
  const { expertId } = await newSession();
  const topic = `Drills ${expertId.slice(0, 8)}`;
  for (const [title, objective, level] of [
    ['Squats', 'Build strength', 'beginner'],
    ['Jacks', 'Raise energy', 'advanced'],
    ['Planks', 'Build strength', 'beginner'],
  ] as const) {
    await newSession({ category: 'fitness', topic, title, objective, level });
  }
  const explore = <CatalogView>{(library) => <Browser library={library} />}</CatalogView>;
  await renderPart(explore);
  await waitFor(async () => expect(await readSavedCatalog()).toBeDefined());
  await screen.unmount();
  queryClient.clear();
  await connect(false);

  await renderPart(explore);
  const shown = () =>
    screen
      .getAllByText(/^(Build strength|Raise energy|Squats|Jacks|Planks)$/)
      .map((text) => text.props.children);
  async function filterBy(name: string): Promise<void> {
    await userEvent.press(screen.getByRole('button', { name: /^Filters/ }));
    await userEvent.press(screen.getByRole('checkbox', { name }));
    await userEvent.press(screen.getByRole('button', { name: /^Show \d/ }));
  }
  await userEvent.press(await screen.findByRole('radio', { name: 'Fitness' }));
  await filterBy(topic);
  expect(shown()).toEqual(['Build strength', 'Squats', 'Planks', 'Raise energy', 'Jacks']);

  await userEvent.paste(screen.getByLabelText('Search the library'), 'sqauts');
  await waitFor(() => expect(shown()).toEqual(['Squats']));

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  await filterBy('Advanced');
  expect(shown()).toEqual(['Raise energy', 'Jacks']);
});

test('marks made offline arrive in order, and a refused one holds up no other', async () => {
  const [first, second] = [await newSession(), await newSession()];
  await renderPart(<MarkEffects />);
  await connect(false);
  await act(async () => {
    // No session has an expert's id.
    for (const sessionId of [first.expertId, first.id, second.id]) {
      addMark({ sessionId, favourite: true });
    }
    addMark({ sessionId: first.id, favourite: false });
  });
  expect(store.getState().catalog.unsent).toHaveLength(4);

  await connect(true);
  await waitFor(() => expect(store.getState().catalog.unsent).toEqual([]));
  expect(network.statuses('/favourite')[0]).toBe(404);
  expect((await api.call(catalogApi.marks)).favouriteIds).toEqual([second.id]);
});
