import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, day, id, instant, listOf, zoneName } from '../api/fields';
import { MAX_PLAYED_SPANS } from './played-time';

const DAY_SEC = 86_400;
const second = z.number().min(0).max(DAY_SEC);

const newCompletion = z.object({
  sessionId: id,
  completedAt: instant,
  timezone: zoneName,
  minutes: z
    .int('Use a whole number of minutes.')
    .min(0)
    .max(DAY_SEC / 60),
  /** The member played on after it was recorded, so a repeat may raise its minutes. */
  playedOn: z.boolean().optional(),
});
export type NewCompletion = Wire<typeof newCompletion>;

const completion = z.object({
  id,
  userId: id,
  sessionId: id,
  completedAt: instant,
  localDate: z.string(),
  minutes: z.int(),
});

const progress = z.object({
  currentStreak: z.int(),
  bestStreak: z.int(),
  totalMinutes: z.int(),
  days: z.array(z.string()),
  /** Every date with a completion, so that a device can work out any month or streak offline. */
  runs: z.array(z.object({ from: z.string(), to: z.string() })),
});

const dayCompletion = z.object({
  sessionId: id,
  title: z.string(),
  completedAt: instant,
  minutes: z.int(),
});
export type DayCompletion = Wire<typeof dayCompletion>;

/** An unfinished playthrough. Once it earns its completion, it is saved as empty. */
const playthrough = z.object({
  positionSec: z.int().min(0).max(DAY_SEC),
  /** Travels with the position, so that a class begun on one device completes on another. */
  played: z
    .array(z.object({ from: second, to: second }))
    .max(MAX_PLAYED_SPANS)
    .refine(
      (spans) =>
        spans.every((span, at) => span.from < span.to && span.from > (spans[at - 1]?.to ?? -1)),
      'List the played spans in order, apart from each other.',
    ),
  updatedAt: instant,
});
export type Playthrough = Wire<typeof playthrough>;

const playedSession = z.object({
  sessionId: id,
  lastCompletedAt: instant.nullable(),
  lastPlayedAt: instant,
  /** Where an unfinished playthrough stands, or 0. */
  positionSec: z.int(),
});
export type PlayedSession = Wire<typeof playedSession>;

/** A completion dated further ahead of the server's clock is refused until it is due. */
export const CLOCK_LEEWAY_MS = 5 * 60_000;

export const practiceApi = {
  complete: endpoint({
    method: 'POST',
    path: '/completions',
    summary: 'Record a completion; a repeat answers 200 with the first',
    access: ['member'],
    body: newCompletion,
    reply: completion,
    status: 201,
  }),
  completionsOn: endpoint({
    method: 'GET',
    path: '/me/days/:date/completions',
    summary: 'The classes completed on one date',
    access: ['member'],
    params: z.object({ date: day }),
    reply: listOf(dayCompletion),
  }),
  progress: endpoint({
    method: 'GET',
    path: '/me/progress',
    summary: 'Streaks, total minutes and the practised dates of a month (by default, this one)',
    access: ['member'],
    query: z.object({
      month: z
        .string()
        .regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/, 'Use a month such as 2027-01.')
        .optional(),
    }),
    reply: progress,
  }),
  history: endpoint({
    method: 'GET',
    path: '/me/history',
    summary: 'Each session that the member has begun or completed, and when last',
    access: ['member'],
    reply: listOf(playedSession),
  }),
  position: endpoint({
    method: 'GET',
    path: '/sessions/:id/position',
    summary: 'The latest playthrough of a session, from any device',
    access: ['member'],
    params: byId,
    reply: z.object({ playthrough: playthrough.nullable() }),
  }),
  savePosition: endpoint({
    method: 'PUT',
    path: '/sessions/:id/position',
    summary: 'Save a playthrough, unless a newer one is stored',
    access: ['member'],
    params: byId,
    body: playthrough,
  }),
};
