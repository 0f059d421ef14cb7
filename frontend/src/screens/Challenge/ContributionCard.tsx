import type { ChallengeDetail } from '@respite/core/challenges/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { amountOf } from '../../components/challenge/wording';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/Progress';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

export function ContributionCard({ challenge }: { challenge: ChallengeDetail }): ReactNode {
  const { t } = useTranslation('challenges');
  const { metric, goal, myTotal, myToday, phase } = challenge;
  const reached = myTotal >= goal;
  return (
    <Card>
      <Row gap="lg">
        <Column gap="none" grow>
          <Text variant="caption" color="secondary">
            {t('mine')}
          </Text>
          <Text variant="figure">{amountOf(metric, myTotal)}</Text>
          {phase === 'active' && (
            <Text variant="small" color="secondary">
              {t('today', { amount: amountOf(metric, myToday) })}
            </Text>
          )}
        </Column>
        <ProgressRing
          size={72}
          value={myTotal / goal}
          label={t(reached ? 'reached' : 'progress')}
          color={reached ? 'success' : 'brand'}
        >
          {reached ? (
            <Icon name="check-bold" size={28} color="success" />
          ) : (
            <Text variant="label" color="brand" maxFontSizeMultiplier={1.3}>
              {t('percent', { percent: Math.floor((100 * myTotal) / goal) })}
            </Text>
          )}
        </ProgressRing>
      </Row>
    </Card>
  );
}
