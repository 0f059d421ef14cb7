import type { Session } from '@respite/core/catalog/entities';
import { recommend, type Recommendation } from '@respite/core/catalog/recommendation';
import { useEffect, useMemo } from 'react';
import { useUser } from '../services/account';
import { useCatalog } from '../services/catalog';
import { useProgress } from '../services/progress';
import { useAppDispatch, useAppSelector } from '../store';
import { recommended } from '../store/catalog';
import { usePractice } from './usePractice';
import { useToday } from './useToday';

/** Today's session: chosen at the day's first look, and then kept. Undefined until it is known. */
export function useRecommendation():
  { session: Session; reason: Recommendation['reason'] } | undefined {
  const dispatch = useAppDispatch();
  const day = useToday();
  const library = useCatalog().data;
  const practice = usePractice();
  const { goals } = useUser();
  const kept = useAppSelector((state) => state.catalog.today);
  const history = useProgress(day.slice(0, 7));
  // On a new device, a regular must not be taken for a newcomer because their history is late.
  const known = history.data !== undefined;
  const waiting = !known && !history.isError && !history.isPaused;

  const pick = useMemo(() => {
    if (!library) return undefined;
    if (kept?.day === day && library.sessionById.has(kept.sessionId)) return kept;
    if (waiting) return undefined;
    const fresh = recommend(library, practice, { day, goals, hour: new Date().getHours() });
    return fresh && { ...fresh, day };
  }, [library, kept, day, waiting, practice, goals]);

  useEffect(() => {
    if (known && pick && pick !== kept) dispatch(recommended(pick));
  }, [dispatch, known, pick, kept]);

  const session = library?.sessionById.get(pick?.sessionId ?? '');
  return pick && session && { session, reason: pick.reason };
}
