import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedCard } from '../../components/catalog/NeedCard';
import { Shelf } from '../../components/catalog/Shelf';
import { ThemeCard } from '../../components/catalog/ThemeCard';
import { Section } from '../../components/Section';
import { useDesk } from '../../hooks/useDesk';
import { navigate } from '../../navigation/navigate';
import { useCatalog } from '../../services/catalog';

const SHOWN = 6;

export function YogaShelf(): ReactNode {
  const { t } = useTranslation('catalog');
  const library = useCatalog().data;
  const desk = useDesk();
  if (!library?.themes.length) return null;
  return (
    <Section
      title={t('home.yoga')}
      action={{ label: t('home.allYoga'), onPress: () => navigate('Yoga') }}
    >
      <Shelf>
        {library.themes.slice(0, SHOWN).map((theme) => (
          <ThemeCard
            key={theme.id}
            library={library}
            theme={theme}
            style={{ width: desk ? 181 : 156 }}
          />
        ))}
      </Shelf>
      <NeedCard />
    </Section>
  );
}
