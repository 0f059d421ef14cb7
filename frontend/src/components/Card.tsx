import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { alpha, makeStyles, radius, space, useTheme, type Tone } from '../theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** Makes it an accent card: tinted, with a hairline. */
  tone?: Tone;
  onPress?: () => void;
}

export function Card({ tone, onPress, style, ...view }: Props): ReactNode {
  const { colors, tints } = useTheme();
  const styles = useStyles();
  const surface = tone
    ? { backgroundColor: tints[tone], borderColor: alpha(colors[tone], 0.2), borderWidth: 1 }
    : styles.raised;
  const look = [styles.card, surface, style];
  return onPress ? (
    <Touchable {...view} onPress={onPress} style={look} />
  ) : (
    <View {...view} style={look} />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: { borderRadius: radius.card, padding: 18, gap: space.md },
  raised: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
