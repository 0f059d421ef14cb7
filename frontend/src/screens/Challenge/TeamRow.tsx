import type { Metric, Standing } from '@respite/core/challenges/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { amountOf, figureOf } from '../../components/challenge/wording';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles, radius, space } from '../../theme';

interface Props {
  standing: Standing;
  metric: Metric;
  place: number;
  own: boolean;
}

export function TeamRow({ standing: { name, score }, metric, place, own }: Props): ReactNode {
  const { t } = useTranslation('challenges');
  const styles = useStyles();
  const leading = place === 1 && Boolean(score);
  const amount = score === null ? t('leaderboard.hidden') : amountOf(metric, score);
  const spoken = [
    score !== null && t('leaderboard.place', { place }),
    name,
    own && t('leaderboard.yours'),
    amount,
  ];
  return (
    <Row
      accessible
      role="listitem"
      aria-label={spoken.filter(Boolean).join(', ')}
      style={[styles.row, own && styles.own]}
    >
      <View style={[styles.place, leading && styles.leading]}>
        {score === null ? (
          <Icon name="eye-off-outline" size={16} color="secondary" />
        ) : (
          <Text
            variant="chip"
            color={leading ? 'onBrand' : 'secondary'}
            maxFontSizeMultiplier={1.3}
          >
            {place}
          </Text>
        )}
      </View>
      <Column gap="none" grow>
        <Text variant="label">{name}</Text>
        {own && (
          <Text variant="caption" color="brand">
            {t('leaderboard.yours')}
          </Text>
        )}
      </Column>
      <Text
        variant={score === null ? 'caption' : 'label'}
        color={score === null ? 'secondary' : 'text'}
        style={styles.amount}
      >
        {score === null ? amount : figureOf(metric, score)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  row: {
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  own: { backgroundColor: tints.brand },
  place: {
    width: 32,
    height: 32,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  leading: { backgroundColor: colors.brand },
  amount: { maxWidth: '45%', textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
