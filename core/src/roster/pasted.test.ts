import { expect, test } from 'vitest';
import { pastedAsFile } from './pasted';

test.each([
  ['one line each', 'a@x.test\r\nb@x.test', 'a@x.test\nb@x.test'],
  ['a team after a comma', 'a@x.test, Design', 'a@x.test, Design'],
  ['commas and spaces', 'a@x.test, b@x.test c@x.test', 'a@x.test\nb@x.test\nc@x.test'],
  ['a recipient line', '"Lee, Ana" <a@x.test>; Ben <b@x.test>;', 'a@x.test\nb@x.test'],
  ['one named recipient', 'Lee, Ana <a@x.test>', 'a@x.test'],
  ['spreadsheet cells', 'a@x.test\tboss@x.test\tDesign', 'a@x.test\tboss@x.test\tDesign'],
])('pasted text: %s', (_, pasted, file) => {
  expect(pastedAsFile(pasted)).toBe(file);
});
