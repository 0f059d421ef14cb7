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
  return (
    <CardGrid>
      <CoverCard
        item={library.themes[1] ?? sessionsIn('yoga')[0] ?? { category: 'yoga' }}
        title={t('category.yoga')}
        line={dotted(
          t('classes', { count: sessionsIn('yoga').length }),
          t('yoga.themeCount', { count: library.themes.length }),
        )}
        onPress={() => navigate('Yoga')}
        style={{ width: '100%' }}
      />
      {CATEGORIES.filter((category) => category !== 'yoga').map((category) => (
        <CoverCard
          key={category}
          item={sessionsIn(category)[0] ?? { category }}
          coverHeight={96}
          title={t(`category.${category}`)}
          line={t('sessions', { count: sessionsIn(category).length })}
          onPress={() => onChoose(category)}
        />
      ))}
    </CardGrid>
  );
}
