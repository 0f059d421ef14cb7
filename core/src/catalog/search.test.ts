import { expect, test } from 'vitest';
import { createSearch } from './search';
import { sampleLibrary, sampleSession } from './test/sample';

const spoken = { category: 'meditation', level: null } as const;
const library = sampleLibrary([
  sampleSession('desk', { title: 'Desk relief', topic: 'Neck and shoulders', areas: ['neck'] }),
  sampleSession('back', {
    title: 'A little more room',
    chapters: [{ startSec: 0, title: 'Child’s pose', easier: null, pictureUrl: null }],
  }),
  sampleSession('core', { title: 'Steady centre', topic: 'Core' }),
  sampleSession('scan', { ...spoken, title: 'Body scan', topic: 'Deep sleep' }),
  sampleSession('thanks', { ...spoken, title: 'Café thanks before sleep', topic: 'Gratitude' }),
]);
const search = await createSearch(library, async () => {});

test.each([
  ['DESK', ['desk']],
  ['sho', ['desk']],
  ['sholders', ['desk']],
  ['nekc', ['desk']],
  ['medtation', ['scan', 'thanks']],
  ['gratitdue', ['thanks']],
  ['cafe', ['thanks']],
  ["child's pose", ['back']],
  ['core', ['core']],
  ['sleep', ['thanks', 'scan']],
  ['yoag for my back', ['back']],
  ['sleep neck', []],
  ['xylophone', []],
  ['(*', []],
])('%j finds %j', async (query, ids) => {
  expect((await search(query)).map(({ id }) => id)).toEqual(ids);
});
