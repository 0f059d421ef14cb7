import { type DayCompletion, type PlayedSession, practiceApi } from '@respite/core/practice/api';
import {
  addDates,
  datesBetween,
  datesInMonth,
  type Run,
  type Streak,
  streakOf,
} from '@respite/core/practice/streak';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useToday } from '../hooks/useToday';
import { useAppSelector } from '../store';
import { type QueuedCompletion, selectOwnCompletions } from '../store/player';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';

interface PracticeRecord {
  runs: readonly Run[];
  totalMinutes: number;
  history: PlayedSession[];
}

type Merged<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isPending' | 'isError' | 'isPaused' | 'isFetching'
> & { refetch: () => Promise<unknown> };

export interface Progress extends Streak {
  totalMinutes: number;
  days: string[];
  today: string;
  practisedToday: boolean;
}

const NO_PRACTICE: PracticeRecord = { runs: [], totalMinutes: 0, history: [] };

const recordQuery = {
  ...keptOffline,
  queryKey: ['progress'],
  async queryFn(): Promise<PracticeRecord> {
    const [{ runs, totalMinutes }, { items }] = await Promise.all([
      api.call(practiceApi.progress),
      api.call(practiceApi.history),
    ]);
    return { runs, totalMinutes, history: items };
  },
};

/** Throws unless the saved progress now holds everything that the server had when it was called. */
export async function refreshProgress(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: recordQuery.queryKey });
  await queryClient.fetchQuery({ ...recordQuery, staleTime: 0, networkMode: 'always' });
  await queryClient.invalidateQueries({ queryKey: ['completions'] });
}

function withOwn(record: PracticeRecord, own: QueuedCompletion[]): PracticeRecord {
  const history = new Map(record.history.map((played) => [played.sessionId, played]));
  let { totalMinutes } = record;
  for (const { sessionId, completedAt: at, minutes } of own) {
    // The server's answer may count it already.
    if (at <= (history.get(sessionId)?.lastCompletedAt ?? '')) continue;
    totalMinutes += minutes;
    history.set(sessionId, { sessionId, lastCompletedAt: at, lastPlayedAt: at, positionSec: 0 });
  }
  const dates = own.map(({ localDate }) => localDate);
  return { runs: addDates(record.runs, dates), totalMinutes, history: [...history.values()] };
}

function showing<Data>(query: UseQueryResult, data: Data | undefined): Merged<Data> {
  const { error, isPending, isError, isPaused, isFetching, refetch } = query;
  return { data, error, isPending, isError, isPaused, isFetching, refetch };
}

/** What the server last said, and what this device knows beyond that. */
function useRecord(): Merged<PracticeRecord> {
  const query = useQuery(recordQuery);
  const own = useAppSelector(selectOwnCompletions);
  const isAllWeHave = own.length > 0 && (query.isPaused || query.isError);
  const saved = query.data ?? (isAllWeHave ? NO_PRACTICE : undefined);
  const merged = useMemo(() => saved && withOwn(saved, own), [saved, own]);
  return showing(query, merged);
}

/** `month` is `YYYY-MM`. Every month comes from the same saved answer, so all work offline. */
export function useProgress(month: string): Merged<Progress> {
  const { data: record, ...query } = useRecord();
  const today = useToday();
  const data = useMemo(
    () =>
      record && {
        ...streakOf(record.runs, today),
        totalMinutes: record.totalMinutes,
        days: datesInMonth(record.runs, month),
        today,
        practisedToday: datesBetween(record.runs, today, today).length > 0,
      },
    [record, month, today],
  );
  return { ...query, data };
}

export function usePractisedDays(first: string, last: string): string[] {
  return datesBetween(useRecord().data?.runs ?? [], first, last);
}

export function useDayCompletions(date: string): Merged<DayCompletion[]> {
  const query = useQuery({
    ...keptOffline,
    queryKey: ['completions', date],
    queryFn: async () => (await api.call(practiceApi.completionsOn, { params: { date } })).items,
  });
  const own = useAppSelector(selectOwnCompletions).filter(
    (item) =>
      item.localDate === date &&
      !query.data?.some((known) => known.completedAt === item.completedAt),
  );
  return showing(query, own.length > 0 ? [...(query.data ?? []), ...own] : query.data);
}

export function useCompletedSessionIds(): ReadonlySet<string> {
  const history = useRecord().data?.history;
  return useMemo(
    () => new Set(history?.flatMap((played) => (played.lastCompletedAt ? played.sessionId : []))),
    [history],
  );
}

/** Each session begun or completed, on this device or another. */
export function useSessionHistory(): ReadonlyMap<string, PlayedSession> {
  const history = useRecord().data?.history;
  const playthroughs = useAppSelector((state) => state.player.playthroughs);
  return useMemo(() => {
    const all = new Map(history?.map((played) => [played.sessionId, played]));
    for (const [sessionId, { positionSec, updatedAt }] of Object.entries(playthroughs)) {
      const { lastCompletedAt = null, lastPlayedAt = '' } = all.get(sessionId) ?? {};
      if (updatedAt < lastPlayedAt) continue;
      all.set(sessionId, { sessionId, lastCompletedAt, lastPlayedAt: updatedAt, positionSec });
    }
    return all;
  }, [history, playthroughs]);
}
