import { expect, test } from 'vitest';
import { joinState, outcomeAt, settledAt, type JoinState, type Status } from './status';

const start = '2027-03-01T10:00:00Z';
const at = (time: string): number => Date.parse(`2027-03-01T${time}Z`);

test.each<[Status, boolean, string, Status, JoinState]>([
  ['booked', false, '09:49:59', 'booked', 'early'],
  ['booked', false, '09:50:00', 'booked', 'open'],
  ['booked', false, '09:50:01', 'booked', 'open'],
  ['booked', false, '10:14:59', 'booked', 'open'],
  ['booked', false, '10:15:00', 'no_show', 'over'],
  ['booked', false, '10:15:01', 'no_show', 'over'],
  ['booked', false, '23:00:00', 'no_show', 'over'],
  ['booked', true, '10:14:59', 'booked', 'open'],
  ['booked', true, '10:15:00', 'cancelled', 'over'],
  ['booked', true, '10:15:01', 'cancelled', 'over'],
  ['in_progress', true, '10:15:00', 'in_progress', 'open'],
  ['in_progress', true, '10:59:59', 'in_progress', 'open'],
  ['in_progress', true, '11:00:00', 'completed', 'over'],
  ['in_progress', true, '11:00:01', 'completed', 'over'],
  ['cancelled', false, '08:00:00', 'cancelled', 'over'],
  ['cancelled', false, '10:20:00', 'cancelled', 'over'],
])('%s for 10:00, member joined: %s; at %s it is %s and joining is %s', (...row) => {
  const [status, memberJoined, time, expectedStatus, expectedJoin] = row;
  const appointment = { status, start, memberJoined };
  expect(settledAt(appointment, at(time)).status).toBe(expectedStatus);
  expect(joinState(appointment, at(time))).toBe(expectedJoin);
});

test('a member left waiting is never the one at fault', () => {
  expect(outcomeAt({ status: 'booked', start, memberJoined: true }, at('10:15:00'))).toEqual({
    status: 'cancelled',
    cancelledBy: 'practitioner',
    cancelReason: 'psychologist_absent',
  });
});
