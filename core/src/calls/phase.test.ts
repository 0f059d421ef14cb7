import { expect, test } from 'vitest';
import { phaseOf } from './phase';

test.each([
  ['entering', undefined, false, 'connecting'],
  ['alone', undefined, false, 'waiting'],
  ['unknown', undefined, false, 'reconnecting'],
  ['together', 'connecting', false, 'connecting'],
  ['together', 'connecting', true, 'reconnecting'],
  ['unknown', 'up', true, 'connected'],
  ['alone', 'up', true, 'connected'],
  ['alone', 'unsteady', true, 'reconnecting'],
  ['alone', 'down', true, 'left'],
  ['closed', 'up', true, 'connected'],
  ['closed', 'unsteady', true, 'reconnecting'],
  ['closed', 'down', true, 'over'],
  ['closed', undefined, false, 'over'],
  ['replaced', 'up', true, 'replaced'],
] as const)('room %s, link %s, met %s: %s', (room, link, hasMet, phase) => {
  expect(phaseOf(room, link, hasMet)).toBe(phase);
});
