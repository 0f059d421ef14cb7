import { ApiError, UnreachableError } from '@respite/core/api/error';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { largeCatalog } from '@respite/core/catalog/test/large-catalog';
import { sampleCatalog, sampleSession } from '@respite/core/catalog/test/sample';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Browser } from '../../screens/Explore/Browser';
import { api } from '../../services/api';
import { addMark } from '../../services/marks';
import { readSavedCatalog, saveCatalog } from '../../services/savedCatalog';
import { store } from '../../store';
import { storage } from '../../store/storage';
import { renderPart } from '../../test/phone';
import { setOnline } from '../../test/player';
import { sampleMember } from '../../test/sampleMember';
import { AfterClass } from './AfterClass';
import { CatalogView } from './CatalogView';
import { MarkEffects } from './MarkEffects';

const workout = { category: 'fitness', topic: 'Workouts' } as const;
const steady = sampleSession('Steady', { level: 'intermediate' });
const catalog = sampleCatalog([
  sampleSession('Gentle'),
  steady,
  sampleSession('Strong', { level: 'advanced' }),
  sampleSession('Squats', { ...workout, objective: 'Build strength' }),
  sampleSession('Jacks', { ...workout, objective: 'Raise energy', durationSec: 240 }),
  sampleSession('Planks', { ...workout, objective: 'Build strength' }),
]);
const explore = <CatalogView>{(library) => <Browser library={library} />}</CatalogView>;
const titlesShown = () =>
  screen
    .getAllByText(/^(Build strength|Raise energy|Gentle|Steady|Strong|Squats|Jacks|Planks)$/)
    .map((text) => text.props.children);

// Every test starts as a phone without a connection that has saved the catalog before.
const call = jest.spyOn(api, 'call');
beforeEach(async () => {
  call.mockReset().mockRejectedValue(new UnreachableError());
  await setOnline(false);
  await saveCatalog({ version: 'saved', catalog });
});

test('5,000 sessions are saved in parts that Android can read back', async () => {
  const large = largeCatalog(5000);
  large.sessions[0]!.description = '🧘'.repeat(600_000);
  await saveCatalog({ version: 'large', catalog: large });
  const parts = Object.values(await storage.getMany(await storage.getAllKeys()));
  // Encoding fails on half an emoji, and its length bounds the bytes of a part.
  const sizes = parts.map((part) => decodeURI(encodeURI(part ?? '')).length * 3);
  expect(Math.max(...sizes)).toBeLessThan(2 * 1024 * 1024);
  expect(
    JSON.stringify(await readSavedCatalog()) ===
      JSON.stringify({ version: 'large', catalog: large }),
  ).toBe(true);
});

test('offline, Explore groups workouts by objective, filters them, and forgives a typo', async () => {
  await renderPart(explore, sampleMember());
  await userEvent.press(await screen.findByRole('radio', { name: 'Fitness' }));
  expect(titlesShown()).toEqual(['Build strength', 'Squats', 'Planks', 'Raise energy', 'Jacks']);
  expect(call).toHaveBeenCalledWith(catalogApi.whole, { query: { known: 'saved' } });

  await userEvent.type(screen.getByLabelText('Search the library'), 'sqauts');
  await waitFor(() => expect(titlesShown()).toEqual(['Squats']));

  await userEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Up to 5 min' }));
  await userEvent.press(screen.getByRole('button', { name: 'Show 1 result' }));
  expect(titlesShown()).toEqual(['Raise energy', 'Jacks']);
});

test('how a class felt moves the next suggestion at once, offline too', async () => {
  const onPlay = jest.fn();
  await renderPart(<AfterClass session={steady} onPlay={onPlay} />, sampleMember());
  await screen.findByRole('button', { name: /^Up next, Strong/ });
  await userEvent.press(screen.getByRole('radio', { name: 'Too hard' }));
  await userEvent.press(screen.getByRole('button', { name: /^Something gentler, Gentle/ }));
  expect(onPlay).toHaveBeenCalledWith(expect.objectContaining({ id: 'Gentle' }));
});

test('marks made offline are sent in order, and a refused one holds up no other', async () => {
  await renderPart(<MarkEffects />, sampleMember());
  await act(async () => {
    addMark({ sessionId: 'withdrawn', favourite: true });
    addMark({ sessionId: 'Gentle', favourite: true });
  });
  expect(store.getState().catalog.unsent).toHaveLength(2);

  call.mockReset().mockResolvedValue(undefined);
  call.mockRejectedValueOnce(new ApiError(404, 'not_found', 'That session could not be found.'));
  await setOnline(true);
  await waitFor(() => expect(store.getState().catalog.unsent).toEqual([]));
  expect(call.mock.calls).toEqual(
    ['withdrawn', 'Gentle'].map((id) => [
      catalogApi.setFavourite,
      { params: { id }, body: { favourite: true } },
    ]),
  );
});
