import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { emptyFolder, inApp, PLATFORMS, reactNative, read, run } from './project.mjs';

const MAX_BYTECODE_BYTES = 7_000_000;

const HERMESC = inApp(
  '../node_modules/hermes-compiler/hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform],
  'hermesc',
);

const BROWSER_LIBRARY = /\/node_modules\/(react-native-web|react-dom)\//;

const OTHER_PLATFORM_LIBRARY = {
  ios: /\/react-native-health-connect\//,
  android: /\/react-native-healthkit\//,
};

/** What Node and browsers have, so that tests pass, and Hermes lacks or gets wrong. */
const NOT_IN_HERMES = [
  /\.(toSorted|randomUUID|fromAsync|isWellFormed|toWellFormed)\(/,
  /\bIntl\.(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat|Locale)\b/,
  /\btimeZone:|\bsupportedValuesOf\b|'@date-fns\/tz'/,
  /\bnew (TextDecoder|BroadcastChannel|ReadableStream|Worker)\b|from 'node:/,
];

function checkBundle(platform) {
  describe(platform, () => {
    const folder = emptyFolder(platform);
    const script = join(folder, 'index.js');
    let modules, ours;

    before(async () => {
      const options = {
        platform,
        dev: 'false',
        minify: 'false',
        'entry-file': 'index.js',
        'bundle-output': script,
        'sourcemap-output': `${script}.map`,
      };
      await reactNative(
        'bundle',
        ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
      );
      modules = JSON.parse(read(`${script}.map`)).sections.flatMap(({ map }) => map.sources);
      ours = modules.filter((path) => /\.tsx?$/.test(path) && !path.includes('/node_modules/'));
    });

    it('compiles to Hermes bytecode within the size limit', async (test) => {
      const bytecode = join(folder, 'index.hbc');
      // The flags of a Gradle release build.
      await run(HERMESC, [
        '-w',
        '-emit-binary',
        '-O',
        '-output-source-map',
        '-out',
        bytecode,
        script,
      ]);
      const { size } = statSync(bytecode);
      test.diagnostic(`${(size / 1e6).toFixed(2)} MB from ${modules.length} modules`);
      assert.ok(size <= MAX_BYTECODE_BYTES, `${size} bytes is over ${MAX_BYTECODE_BYTES}`);
    });

    it('holds the app, and no browser module', () => {
      assert.ok(ours.some((path) => path.endsWith('/src/device/notifications.ts')));
      assert.deepEqual(
        [
          ...ours.filter((path) => path.includes('.web.')),
          ...modules.filter((path) => BROWSER_LIBRARY.test(path)),
        ],
        [],
      );
    });

    it('holds no library that only the other platform links', () => {
      assert.deepEqual(
        modules.filter((path) => OTHER_PLATFORM_LIBRARY[platform].test(path)),
        [],
      );
    });

    it('uses nothing that Hermes lacks', () => {
      assert.deepEqual(
        ours.filter((path) => NOT_IN_HERMES.some((use) => use.test(read(path)))),
        [],
      );
    });

    it('names no host of its own', () => {
      assert.deepEqual(
        ours.filter((path) => /['"`](https?|wss?|stun|turn):(\/\/)?[a-z0-9]/.test(read(path))),
        [],
      );
    });
  });
}

describe('the release bundles', { concurrency: true }, () => PLATFORMS.forEach(checkBundle));
