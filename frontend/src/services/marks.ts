import type { CallResult } from '@respite/core/api/client';
import { ApiError } from '@respite/core/api/error';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { persistor, store, useAppSelector } from '../store';
import { type Mark, marked, oldestMarkSettled } from '../store/catalog';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';

type Marks = CallResult<typeof catalogApi.marks>;

const NONE: Marks = { favouriteIds: [], feedback: [] };
const queryKey = ['marks'];

function withMark({ favouriteIds, feedback }: Marks, mark: Mark): Marks {
  const { sessionId } = mark;
  if ('feel' in mark) {
    return {
      favouriteIds,
      feedback: [mark, ...feedback.filter((each) => each.sessionId !== sessionId)],
    };
  }
  const others = favouriteIds.filter((id) => id !== sessionId);
  return { feedback, favouriteIds: mark.favourite ? [sessionId, ...others] : others };
}

/** The member's favourites and feedback, newest first, with what is still unsent laid over them. */
export function useMarks(): Marks {
  const { data = NONE } = useQuery({
    queryKey,
    queryFn: () => api.call(catalogApi.marks),
    ...keptOffline,
  });
  const unsent = useAppSelector((state) => state.catalog.unsent);
  return useMemo(() => unsent.reduce(withMark, data), [data, unsent]);
}

function send({ sessionId, ...body }: Mark): Promise<unknown> {
  const params = { id: sessionId };
  return 'feel' in body
    ? api.call(catalogApi.giveFeedback, { params, body })
    : api.call(catalogApi.setFavourite, { params, body });
}

const oldestUnsent = (): Mark | undefined => store.getState().catalog.unsent[0];
let sending = false;

/** Sends marks in the order made, and stops at the first that should be tried again later. */
export async function sendMarks(): Promise<void> {
  if (sending) return;
  sending = true;
  for (let mark = oldestUnsent(); mark; mark = oldestUnsent()) {
    const settled = await send(mark).then(
      () => true,
      (error: unknown) => error instanceof ApiError && [400, 404].includes(error.status),
    );
    // An answer that set out before this mark would undo it.
    if (settled) await queryClient.cancelQueries({ queryKey });
    if (!settled || oldestUnsent() !== mark) break;
    const sent = mark;
    queryClient.setQueryData<Marks>(queryKey, (marks = NONE) => withMark(marks, sent));
    store.dispatch(oldestMarkSettled());
    void queryClient.invalidateQueries({ queryKey });
  }
  sending = false;
}

export function addMark(mark: Mark): void {
  store.dispatch(marked(mark));
  void persistor.flush();
  void sendMarks();
}
