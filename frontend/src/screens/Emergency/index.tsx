import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useEmergencyCountry } from '../../components/emergency/useEmergencyCountry';
import { Notice } from '../../components/Notice';
import { Point } from '../../components/Point';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { EMERGENCY_NUMBERS } from '../../config/emergencyNumbers';
import { space } from '../../theme';
import { CountryChoice } from './CountryChoice';

export default function Emergency(): ReactNode {
  const { t } = useTranslation('emergency');
  const country = useEmergencyCountry();
  const numbers = country && EMERGENCY_NUMBERS[country];
  const dialling = (number: string) => ({
    label: t('call', { number }),
    onPress: () =>
      Linking.openURL(`tel:${number.replaceAll(' ', '')}`).catch(() =>
        toast.error(t('cannotCall', { number })),
      ),
  });
  return (
    <Screen title={t('title')} offlineNotice={null}>
      <Column gap="sm" style={{ marginVertical: space.sm }}>
        <Text variant="h1" heading={2}>
          {t('heading')}
        </Text>
        <Text color="secondary">{t('intro')}</Text>
      </Column>
      <Card>
        <Point
          icon="ambulance"
          tone="error"
          title={t('dangerTitle')}
          text={t(numbers ? 'dangerMessage' : 'dangerUnknown')}
        />
        {numbers && <Button variant="danger" icon="phone" {...dialling(numbers.emergency)} />}
      </Card>
      {numbers?.crisis && (
        <Card>
          <Point icon="hand-heart-outline" title={t('crisisTitle')} text={t('crisisMessage')} />
          <Button variant="outline" icon="phone" {...dialling(numbers.crisis)} />
        </Card>
      )}
      <CountryChoice country={country} />
      <Notice icon="account-heart-outline" message={t('waiting')} />
    </Screen>
  );
}
