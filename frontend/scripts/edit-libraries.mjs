// The Podfile and Gradle run this before they read the libraries.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

for (const { file, from, to } of require('../library-edits.json')) {
  const path = require.resolve(file);
  const source = readFileSync(path, 'utf8');
  if (source.includes(to)) continue;
  const around = source.split(from);
  if (around.length !== 2) throw new Error(`${file} has changed. Review library-edits.json.`);
  writeFileSync(path, around.join(to));
}
