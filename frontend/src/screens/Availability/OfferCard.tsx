import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shortMoment } from '../../components/booking/wording';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export function OfferCard({ slots }: { slots: string[] }): ReactNode {
  const { t } = useTranslation('psychologist');
  const [first] = slots;
  return (
    <Card tone="brand">
      <Row gap="lg">
        <Text variant="display" color="brand">
          {slots.length}
        </Text>
        <Column gap="none" grow>
          <Text variant="label">{t('hours.offered', { count: slots.length })}</Text>
          <Text variant="small" color="secondary">
            {first ? t('hours.first', { when: shortMoment(first) }) : t('hours.noneOffered')}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
