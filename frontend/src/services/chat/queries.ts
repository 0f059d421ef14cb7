import { pathOf, refusalOf } from '@respite/core/api/client';
import { UnreachableError } from '@respite/core/api/error';
import { chatApi, type Conversation, type ReplyHours } from '@respite/core/chat/chat-api';
import type { Message } from '@respite/core/chat/message';
import { timelineOf } from '@respite/core/chat/timeline';
import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { serverUrl } from '../../device/config';
import { api } from '../api';
import { keptOffline, queryClient } from '../queryClient';

/** The socket may lose an event without dropping. */
const CATCH_UP_EVERY_MS = 60_000;

export const chatKeys = {
  all: ['chat'],
  /** Everything that a new or read message changes, other than the messages themselves. */
  summaries: ['chat', 'summary'],
  replyHours: ['reply-hours'],
};
const LIST_KEY = [...chatKeys.summaries, 'list'];
const arrivedKey = (conversationId: string) => ['chat-arrived', conversationId];

const current = { staleTime: 0, refetchInterval: CATCH_UP_EVERY_MS };
const paged = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
};

/** A member's first call assigns their therapist. */
export function useConversations(): UseInfiniteQueryResult<Conversation[]> {
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => api.call(chatApi.conversations, { query: { cursor: pageParam } }),
    // A thread that moves down the inbox between two pages comes twice.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item]))).values(),
    ],
    ...paged,
    ...current,
    ...keptOffline,
  });
}

export function useConversation(id: string): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: [...chatKeys.summaries, id],
    queryFn: () => api.call(chatApi.conversation, { params: { id } }),
    // The saved list opens it at once, and offline.
    initialData: () =>
      queryClient
        .getQueryData<InfiniteData<{ items: Conversation[] }>>(LIST_KEY)
        ?.pages.flatMap(({ items }) => items)
        .find((thread) => thread.id === id),
    ...current,
  });
}

export function useUnread(enabled: boolean): UseQueryResult<{ count: number }> {
  return useQuery({
    queryKey: [...chatKeys.summaries, 'unread'],
    queryFn: () => api.call(chatApi.unread),
    enabled,
  });
}

export function useReplyHours(): UseQueryResult<ReplyHours> {
  return useQuery({ queryKey: chatKeys.replyHours, queryFn: () => api.call(chatApi.replyHours) });
}

export function refreshSummaries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: chatKeys.summaries });
}

/** Kept apart from the history, so that a fetch under way cannot overwrite it. */
export function noteArrival(message: Message): void {
  queryClient.setQueryData<Message[]>(arrivedKey(message.conversationId), (known = []) => [
    ...known,
    message,
  ]);
}

/** Newest first. What was said is never saved on the device. */
export function useMessages(id: string): {
  messages: Message[];
  history: UseInfiniteQueryResult<Message[]>;
} {
  const history = useInfiniteQuery({
    queryKey: [...chatKeys.all, 'history', id],
    queryFn: ({ pageParam }) =>
      api.call(chatApi.messages, { params: { id }, query: { cursor: pageParam } }),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    ...paged,
    ...current,
  });
  const { data: arrived } = useQuery<Message[]>({ queryKey: arrivedKey(id), queryFn: skipToken });
  const { data: fetched, isSuccess, isFetching, refetch } = history;
  const { messages, hasGap } = useMemo(
    () => timelineOf(fetched ?? [], arrived ?? []),
    [fetched, arrived],
  );
  useEffect(() => {
    if (hasGap && isSuccess && !isFetching) void refetch();
  }, [hasGap, isSuccess, isFetching, refetch]);
  return { messages, history };
}

export function fetchClip(id: string): Promise<ArrayBuffer> {
  return api.withAccess(async (token) => {
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(serverUrl + pathOf(chatApi.audio, { id }), { headers }).catch(
      () => {
        throw new UnreachableError();
      },
    );
    if (response.ok) return response.arrayBuffer();
    throw refusalOf(response.status, await response.json().catch(() => null));
  });
}
