import type { Library } from '@respite/core/catalog/library';
import type { Listing } from '@respite/core/catalog/search';
import { memo, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { NeedCard } from '../../components/catalog/NeedCard';
import { ProgramRow } from '../../components/catalog/ProgramRow';
import { SessionRow } from '../../components/catalog/SessionRow';
import { dotted } from '../../components/catalog/wording';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePractice } from '../../hooks/usePractice';
import { space } from '../../theme';
import { CategoryGrid } from './CategoryGrid';
import { isNarrowed, type Row, type Selection, withHeadings } from './rows';

interface RowProps {
  row: Row;
  library: Library;
  completedIds: ReadonlySet<string>;
}

const ResultRow = memo(function ResultRow({ row, library, completedIds }: RowProps): ReactNode {
  if ('sessionIds' in row)
    return <ProgramRow library={library} program={row} completedIds={completedIds} />;
  if ('durationSec' in row) return <SessionRow session={row} done={completedIds.has(row.id)} />;
  return (
    <Text variant="h3" heading={2} style={styles.heading}>
      {row.heading}
    </Text>
  );
});

interface Props {
  library: Library;
  listings: Listing[];
  searching: boolean;
  selection: Selection;
  onSelect: (selection: Selection) => void;
  onShowAll: () => void;
}

export const Results = memo(function Results({
  library,
  listings,
  searching,
  selection,
  onSelect,
  onShowAll,
}: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const { completedIds } = usePractice();
  const list = useRef<FlatList<Row>>(null);
  const { category, favourites, length, level, objective, topic } = selection;
  const rows = useMemo(
    () => (searching || favourites ? listings : withHeadings(t, listings, { category })),
    [t, listings, searching, favourites, category],
  );
  const found = searching ? listings : null;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [found, selection]);

  useAnnouncement(searching ? t('explore.results', { count: listings.length }) : undefined);

  const filters = dotted(
    length && t(`explore.lengths.${length}`),
    level && t(`level.${level}`),
    objective,
    topic,
  );
  const showAll = { label: t('explore.showAll'), onPress: onShowAll };
  const header =
    searching || isNarrowed(selection) ? (
      <Column>
        {category === 'yoga' && !searching && <NeedCard />}
        {listings.length > 0 && (
          <Text variant="caption" color="secondary" role="status">
            {dotted(
              category && t(`category.${category}`),
              filters,
              t('explore.results', { count: listings.length }),
            )}
          </Text>
        )}
      </Column>
    ) : (
      <CategoryGrid library={library} onChoose={(chosen) => onSelect({ category: chosen })} />
    );
  const empty =
    favourites && !searching && !filters ? (
      <EmptyState
        icon="heart-outline"
        title={t('explore.noFavouritesTitle')}
        message={t('explore.noFavouritesMessage')}
        action={showAll}
      />
    ) : (
      <EmptyState
        icon="magnify"
        title={t('explore.noneTitle')}
        message={t('explore.noneMessage')}
        action={showAll}
      />
    );

  return (
    <FlatList
      // A fresh list draws its first rows alone, where a kept one would replace all five screens.
      key={String(searching)}
      ref={list}
      data={rows}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ResultRow row={item} library={library} completedIds={completedIds} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      // A browser takes the return to the top for a drag, and would blur the field at each key.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  // Not the container's `gap`, which a virtualised list leaves out of its row heights.
  row: { paddingBottom: space.md },
  heading: { marginTop: space.sm },
});
