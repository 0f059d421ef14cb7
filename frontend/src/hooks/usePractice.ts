import type { Practice } from '@respite/core/catalog/library';
import { useMemo } from 'react';
import { useMarks } from '../services/marks';
import { useCompletedSessionIds } from '../services/progress';
import { useAppSelector } from '../store';

export function usePractice(): Practice {
  const completedIds = useCompletedSessionIds();
  const { feedback } = useMarks();
  const traits = useAppSelector((state) => state.catalog.traits);
  return useMemo(() => ({ completedIds, feedback, traits }), [completedIds, feedback, traits]);
}
