import { Button, Skeleton, Stack } from '@mantine/core';
import { IconCloudOff } from '@tabler/icons-react';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Empty } from './Empty';
import { Problem } from './Problem';

interface Props<Data> {
  query: UseQueryResult<Data> | UseInfiniteQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's loading and failed states, and the button that continues a long list. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) {
    return (
      <>
        <Problem error={query.error} />
        {children(query.data)}
        {'hasNextPage' in query && query.hasNextPage && (
          <Button
            variant="light"
            loading={query.isFetchingNextPage}
            onClick={() => query.fetchNextPage()}
          >
            Show more
          </Button>
        )}
      </>
    );
  }
  if (query.error) {
    return (
      <Empty icon={IconCloudOff} title="This could not be loaded" text={query.error.message}>
        <Button variant="light" onClick={() => query.refetch()}>
          Try again
        </Button>
      </Empty>
    );
  }
  return (
    <Stack gap="sm" role="status" aria-label="Loading">
      {[0, 1, 2].map((row) => (
        <Skeleton key={row} h={44} />
      ))}
    </Stack>
  );
}
