import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { DURATION } from '@respite/core/booking/timing';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { outcomeOf, type Actor } from './actions';

const HALF_HOUR = 1_800_000;

export function tally(outcomes: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Everyone confirms one slot at once. The winner then cancels, to be free for the next round. */
export async function race(members: Actor[], psychologistId: string, start: string): Promise<void> {
  const attempts = members.map((member) =>
    member.call(appointmentApi.book, { body: { psychologistId, start } }),
  );
  const outcomes = await Promise.all(attempts.map(outcomeOf));
  expect(tally(outcomes)).toEqual({ ok: 1, '409 slot_taken': members.length - 1 });
  const winner = outcomes.indexOf('ok');
  await members[winner]!.call(appointmentApi.cancel, { params: await attempts[winner]! });
}

interface Mix {
  members: Actor[];
  psychologists: Actor[];
  /** Slots are drawn from the half hours of two periods: one under 24 hours away, and one over. */
  now: number;
  seed: number;
  waves: number;
}

const move = fc.record({
  kind: fc.constantFrom('book', 'book', 'move', 'move', 'cancel', 'withdraw', 'reopen', 'edit'),
  member: fc.nat(),
  psychologist: fc.nat(),
  halfHour: fc.constantFrom(8, 9, 10, 11, 12, 13, 60, 61, 62, 63, 64, 65),
});

/** Waves of simultaneous changes, with the invariants checked after each. Returns what was answered. */
export async function mix({ members, psychologists, now, seed, waves }: Mix): Promise<string[]> {
  const timeAt = (halfHour: number): string => new Date(now + halfHour * HALF_HOUR).toISOString();
  const listAll = async () =>
    (await Promise.all(psychologists.map((one) => one.call(appointmentApi.list)))).flatMap(
      ({ items }) => items,
    );

  /** Replaces all windows with one that starts elsewhere, which shifts the grid. */
  async function shiftHours(psychologist: Actor, halfHour: number): Promise<void> {
    const { windows } = await psychologist.call(availabilityApi.get);
    const body = { start: timeAt(6 + (halfHour % 2)), end: timeAt(70) };
    await psychologist.call(availabilityApi.addExtra, { body });
    for (const params of windows) await psychologist.call(availabilityApi.remove, { params });
  }

  await Promise.all(psychologists.map((psychologist) => shiftHours(psychologist, 0)));
  const answered: string[] = [];
  let all = await listAll();
  const wave = fc.array(move, { minLength: 24, maxLength: 24 });
  for (const moves of fc.sample(wave, { seed, numRuns: waves, unbiased: true })) {
    const outcomes = moves.map(async ({ kind, halfHour, ...picks }) => {
      const member = members[picks.member % members.length]!;
      const psychologist = psychologists[picks.psychologist % psychologists.length]!;
      const body = { psychologistId: psychologist.id, start: timeAt(halfHour) };
      const own = all.filter(({ memberId }) => memberId === member.id);
      const params = own.find((one) =>
        kind === 'reopen' ? one.slotClosed : one.status === 'booked',
      );
      const host = psychologists.find(({ id }) => id === params?.psychologistId);
      if (kind === 'edit') return `edit ${await outcomeOf(shiftHours(psychologist, halfHour))}`;
      if (kind === 'book' || !params || !host) {
        return `book ${await outcomeOf(member.call(appointmentApi.book, { body }))}`;
      }
      const request = {
        move: () => member.call(appointmentApi.reschedule, { params, body }),
        cancel: () => member.call(appointmentApi.cancel, { params }),
        withdraw: () => host.call(appointmentApi.cancel, { params }),
        reopen: () => host.call(appointmentApi.reopen, { params }),
      }[kind];
      return `${kind} ${await outcomeOf(request())}`;
    });
    answered.push(...(await Promise.all(outcomes)));

    all = await listAll();
    const holding = all.filter(({ status, slotClosed }) => status === 'booked' || slotClosed);
    const clashes = holding.filter((a) =>
      holding.some(
        (b) =>
          a !== b &&
          ((a.memberId === b.memberId && a.status === b.status) ||
            (a.psychologistId === b.psychologistId &&
              Math.abs(Date.parse(a.start) - Date.parse(b.start)) < DURATION)),
      ),
    );
    expect(clashes).toEqual([]);
  }
  expect(answered.filter((outcome) => !/ (ok|409 \w+|404 not_found)$/.test(outcome))).toEqual([]);
  return answered;
}
