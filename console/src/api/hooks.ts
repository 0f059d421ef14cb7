import { notifications, type NotificationData } from '@mantine/notifications';
import type { CallInput, CallResult } from '@respite/core/api/client';
import type { Endpoint } from '@respite/core/api/endpoint';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, queryClient } from './client';

const call = api.call as <E extends Endpoint>(target: E, input?: object) => Promise<CallResult<E>>;

export function useApi<E extends Endpoint>(
  target: E,
  input?: CallInput<E>,
  options?: Omit<UseQueryOptions<CallResult<E>>, 'queryKey'>,
): UseQueryResult<CallResult<E>> {
  return useQuery({
    queryKey: [target.path, input],
    queryFn: () => call(target, input),
    ...options,
  });
}

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

type ItemOf<E extends Endpoint> = CallResult<E> extends Page<infer Item> ? Item : never;

/** A list that is continued with its cursor; `data` is every item so far. */
export function usePages<E extends Endpoint>(
  target: E,
  query: object = {},
): UseInfiniteQueryResult<ItemOf<E>[]> {
  return useInfiniteQuery({
    queryKey: [target.path, 'pages', query],
    queryFn: async ({ pageParam: cursor }) =>
      (await call(target, { query: { ...query, cursor } })) as Page<ItemOf<E>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** One toast at a time, since a stack of them hides the page's title and actions. */
function toast(data: NotificationData): void {
  notifications.clean();
  notifications.show(data);
}

/** After any change, says so and reads again whatever is on screen. */
export async function changed(message?: string): Promise<void> {
  await queryClient.invalidateQueries();
  if (message) toast({ message, color: 'success' });
}

/** A change made by one press. Its success and its failure are both shown as a toast. */
export function useAction<Input = void>(
  act: (input: Input) => Promise<unknown>,
  done: string,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({
    mutationFn: act,
    onSuccess: () => changed(done),
    onError: ({ message }) => toast({ message, color: 'error', autoClose: 10_000 }),
  });
}
