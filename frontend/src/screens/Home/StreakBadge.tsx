import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Flame } from '../../components/progress/Flame';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../services/account';
import { useProgress } from '../../services/progress';

export function StreakBadge(): ReactNode {
  const { t } = useTranslation('progress');
  const { hideStreak } = useUser();
  const { data } = useProgress(useToday().slice(0, 7));
  if (hideStreak || !data) return null;
  const { currentStreak: count, bestStreak: best } = data;
  return (
    <Row gap="xs" accessible role="img" aria-label={t('streak.summary', { count, best })}>
      <Flame streak={count} size={28} />
      <Text variant="title" color={count > 0 ? 'text' : 'secondary'}>
        {count}
      </Text>
    </Row>
  );
}
