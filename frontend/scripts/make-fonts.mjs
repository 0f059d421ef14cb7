// Cuts Pretendard down to the scripts that the app shows, and writes assets/fonts.
import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const WEIGHTS = ['Regular', 'Medium', 'SemiBold', 'Bold', 'ExtraBold'];

const RANGES = [
  [0x20, 0x24f], // Latin and its extensions
  [0x2b0, 0x52f], // accents, Greek and Cyrillic
  [0x1e00, 0x1eff], // Vietnamese
  [0x2000, 0x206f], // punctuation
  [0x20a0, 0x20bf], // currencies
  [0x2122, 0x2122], // trade mark
  [0x2190, 0x2193], // arrows
  [0x2212, 0x2212], // minus
];

// The licence reserves the original name for unmodified fonts, and a subset is a modification.
// The two names are equally long, so no offset in the font's name table moves.
const RESERVED_NAME = 'Pretendard';
const OUR_NAME = 'RespiteApp';

const utf16be = (text) => Buffer.from(text, 'utf16le').swap16();

function renamed(font) {
  const reserved = utf16be(RESERVED_NAME);
  for (let at = font.indexOf(reserved); at >= 0; at = font.indexOf(reserved, at)) {
    utf16be(OUR_NAME).copy(font, at);
  }
  return font;
}

const source = (path) => readFile(new URL(import.meta.resolve(`pretendard/dist/${path}`)));
const save = (name, bytes) => writeFile(new URL(`../assets/fonts/${name}`, import.meta.url), bytes);

const characters = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

for (const weight of WEIGHTS) {
  const font = renamed(await source(`public/static/alternative/Pretendard-${weight}.ttf`));
  for (const [extension, targetFormat] of [
    ['ttf', 'truetype'],
    ['woff2', 'woff2'],
  ]) {
    const subset = await subsetFont(font, characters, {
      targetFormat,
      noHinting: true,
      keepFeatures: ['ccmp', 'locl', 'kern', 'mark', 'mkmk', 'calt', 'case', 'tnum'],
      // The licence and its address travel inside each file.
      preserveNameIds: [13, 14],
    });
    await save(`${OUR_NAME}-${weight}.${extension}`, subset);
  }
}

const notice = `The ${OUR_NAME} fonts are renamed subsets of ${RESERVED_NAME}, under its licence.\n\n`;
await save('OFL.txt', notice + (await source('LICENSE.txt')));
