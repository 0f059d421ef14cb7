import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, day, id, listOf, requiredText } from '../api/fields';
import {
  DAILY_CAP,
  HEALTH_SOURCES,
  lengthInDays,
  MAX_CHALLENGE_DAYS,
  METRICS,
  PHASES,
} from './rules';

export const newChallenge = z
  .object({
    title: requiredText(80),
    metric: z.enum(METRICS),
    startDate: day,
    endDate: day,
    /** For each person over the whole challenge, so that it compares with a team's score. */
    goal: z
      .int('Enter a whole number.')
      .min(1, 'Enter a goal above zero.')
      .max(DAILY_CAP * MAX_CHALLENGE_DAYS, 'Nobody could reach this goal.'),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: 'The last day cannot come before the first.',
  })
  .refine((dates) => !(lengthInDays(dates) > MAX_CHALLENGE_DAYS), {
    path: ['endDate'],
    error: 'A challenge lasts a year at most.',
  });
export type NewChallenge = Wire<typeof newChallenge>;

const challenge = z.object({
  id,
  companyId: id,
  title: z.string(),
  metric: z.enum(METRICS),
  startDate: day,
  endDate: day,
  goal: z.int(),
  /** By the caller's own date. */
  phase: z.enum(PHASES),
});

const companyChallenge = challenge.extend({
  /** As of last midnight UTC, and `null` until enough people have contributed. */
  total: z.int().nullable(),
});
export type CompanyChallenge = Wire<typeof companyChallenge>;

const memberChallenge = challenge.extend({
  joined: z.boolean(),
  acceptsEntries: z.boolean(),
  myTotal: z.int(),
});
export type MemberChallenge = Wire<typeof memberChallenge>;

const challengeDetail = memberChallenge.extend({
  myToday: z.int(),
  myTeam: z.object({ id, name: z.string(), members: z.int() }).nullable(),
  leaderboard: z.array(z.object({ teamId: id, name: z.string(), score: z.int().nullable() })),
});
export type ChallengeDetail = Wire<typeof challengeDetail>;

const entries = z.object({
  source: z.enum(HEALTH_SOURCES),
  entries: z
    .array(
      z.object({
        date: day,
        value: z.int('Use a whole number.').min(0, 'This cannot be negative.'),
      }),
    )
    .max(MAX_CHALLENGE_DAYS)
    .refine(
      (days) => new Set(days.map(({ date }) => date)).size === days.length,
      'Send each date once.',
    ),
});
export type Entries = Wire<typeof entries>;

export const challengeApi = {
  create: endpoint({
    method: 'POST',
    path: '/challenges',
    summary: 'Start a team challenge for the company',
    access: ['admin'],
    body: newChallenge,
    reply: challenge,
    status: 201,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/challenges/:id',
    summary: 'Delete a challenge with its entries',
    access: ['admin'],
    params: byId,
  }),
  totals: endpoint({
    method: 'GET',
    path: '/challenge-totals',
    summary: 'The company’s challenges, each with its total and nothing finer',
    access: ['admin'],
    reply: listOf(companyChallenge),
  }),
  list: endpoint({
    method: 'GET',
    path: '/challenges',
    summary: 'The company’s challenges, latest first, with the member’s own total',
    access: ['member'],
    reply: listOf(memberChallenge),
  }),
  get: endpoint({
    method: 'GET',
    path: '/challenges/:id',
    summary: 'A challenge with its team leaderboard',
    access: ['member'],
    params: byId,
    reply: challengeDetail,
  }),
  join: endpoint({
    method: 'POST',
    path: '/challenges/:id/join',
    summary: 'Take part in a challenge',
    access: ['member'],
    params: byId,
  }),
  putEntries: endpoint({
    method: 'PUT',
    path: '/challenges/:id/entries',
    summary: `Set the member’s daily values, each capped at ${DAILY_CAP}`,
    access: ['member'],
    params: byId,
    body: entries,
  }),
};
