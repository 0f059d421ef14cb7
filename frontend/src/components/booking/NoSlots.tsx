import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigate } from '../../navigation/navigate';
import { EmptyState } from '../EmptyState';

export function NoSlots(): ReactNode {
  const { t } = useTranslation('booking');
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('noSlots')}
      action={{ label: t('support.chat'), onPress: () => navigate('Chat') }}
    />
  );
}
