import { createHmac } from 'node:crypto';
import type { IceServer } from '@respite/core/calls/calls-api';
import { addHours, getUnixTime } from 'date-fns';
import type { Settings } from '../infra/settings';

/** Beyond the join window, since a call that runs over is not cut. */
const VALID_HOURS = 2;

/** coturn's time-limited credentials. They name the seat, so the relay's log names no person. */
export function iceServersFor(
  { TURN_URL, TURN_SECRET }: Pick<Settings, 'TURN_URL' | 'TURN_SECRET'>,
  seatId: string,
  start: Date,
): IceServer[] {
  if (!TURN_URL || !TURN_SECRET) return [];
  const username = `${getUnixTime(addHours(start, VALID_HOURS))}:${seatId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URL, username, credential }];
}
