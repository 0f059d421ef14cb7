import type { Theme } from '@respite/core/catalog/entities';
import type { Library } from '@respite/core/catalog/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePractice } from '../../hooks/usePractice';
import { navigate } from '../../navigation/navigate';
import { Pill } from '../Pill';
import { CoverCard } from './CoverCard';

interface Props {
  library: Library;
  theme: Theme;
  style?: StyleProp<ViewStyle>;
}

export function ThemeCard({ library, theme, style }: Props): ReactNode {
  const { t } = useTranslation('catalog');
  const { completedIds } = usePractice();
  const classes = library.classesByTopic.get(theme.topic) ?? [];
  const progress = {
    done: classes.filter(({ id }) => completedIds.has(id)).length,
    total: classes.length,
  };
  const pill = (
    <Pill
      label={t('fraction', progress)}
      tone={progress.done > 0 ? 'success' : 'secondary'}
      icon={progress.done > 0 ? 'check' : undefined}
    />
  );
  return (
    <CoverCard
      item={theme}
      title={theme.topic}
      line={theme.purpose}
      badge={{ pill, label: t('doneOf', progress) }}
      onPress={() => navigate('YogaTheme', { themeId: theme.id })}
      style={style}
    />
  );
}
