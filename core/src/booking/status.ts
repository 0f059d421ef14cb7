import { ABSENT_AFTER, JOIN_CLOSES_AFTER, JOIN_OPENS_BEFORE } from './timing';

export const STATUSES = ['booked', 'in_progress', 'completed', 'cancelled', 'no_show'] as const;
export type Status = (typeof STATUSES)[number];

export const CANCELLERS = ['member', 'practitioner'] as const;

/** Why the service cancelled, when neither person asked for it. */
export const CANCEL_REASONS = [
  'psychologist_absent',
  'psychologist_left',
  'access_paused',
] as const;

export type Outcome =
  | { status: 'completed' | 'no_show' }
  | { status: 'cancelled'; cancelledBy: 'practitioner'; cancelReason: 'psychologist_absent' };

export type JoinState = 'early' | 'open' | 'over';

interface Timed {
  status: Status;
  start: Date | string;
  memberJoined: boolean;
}

/** Not yet completed, cancelled or missed. */
export function isLive(status: Status): boolean {
  return status === 'booked' || status === 'in_progress';
}

/**
 * What the passing of time has made of an appointment, if anything. Readers apply it too, so a
 * status is right to the second however late the job that stores it runs.
 */
export function outcomeAt(appointment: Timed, now: number): Outcome | undefined {
  const { status, start, memberJoined } = appointment;
  const elapsed = now - +new Date(start);
  if (status === 'in_progress' && elapsed >= JOIN_CLOSES_AFTER) return { status: 'completed' };
  if (status !== 'booked' || elapsed < ABSENT_AFTER) return undefined;
  return memberJoined
    ? { status: 'cancelled', cancelledBy: 'practitioner', cancelReason: 'psychologist_absent' }
    : { status: 'no_show' };
}

export function settledAt<Appointment extends Timed>(
  appointment: Appointment,
  now: number,
): Appointment {
  return { ...appointment, ...outcomeAt(appointment, now) };
}

export function joinState(appointment: Timed, now: number): JoinState {
  if (!isLive(settledAt(appointment, now).status)) return 'over';
  return +new Date(appointment.start) - now > JOIN_OPENS_BEFORE ? 'early' : 'open';
}
