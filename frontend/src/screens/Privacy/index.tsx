import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployerView } from '../../components/account/EmployerView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

export default function Privacy(): ReactNode {
  const { t } = useTranslation('joining');
  return (
    <Screen title={t('steps.consent.title')} offlineNotice={null}>
      <EmployerView />
      <Text variant="caption" color="secondary">
        {t('employer.health')}
      </Text>
    </Screen>
  );
}
