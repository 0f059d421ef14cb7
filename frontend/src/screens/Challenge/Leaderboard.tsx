import type { ChallengeDetail } from '@respite/core/challenges/api';
import { MIN_GROUP_SIZE } from '@respite/core/challenges/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { TeamRow } from './TeamRow';

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

export function Leaderboard({ challenge }: { challenge: ChallengeDetail }): ReactNode {
  const { t } = useTranslation('challenges');
  const [shown, setShown] = useState(FIRST_ROWS);
  const { leaderboard, metric, myTeam } = challenge;
  if (leaderboard.length === 0) return null;

  const rows = leaderboard.filter(({ teamId }, index) => index < shown || teamId === myTeam?.id);
  const scores = leaderboard.map(({ score }) => score);
  return (
    <Section title={t('leaderboard.title')}>
      <Card style={{ padding: space.sm, gap: 0 }}>
        <Text variant="caption" color="secondary" style={styles.unit}>
          {t(`leaderboard.hint.${metric}`)}
        </Text>
        {/* Once joined, the screen may hold no control, and a keyboard needs one to scroll it. */}
        <Column role="list" gap="none" tabIndex={0}>
          {rows.map((standing) => (
            <TeamRow
              key={standing.teamId}
              standing={standing}
              metric={metric}
              // Equal scores share a place.
              place={scores.indexOf(standing.score) + 1}
              own={standing.teamId === myTeam?.id}
            />
          ))}
        </Column>
        {rows.length < leaderboard.length && (
          <Button
            variant="text"
            label={t('leaderboard.more')}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        )}
      </Card>
      {scores.includes(null) && (
        <Text variant="caption" color="secondary">
          {t('leaderboard.hiddenHint', { minimum: MIN_GROUP_SIZE })}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  unit: { paddingHorizontal: space.md, paddingVertical: space.sm, textAlign: 'right' },
});
