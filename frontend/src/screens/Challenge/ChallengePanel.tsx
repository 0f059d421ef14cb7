import type { ChallengeDetail } from '@respite/core/challenges/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { amountOf, METRIC_ICONS, shortDate, timingOf } from '../../components/challenge/wording';
import { Icon, type IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Gradient } from '../../device/Gradient';
import { useToday } from '../../hooks/useToday';
import { radius, space, useTheme } from '../../theme';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color="white" />
      <Text variant="label" color="white" style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  );
}

export function ChallengePanel({ challenge }: { challenge: ChallengeDetail }): ReactNode {
  const { t } = useTranslation('challenges');
  const { gradients } = useTheme();
  const today = useToday();
  const { title, metric, goal, startDate, endDate, joined, myTeam } = challenge;
  return (
    <Gradient
      colors={gradients.signature}
      style={{ borderRadius: radius.cover, padding: space.xl, gap: space.md }}
    >
      <Row wrap gap="sm">
        <Pill icon="clock-outline" label={timingOf(challenge, today)} />
        {joined && <Pill icon="check" tone="success" label={t('joined')} />}
      </Row>
      <Text variant="h2" color="white" heading={2}>
        {title}
      </Text>
      <Column gap="sm">
        <Fact icon={METRIC_ICONS[metric]} text={t('goal', { amount: amountOf(metric, goal) })} />
        <Fact
          icon="calendar-blank-outline"
          text={t('dates', { start: shortDate(startDate), end: shortDate(endDate) })}
        />
        {myTeam && <Fact icon="account-group-outline" text={myTeam.name} />}
      </Column>
    </Gradient>
  );
}
