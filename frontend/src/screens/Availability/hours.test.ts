import { readWindow, type WindowDraft } from './hours';

const iso = (localTime: string): string => new Date(`2027-02-${localTime}`).toISOString();
const draft = { wholeDays: false, day: '2027-02-02', lastDay: '2027-02-04' };

test.each<[Omit<WindowDraft, keyof typeof draft> & Partial<WindowDraft>, object]>([
  [
    { from: '09:00', to: '12:00' },
    { start: iso('02T09:00'), end: iso('02T12:00') },
  ],
  [
    { from: '22:00', to: '00:00' },
    { start: iso('02T22:00'), end: iso('03T00:00') },
  ],
  [{ from: '22:00', to: '01:00' }, { fault: 'The end must be after the start.' }],
  [
    { from: '09:00', to: '12:00', wholeDays: true },
    { start: iso('02T00:00'), end: iso('05T00:00') },
  ],
])('%j is read as %j', (entered, expected) => {
  expect(readWindow({ ...draft, ...entered })).toEqual(expected);
});
