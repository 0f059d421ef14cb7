import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname } from 'node:path';
import { it } from 'node:test';
import xcode from '@bacons/xcode/json';
import { found, inApp, read, readPlist, run } from './project.mjs';

function assertAllExist(folder, paths) {
  assert.notEqual(paths.length, 0, 'found no path to check');
  assert.deepEqual(
    paths.filter((path) => !existsSync(inApp(folder, path))),
    [],
  );
}

const filesUnder = (folder, pattern) =>
  readdirSync(inApp(folder), { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => `${folder}/${path}`);

it('every path named in Gradle exists', () => {
  for (const script of ['android/settings.gradle', 'android/app/build.gradle']) {
    assertAllExist(
      dirname(script),
      found(read(script), /\b(?:file|includeBuild)\(["'](.+?)["']\)/g),
    );
  }
});

it('every class that the Android project names is ours or a library’s', () => {
  const sources = filesUnder('android/app/src/main', /\.(kt|xml)$/)
    .map(read)
    .join('\n');
  const libraries = {
    'com.brentvatne': 'react-native-video',
    'com.oney': 'react-native-webrtc',
    'com.swmansion.rnscreens': 'react-native-screens',
    'dev.matinzd': 'react-native-health-connect',
  };
  for (const [prefix, library] of Object.entries(libraries)) {
    const [name] = found(sources, new RegExp(`(${prefix}[\\w.]+)`, 'g'));
    const file = new RegExp(`${name.replaceAll('.', '/')}\\.(kt|java)$`);
    assert.equal(filesUnder(`../node_modules/${library}/android/src`, file).length, 1, name);
  }
  const own = found(sources, /android:(?:name|targetActivity)="\.(\w+)"/g);
  assertAllExist(
    'android/app/src/main/java/app/respite',
    own.map((name) => `${name}.kt`),
  );
});

it('every Android resource that is named exists', () => {
  const files = filesUnder('android/app/src/main', /\.xml$/);
  const xml = files.map(read).join('\n');
  const defined = [
    ...files.map((path) => `${basename(dirname(path)).split('-')[0]}/${basename(path, '.xml')}`),
    ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  const icons = found(read('src/device/notifications.ts'), /smallIcon: '(\w+)'/g);
  const named = [...found(xml, /[">]@(\w+\/\w+)/g), ...icons.map((name) => `drawable/${name}`)];
  // The abc_ resources are AppCompat's.
  assert.deepEqual(
    named.filter((name) => !defined.includes(name) && !name.includes('/abc_')),
    [],
  );
});

it('every script that the Podfile and the bundling phase load exists', () => {
  const { resolve } = createRequire(inApp('ios/Podfile'));
  const required = found(read('ios/Podfile'), /require_from_node\('(.+?)'\)/g);
  assertAllExist(
    'ios',
    required.map((script) => resolve(script)),
  );

  const shell = read('ios/bundle.sh') + read('ios/Respite.xcodeproj/project.pbxproj');
  assertAllExist('ios', found(shell, /\$SRCROOT\/([^"\\]+)/g));
  assertAllExist('../node_modules/react-native', found(shell, /\$REACT_NATIVE_PATH\/([^"\\]+)/g));
});

const projectText = read('ios/Respite.xcodeproj/project.pbxproj');
const { objects } = xcode.parse(projectText);
const ofKind = (isa) => Object.values(objects).filter((object) => object.isa === isa);

it('the Xcode project names no missing object or file', () => {
  assert.deepEqual(
    found(projectText, /\b([0-9A-F]{24})\b/g).filter((id) => !objects[id]),
    [],
  );
  assertAllExist('ios', [
    // `pod install` writes the support files.
    ...ofKind('PBXFileReference')
      .filter(
        ({ sourceTree, path }) => sourceTree === '<group>' && !path.startsWith('Target Support'),
      )
      .map(({ path }) => path),
    ...found(projectText, /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g),
  ]);
});

it('every image in the asset catalog exists', () => {
  const { UIColorName, UIImageName } = readPlist('Info.plist').UILaunchScreen;
  const sets = ['AppIcon.appiconset', `${UIImageName}.imageset`];
  for (const set of sets.map((name) => `ios/Respite/Images.xcassets/${name}`)) {
    assertAllExist(set, found(read(`${set}/Contents.json`), /"filename": "(.+)"/g));
  }
  assertAllExist('ios/Respite/Images.xcassets', [`${UIColorName}.colorset`]);
});

it('every font is copied into the iOS app and registered', () => {
  const fonts = filesUnder('assets/fonts', /\.ttf$/).map((path) => basename(path));
  const [{ files }] = ofKind('PBXResourcesBuildPhase');
  const copied = files.map((id) => basename(objects[objects[id].fileRef].path));
  assert.deepEqual(copied.filter((name) => name.endsWith('.ttf')).sort(), fonts.sort());
  // The icon font's own pod copies it.
  assert.deepEqual(
    readPlist('Info.plist').UIAppFonts.sort(),
    [...fonts, 'MaterialDesignIcons.ttf'].sort(),
  );
});

it('each of our edits to a library finds its line, and is made once', async () => {
  const script = 'scripts/edit-libraries.mjs';
  for (const project of ['ios/Podfile', 'android/settings.gradle']) {
    assert.ok(read(project).includes(`../${script}`), project);
    await run(process.execPath, [script]);
  }
  for (const { file, to } of JSON.parse(read('library-edits.json'))) {
    assert.equal(read(`../node_modules/${file}`).split(to).length, 2, file);
  }
});
