import type { MemberChallenge } from '@respite/core/challenges/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { navigate } from '../../navigation/navigate';
import { Card } from '../Card';
import { Icon, IconTile } from '../Icon';
import { Pill } from '../Pill';
import { ProgressBar } from '../Progress';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { amountOf, figureOf, METRIC_ICONS, timingOf } from './wording';

function OwnPart({ challenge }: { challenge: MemberChallenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const { metric, goal, myTotal, joined, phase } = challenge;
  if (!joined && phase === 'ended') return null;
  if (!joined || phase === 'upcoming') {
    return (
      <Row wrap gap="sm">
        <Pill
          label={t(joined ? 'joined' : 'open')}
          tone={joined ? 'success' : 'brand'}
          icon={joined ? 'check' : 'plus'}
        />
        <Pill label={t('goal', { amount: amountOf(metric, goal) })} tone="secondary" />
      </Row>
    );
  }
  const color = myTotal >= goal ? 'success' : 'brand';
  return (
    <Column gap="sm">
      <ProgressBar value={myTotal / goal} label={t('progress')} color={color} />
      <Text variant="small" color="secondary">
        <Text variant="label" color={color}>
          {figureOf(metric, myTotal)}
        </Text>{' '}
        {t('ofGoal', { amount: amountOf(metric, goal) })}
      </Text>
    </Column>
  );
}

export function ChallengeCard({ challenge }: { challenge: MemberChallenge }): ReactNode {
  const today = useToday();
  const { id, title, metric, phase } = challenge;
  return (
    <Card onPress={() => navigate('Challenge', { challengeId: id })}>
      <Row>
        <IconTile
          name={METRIC_ICONS[metric]}
          tone={phase === 'ended' ? 'secondary' : 'brand'}
          size={48}
        />
        <Column gap="none" grow>
          <Text variant="h4" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {timingOf(challenge, today)}
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="secondary" />
      </Row>
      <OwnPart challenge={challenge} />
    </Card>
  );
}
