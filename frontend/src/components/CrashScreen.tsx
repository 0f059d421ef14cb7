import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <EmptyState
        icon="weather-cloudy"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: t('retry'), onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}
