import type { Practice } from '@respite/core/catalog/library';
import { useMemo } from 'react';
import { useMarks } from '../services/marks';
import { useCompletedSessionIds } from '../services/progress';

export function usePractice(): Practice {
  const completedIds = useCompletedSessionIds();
  const { feedback } = useMarks();
  return useMemo(() => ({ completedIds, feedback }), [completedIds, feedback]);
}
