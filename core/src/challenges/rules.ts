import { differenceInCalendarDays, parseISO } from 'date-fns';

export const METRICS = ['steps', 'distance_m'] as const;
export type Metric = (typeof METRICS)[number];

export const HEALTH_SOURCES = ['healthkit', 'health_connect'] as const;
export type HealthSource = (typeof HEALTH_SOURCES)[number];

export interface DailyValue {
  date: string;
  value: number;
}

/** Steps or metres. A larger daily value is stored as this. */
export const DAILY_CAP = 100_000;

export const MAX_CHALLENGE_DAYS = 366;

/** A sum over fewer people than this says too much about each of them. */
export const MIN_GROUP_SIZE = 5;

export const PHASES = ['upcoming', 'active', 'ended'] as const;
export type Phase = (typeof PHASES)[number];

interface Dates {
  startDate: string;
  endDate: string;
}

export function phaseOf({ startDate, endDate }: Dates, today: string): Phase {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'active';
}

/** Both ends count. */
export function lengthInDays({ startDate, endDate }: Dates): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Every figure covers the team's active members, whether or not they joined the challenge. */
export interface TeamTally {
  teamId: string;
  name: string;
  members: number;
  contributors: number;
  total: number;
}

export interface Standing {
  teamId: string;
  name: string;
  /** `null` while it would reveal too much. */
  score: number | null;
}

/** Best first. Hidden scores come last and by name, so that their order tells nothing. */
export function leaderboardOf(tallies: TeamTally[], ownTeamId: string | null): Standing[] {
  return tallies
    .map(({ teamId, name, members, contributors, total }) => {
      if (members === 0) return { teamId, name, score: 0 };
      const shown = teamId === ownTeamId || contributors >= MIN_GROUP_SIZE;
      return { teamId, name, score: shown ? Math.round(total / members) : null };
    })
    .sort((a, b) => (b.score ?? -1) - (a.score ?? -1) || a.name.localeCompare(b.name));
}
