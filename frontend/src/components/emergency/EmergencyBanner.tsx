import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EMERGENCY_NUMBERS } from '../../config/emergencyNumbers';
import { navigate } from '../../navigation/navigate';
import { space } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useEmergencyCountry } from './useEmergencyCountry';

export function EmergencyBanner(): ReactNode {
  const { t } = useTranslation('emergency');
  const country = useEmergencyCountry();
  return (
    <Card
      tone="warning"
      onPress={() => navigate('Emergency')}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md }}
    >
      <Icon name="lifebuoy" size={20} color="warning" />
      <Text variant="caption" style={{ flex: 1 }}>
        {country
          ? t('banner', { number: EMERGENCY_NUMBERS[country].emergency })
          : t('bannerUnknown')}
      </Text>
      <Icon name="chevron-right" size={20} color="warning" />
    </Card>
  );
}
