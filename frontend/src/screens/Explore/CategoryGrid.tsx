import type { Library } from '@respite/core/catalog/library';
import { type Category, CATEGORIES } from '@respite/core/catalog/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid, CoverCard } from '../../components/catalog/CoverCard';
import { dotted } from '../../components/catalog/wording';
import { navigate } from '../../navigation/navigate';

interface Props {
  library: Library;
  onChoose: (category: Category) => void;
}

export function CategoryGrid({ library, onChoose }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const sessionsIn = (category: Category) =>
    library.sessions.filter((each) => each.category === category);
  const theme = library.themes[1] ?? library.themes[0];
  const others = CATEGORIES.filter((category) => category !== 'yoga').map(sessionsIn);
  return (
    <CardGrid>
      {theme && (
        <CoverCard
          item={theme}
          title={t('category.yoga')}
          line={dotted(
            t('classes', { count: sessionsIn('yoga').length }),
            t('yoga.themeCount', { count: library.themes.length }),
          )}
          coverHeight={140}
          onPress={() => navigate('Yoga')}
          style={{ width: '100%' }}
        />
      )}
      {others.map(
        ({ 0: first, length: count }) =>
          first && (
            <CoverCard
              key={first.category}
              item={first}
              coverHeight={96}
              title={t(`category.${first.category}`)}
              line={t('sessions', { count })}
              onPress={() => onChoose(first.category)}
            />
          ),
      )}
    </CardGrid>
  );
}
