import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { it } from 'node:test';
import { emptyFolder, inApp, PLATFORMS, reactNative, read } from './project.mjs';

const config = JSON.parse(await reactNative('config'));

const ONE_PLATFORM = {
  '@kingstinct/react-native-healthkit': 'ios',
  '@react-native-healthkit/core': 'ios',
  'react-native-health-connect': 'android',
};

const hasPod = (folder) => readdirSync(folder).some((name) => name.endsWith('.podspec'));
const hasGradle = (folder) => existsSync(`${folder}/android/src`);

// The whole lock file, because autolinking misses a library that only another library depends on.
const nativeLibraries = Object.keys(JSON.parse(read('../package-lock.json')).packages)
  .filter((path) => path.includes('node_modules/'))
  .map((path) => ({ name: path.split('node_modules/').pop(), folder: inApp('..', path) }))
  .filter(({ folder }) => existsSync(folder) && (hasPod(folder) || hasGradle(folder)))
  .filter(({ name }) => name !== 'react-native');

for (const platform of PLATFORMS) {
  it(`autolinking finds every native library for ${platform}`, () => {
    const expected = nativeLibraries
      .map(({ name }) => name)
      .filter((name) => (ONE_PLATFORM[name] ?? platform) === platform);
    const linked = Object.values(config.dependencies)
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name);
    assert.deepEqual(linked.sort(), expected.sort());
  });
}

it('codegen writes the bindings of every library that has a spec', async () => {
  const folder = emptyFolder('codegen');
  await reactNative('codegen', '--outputPath', folder);
  const written = readdirSync(`${folder}/build/generated/ios/ReactCodegen`, { recursive: true });
  const missing = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms.ios)
    .map(({ root }) => JSON.parse(read(`${root}/package.json`)).codegenConfig)
    .filter((spec) => spec && !spec.includesGeneratedCode)
    .filter(({ name }) => !written.some((path) => path.includes(name)));
  assert.deepEqual(missing, []);
  assert.ok(existsSync(`${folder}/android/app/build/generated/source/codegen/jni`));
});
