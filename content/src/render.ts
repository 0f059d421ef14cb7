import { starterLibrary } from '@respite/core/catalog/starter-library';
import { mkdir, writeFile } from 'node:fs/promises';
import { planLibrary } from './render/library';
import type { Line } from './render/timeline';
import { CACHE, LIBRARY } from './render/tools';
import { record, speechLength } from './sound/voice';

function webVtt(lines: Line[]): string {
  const time = (sec: number): string => new Date(sec * 1000).toISOString().slice(11, 23);
  const cues = lines.map(
    (line) => `${time(line.startSec)} --> ${time(line.endSec)}\n${line.text}\n`,
  );
  return ['WEBVTT\n', ...cues].join('\n');
}

for (const folder of [CACHE, `${LIBRARY}/media`, `${LIBRARY}/captions`]) {
  await mkdir(folder, { recursive: true });
}

// Timing depends on the recordings, so a first pass only collects what there is to say.
await record(planLibrary(() => 0).items.flatMap(({ lines }) => lines.map(({ text }) => text)));
const { catalog, items, pictures } = planLibrary(speechLength);

const prefixes = process.argv.slice(2);
const chosen = items.filter(
  ({ session }) =>
    prefixes.length === 0 || prefixes.some((prefix) => session.key.startsWith(prefix)),
);
if (chosen.length === 0) throw new Error(`No session's key starts with ${prefixes.join(' or ')}.`);

for (const { session, lines, writeMedia } of chosen) {
  console.log(`${session.key}: ${session.durationSec} seconds`);
  await writeMedia(`${LIBRARY}/${session.media}`);
  if (session.captions) await writeFile(`${LIBRARY}/${session.captions}`, webVtt(lines));
}
await pictures.write();
await writeFile(
  `${LIBRARY}/catalog.json`,
  `${JSON.stringify(starterLibrary.parse(catalog), null, 2)}\n`,
);
