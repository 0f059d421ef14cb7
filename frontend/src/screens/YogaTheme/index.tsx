import { nextInTheme } from '@respite/core/catalog/next-class';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '../../components/catalog/CatalogView';
import { PathScreen } from '../../components/catalog/PathScreen';
import { usePractice } from '../../hooks/usePractice';
import { useParams } from '../../navigation/navigate';
import { useCatalog } from '../../services/catalog';

export default function YogaTheme(): ReactNode {
  const { t } = useTranslation('catalog');
  const { themeId } = useParams<'YogaTheme'>();
  const library = useCatalog().data;
  const practice = usePractice();
  const theme = library?.themes.find(({ id }) => id === themeId);
  const classes = theme && library?.classesByTopic.get(theme.topic);
  if (!classes) return <Missing />;
  return (
    <PathScreen
      kind={t('yoga.theme')}
      item={theme}
      title={theme.topic}
      description={theme.purpose}
      sessions={classes}
      next={nextInTheme(classes, practice)}
    />
  );
}
