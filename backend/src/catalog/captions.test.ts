import { expect, test } from 'vitest';
import { readCaptions } from './captions';

const read = (text: string) => readCaptions(Buffer.from(text));

const SRT = `1
00:00:01,000 --> 00:00:04,500
Sit tall,
and breathe.

2
00:01:05,250 --> 00:01:09,000
Café & rest: 2 < 3.
`;
const VTT = `WEBVTT - A class
Kind: captions

NOTE written by hand --> twice

STYLE
::cue { color: white }

opening
00:01.000 --> 00:04.500 align:start line:90%
<v Teacher>Sit <b>tall</b>,
and <00:00:03.000><c.slow>breathe</c>.

NOTE the end

closing
01:05.250 --> 01:09.000
Café &amp; rest: 2 &lt; 3.`;

test.each([
  ['SRT', SRT],
  ['WebVTT with notes, styles, names and tags', VTT],
  ['a byte-order mark and Windows line ends', `\ufeff${SRT.replaceAll('\n', '\r\n')}`],
  ['old Mac line ends', SRT.replaceAll('\n', '\r')],
  ['no empty line between cues', SRT.replace('\n\n', '\n')],
  ['no numbers', SRT.replace(/^\d\n/gm, '')],
  ['trailing spaces and extra empty lines', `\n\n${SRT.replaceAll('\n\n', '  \n \n\n')}\n\n`],
  ['short fractions and no spaces', SRT.replace(',000 --> 00:00:04,500', '-->0:00:04.5')],
  ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
  [
    'styling',
    SRT.replace('Sit tall,', String.raw`{\an8}<font color="red"><i>Sit tall,</i></font>`),
  ],
  ['an empty cue', `0\n00:00:00,000 --> 00:00:01,000\n\n${SRT}`],
])('reads %s', (_, file) => {
  expect(read(file)).toEqual([
    { startSec: 1, endSec: 4.5, text: 'Sit tall,\nand breathe.' },
    { startSec: 65.25, endSec: 69, text: 'Café & rest: 2 < 3.' },
  ]);
});

test('keeps a caption that is only a number', () => {
  const cues = read('1\n00:01,0 --> 00:02,0\n3\n\n2\n00:02,0 --> 00:03,0\n2');
  expect(cues.map(({ text }) => text)).toEqual(['3', '2']);
});

test.each([
  ['Just a script.', 'No captions were found'],
  [SRT.replace('00:01:05,250', '00:75:05,250'), 'Line 7: write the times as'],
  [SRT.replace('00:01:09', '00:00:09'), 'Line 7: this caption ends before it starts.'],
  [SRT.replace('Café', 'x'.repeat(1000)), 'Line 7: Use at most 1000 characters.'],
  ['00:01.0 --> 00:02.0\nHello\n\n'.repeat(10_001), 'Use at most 10000 captions.'],
])('refuses a faulty file with the cause (%#)', (file, message) => {
  expect(() => read(file)).toThrow(message);
});

test('refuses another encoding rather than garble it', () => {
  expect(() => readCaptions(Buffer.from(SRT, 'latin1'))).toThrow('Save the file as UTF-8');
});
