import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigate } from '../../navigation/navigate';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function NeedCard(): ReactNode {
  const { t } = useTranslation('catalog');
  return (
    <Card tone="brand" onPress={() => navigate('YogaNeed')}>
      <Row>
        <Icon name="human-handsup" size={32} color="brand" />
        <Column gap="none" grow>
          <Text variant="h4">{t('need.title')}</Text>
          <Text variant="small" color="secondary">
            {t('need.invitation')}
          </Text>
        </Column>
        <Icon name="chevron-right" color="brand" />
      </Row>
    </Card>
  );
}
