import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogView, NoClasses } from '../../components/catalog/CatalogView';
import { CardGrid } from '../../components/catalog/CoverCard';
import { NeedCard } from '../../components/catalog/NeedCard';
import { ThemeCard } from '../../components/catalog/ThemeCard';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { FittingClasses } from './FittingClasses';

export default function Yoga(): ReactNode {
  const { t } = useTranslation('catalog');
  return (
    <Screen title={t('category.yoga')} subtitle={t('yoga.subtitle')}>
      <CatalogView>
        {(library) =>
          library.themes.length === 0 ? (
            <NoClasses />
          ) : (
            <>
              <NeedCard />
              <Section title={t('yoga.themes')}>
                <CardGrid>
                  {library.themes.map((theme) => (
                    <ThemeCard key={theme.id} library={library} theme={theme} />
                  ))}
                </CardGrid>
              </Section>
              <FittingClasses library={library} />
            </>
          )
        }
      </CatalogView>
    </Screen>
  );
}
