import type { Library } from '@respite/core/catalog/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigate } from '../../navigation/navigate';
import { useCatalog } from '../../services/catalog';
import { EmptyState } from '../EmptyState';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { Skeleton } from '../Skeleton';

function CatalogSkeleton(): ReactNode {
  return [200, 84, 84].map((height, at) => <Skeleton key={at} height={height} />);
}

export function NoClasses(): ReactNode {
  const { t } = useTranslation('catalog');
  return <EmptyState icon="sprout" title={t('emptyTitle')} message={t('emptyMessage')} />;
}

/** The library, or its loading, failed, offline or empty state. */
export function CatalogView({
  children,
}: {
  children: (library: Library) => ReactNode;
}): ReactNode {
  return (
    <QueryView query={useCatalog()} skeleton={<CatalogSkeleton />}>
      {(library) => (library.sessions.length > 0 ? children(library) : <NoClasses />)}
    </QueryView>
  );
}

/** In place of a screen whose subject is not in the catalog: not loaded yet, newer than it, or withdrawn. */
export function Missing(): ReactNode {
  const { t } = useTranslation('catalog');
  const query = useCatalog();
  const mayArrive = query.isFetching || query.isPaused || query.isError;
  return (
    <Screen>
      <QueryView
        query={{ ...query, data: mayArrive ? undefined : query.data }}
        skeleton={<CatalogSkeleton />}
      >
        {() => (
          <EmptyState
            icon="archive-outline"
            tone="secondary"
            title={t('goneTitle')}
            message={t('goneMessage')}
            action={{ label: t('goneAction'), onPress: () => navigate('Explore') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
