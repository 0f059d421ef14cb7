import { CATEGORIES } from '@respite/core/catalog/vocabulary';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Shelf } from '../../components/catalog/Shelf';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import type { Selection } from './rows';

const YOGA_FIRST = [...new Set(['yoga', ...CATEGORIES] as const)];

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
  // A topic, objective or level of one category would empty the next.
  const choose = (choice: Selection) => () => onChange({ length: selection.length, ...choice });
  return (
    <Shelf>
      <Row gap="sm" role="radiogroup" aria-label={t('explore.categories')}>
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
          <Chip
            key={each}
            role="radio"
            label={t(`category.${each}`)}
            selected={each === category}
            onPress={choose({ category: each })}
          />
        ))}
      </Row>
    </Shelf>
  );
});
