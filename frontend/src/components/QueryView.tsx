import type { UseQueryResult } from '@tanstack/react-query';
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../services/errors';
import { EmptyState } from './EmptyState';
import { OfflineSaid } from './Screen';
import { Skeleton } from './Skeleton';
import { Column } from './Stack';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

function Offline(): ReactNode {
  const { t } = useTranslation();
  const tell = useContext(OfflineSaid);
  useLayoutEffect(() => {
    tell?.((count) => count + 1);
    return () => tell?.((count) => count - 1);
  }, [tell]);
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="secondary"
      title={t('offlineTitle')}
      message={t('offlineMessage')}
    />
  );
}

/** A query's data, saved data included; failing that, its offline, failed or loading state. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <Offline />;
  if (query.error) {
    const action = { label: t('retry'), onPress: () => query.refetch(), busy: query.isFetching };
    return (
      <EmptyState
        icon="weather-cloudy"
        title={t('failedTitle')}
        message={messageOf(query.error)}
        action={action}
      />
    );
  }
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {skeleton ?? [0, 1, 2].map((row) => <Skeleton key={row} />)}
    </Column>
  );
}
