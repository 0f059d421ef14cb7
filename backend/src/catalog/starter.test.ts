import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sessionDraft } from '@respite/core/catalog/drafts';
import type { StarterLibrary } from '@respite/core/catalog/starter-library';
import { sampleSession } from '@respite/core/catalog/test/sample';
import { expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { removeSession, saveSession, saveTheme, setStarterPublished } from './editing';
import { publishedCatalog } from './published';
import { readCatalog } from './reading';
import { loadStarterLibrary } from './starter';
import { TINY_PNG, tinyMp4 } from './test/media';

const server = await serverForSuite();
const { services } = server;

const folder = join(services.settings.DATA_DIR, 'release');
await mkdir(join(folder, 'all'), { recursive: true });
await writeFile(join(folder, 'all/class.mp4'), await tinyMp4({ durationSec: 12 }));
await writeFile(join(folder, 'all/pose.png'), TINY_PNG);
await writeFile(join(folder, 'all/words.vtt'), 'WEBVTT\n\n00:01.000 --> 00:02.000\nBreathe.');

async function release(keys: string[]): Promise<void> {
  const cover = 'all/pose.png';
  const library: StarterLibrary = {
    expert: { displayName: 'Respite', bio: '' },
    themes: [{ key: 'back', topic: 'Back tension', purpose: 'To ease it', cover }],
    programs: [{ ...sampleSession('Path'), key: 'path', cover, sessionKeys: keys }],
    sessions: keys.map((key) => ({
      ...sampleSession(key),
      ...{ key, cover, media: 'all/class.mp4', captions: 'all/words.vtt' },
      chapters: [{ startSec: 0, title: 'Rest', easier: null, picture: cover }],
    })),
  };
  await writeFile(join(folder, 'catalog.json'), JSON.stringify(library));
}

test('the starter library loads once, and a later release adds to it without undoing edits', async () => {
  await release(['one', 'two', 'three']);
  await Promise.all([1, 2, 3].map(() => loadStarterLibrary(services, folder, false)));
  const { sessions, themes, programs, experts } = await readCatalog(services);
  expect([sessions, themes, programs, experts].map(({ length }) => length)).toEqual([3, 1, 1, 1]);
  expect(sessions[0]).toMatchObject({
    title: 'one',
    durationSec: 12,
    hasCaptions: true,
    starter: true,
  });
  expect((await publishedCatalog(services)).catalog.sessions).toEqual([]);

  const [one, two] = [sessions[0]!, sessions[1]!];
  await saveSession(services, sessionDraft.parse({ ...one, title: 'First', captions: [] }), one.id);
  await removeSession(services, two.id);
  await saveTheme(services, { topic: 'Backs', purpose: 'Ours', coverKey: null }, themes[0]!.id);
  await release(['one', 'two', 'three', 'four']);
  await loadStarterLibrary(services, folder, false);
  await setStarterPublished(services, true);

  const { catalog } = await publishedCatalog(services);
  expect(catalog.sessions.map(({ title, topic }) => `${topic}: ${title}`)).toEqual([
    'Backs: First',
    'Backs: three',
    'Backs: four',
  ]);
  expect(catalog.themes).toMatchObject([{ topic: 'Backs', purpose: 'Ours' }]);
  expect(catalog.programs).toMatchObject([{ sessionIds: catalog.sessions.map(({ id }) => id) }]);
});
