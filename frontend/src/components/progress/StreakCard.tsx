import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../services/account';
import { useProgress } from '../../services/progress';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Flame } from './Flame';

function encouragement(current: number, best: number, practisedToday: boolean) {
  if (current === 0) return best === 0 ? 'first' : 'again';
  if (!practisedToday) return 'continue';
  if (current >= 30) return 'month';
  if (current >= 7) return 'week';
  return current >= 3 ? 'three' : 'done';
}

export function StreakCard(): ReactNode {
  const { t } = useTranslation('progress');
  const { hideStreak } = useUser();
  const { data, isFetching } = useProgress(useToday().slice(0, 7));
  if (hideStreak) return null;
  if (!data) return isFetching && <Skeleton height={114} />;

  const { currentStreak: count, bestStreak: best, practisedToday } = data;
  return (
    <Card>
      <Row accessible role="img" aria-label={t('streak.summary', { count, best })}>
        <Flame streak={count} />
        <Row grow wrap align="baseline" gap="sm">
          <Text variant="figure" color="brand">
            {count}
          </Text>
          <Text variant="label">{t('streak.days', { count })}</Text>
        </Row>
        <Column align="flex-end" gap="none">
          <Text variant="caption" color="secondary">
            {t('streak.best')}
          </Text>
          <Text variant="h4">{best}</Text>
        </Column>
      </Row>
      <Text variant="small" color="secondary">
        {t(`streak.${encouragement(count, best, practisedToday)}`)}
      </Text>
    </Card>
  );
}
