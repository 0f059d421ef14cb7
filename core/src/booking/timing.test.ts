import { expect, test } from 'vitest';
import { inBookingWindow, isLateCancellation } from './timing';

const now = Date.parse('2027-03-01T10:00:00Z');

test.each([
  ['2027-03-01T09:00:00Z', false],
  ['2027-03-01T11:59:59Z', false],
  ['2027-03-01T12:00:00Z', true],
  ['2027-03-01T12:00:01Z', true],
  ['2027-03-15T09:59:59Z', true],
  ['2027-03-15T10:00:00Z', true],
  ['2027-03-15T10:00:01Z', false],
])('at 10:00 on 1 March, a start at %s can be booked: %s', (start, expected) => {
  expect(inBookingWindow(Date.parse(start), now)).toBe(expected);
});

test.each([
  ['2027-03-02T10:00:01Z', false],
  ['2027-03-02T10:00:00Z', false],
  ['2027-03-02T09:59:59Z', true],
  ['2027-03-01T09:55:00Z', true],
])('at 10:00 on 1 March, cancelling a start at %s is late: %s', (start, expected) => {
  expect(isLateCancellation(Date.parse(start), now)).toBe(expected);
});
