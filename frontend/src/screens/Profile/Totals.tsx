import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { useProgress } from '../../services/progress';

export function Totals(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'profile' });
  const { data, isFetching } = useProgress(useToday().slice(0, 7));
  if (!data) return isFetching && <Skeleton height={92} />;
  const totals = [
    ['timer-outline', t('minutes'), data.totalMinutes],
    ['calendar-check-outline', t('days'), data.days.length],
  ] as const;
  return (
    <Row align="stretch">
      {totals.map(([icon, label, value]) => (
        <Card
          key={icon}
          accessible
          role="img"
          aria-label={t('total', { label, value })}
          style={{ flex: 1 }}
        >
          <Column gap="xs">
            <Row justify="space-between" gap="xs" wrap>
              <Text variant="figure">{value.toLocaleString()}</Text>
              <IconTile name={icon} size={34} />
            </Row>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}
