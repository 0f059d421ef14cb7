import { CATEGORIES, type Category } from '@respite/core/catalog/vocabulary';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewInstance, View } from 'react-native';
import { Shelf } from '../../components/catalog/Shelf';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { useDesk } from '../../hooks/useDesk';
import { space } from '../../theme';
import type { Selection } from './rows';

const YOGA_FIRST = [...new Set(['yoga', ...CATEGORIES] as const)];
/** How much of the chips before the chosen one stays in view. */
const PEEK = 120;

interface Props {
  selection: Selection;
  onChange: (selection: Selection) => void;
}

export const CategoryChips = memo(function CategoryChips({
  selection,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const { category, favourites } = selection;
  const desk = useDesk();
  const shelf = useRef<ScrollViewInstance>(null);
  const places = useRef<Partial<Record<Category, number>>>({});
  // A category can also be chosen by its card, while its chip is out of sight.
  useEffect(() => {
    const x = category ? (places.current[category] ?? 0) - PEEK : 0;
    shelf.current?.scrollTo({ x, animated: false });
  }, [category]);
  // A topic, objective or level of one category would empty the next.
  const choose = (choice: Selection) => () => onChange({ length: selection.length, ...choice });
  return (
    <Shelf ref={shelf}>
      <Row
        wrap={desk}
        gap="none"
        role="radiogroup"
        aria-label={t('explore.categories')}
        style={{ flexShrink: 1, columnGap: space.sm }}
      >
        <Chip
          role="radio"
          label={t('explore.all')}
          selected={!category && !favourites}
          onPress={choose({})}
        />
        <Chip
          role="radio"
          icon="heart-outline"
          label={t('explore.favourites')}
          selected={Boolean(favourites)}
          onPress={choose({ favourites: true })}
        />
        {YOGA_FIRST.map((each) => (
          <View
            key={each}
            onLayout={({ nativeEvent }) => (places.current[each] = nativeEvent.layout.x)}
          >
            <Chip
              role="radio"
              label={t(`category.${each}`)}
              selected={each === category}
              onPress={choose({ category: each })}
            />
          </View>
        ))}
      </Row>
    </Shelf>
  );
});
