import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogView } from '../../components/catalog/CatalogView';
import { Screen } from '../../components/Screen';
import { useCatalog } from '../../services/catalog';
import { Browser } from './Browser';

export default function Explore(): ReactNode {
  const { t } = useTranslation('catalog');
  const hasList = Boolean(useCatalog().data?.sessions.length);
  return (
    <Screen title={t('explore.title')} scroll={!hasList}>
      <CatalogView>{(library) => <Browser library={library} />}</CatalogView>
    </Screen>
  );
}
