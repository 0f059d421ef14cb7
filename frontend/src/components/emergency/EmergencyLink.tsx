import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigate } from '../../navigation/navigate';
import { Button } from '../Button';

export function EmergencyLink(): ReactNode {
  const { t } = useTranslation('emergency');
  return (
    <Button
      variant="quiet"
      icon="lifebuoy"
      label={t('link')}
      onPress={() => navigate('Emergency')}
    />
  );
}
