import { passes } from '@respite/core/catalog/filters';
import type { Library } from '@respite/core/catalog/library';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { useCatalogSearch } from '../../hooks/useCatalogSearch';
import { useMarks } from '../../services/marks';
import { space } from '../../theme';
import { CategoryChips } from './CategoryChips';
import { FilterButton } from './FilterButton';
import { Results } from './Results';
import { poolOf, type Selection } from './rows';
import { SearchField } from './SearchField';

export function Browser({ library }: { library: Library }): ReactNode {
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<Selection>({});
  const { favouriteIds } = useMarks();
  // The field answers each key at once, and the list follows when there is time.
  const found = useDeferredValue(useCatalogSearch(library, query));
  const favourites = selection.favourites ? favouriteIds : undefined;
  const pool = useMemo(() => poolOf(library, found, favourites), [library, found, favourites]);
  const listings = useMemo(() => pool.filter((each) => passes(each, selection)), [pool, selection]);
  const showAll = useCallback(() => {
    setQuery('');
    setSelection({});
  }, []);

  return (
    <>
      <Column gap="xs" style={styles.controls}>
        <Row gap="sm">
          <SearchField value={query} onChange={setQuery} />
          <FilterButton
            pool={pool}
            count={listings.length}
            selection={selection}
            onChange={setSelection}
          />
        </Row>
        <CategoryChips selection={selection} onChange={setSelection} />
      </Column>
      <Results
        library={library}
        listings={listings}
        searching={found !== null}
        selection={selection}
        onSelect={setSelection}
        onShowAll={showAll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
