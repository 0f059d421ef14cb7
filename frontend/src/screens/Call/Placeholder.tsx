import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { alpha, makeStyles, space } from '../../theme';
import type { Situation } from './situation';

const PORTRAIT = 112;

/** On a shorter screen, the words need the portrait's room. */
const PORTRAIT_FROM_HEIGHT = 640;

/** About six breaths a minute, a pace that calms someone who is waiting. */
const breathing = {
  animationName: { from: { transform: [{ scale: 0.84 }] }, to: { transform: [{ scale: 1.14 }] } },
  animationDuration: 5000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface Props {
  person: { name: string; uri: string | null };
  situation: Situation;
}

/** Stands in for the other person's picture, and says why. */
export function Placeholder({ person, situation }: Props): ReactNode {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const still = useReducedMotion();
  const title = t(`stage.${situation}.title`, { name: person.name });
  const message = t(`stage.${situation}.message`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollView contentContainerStyle={styles.centre}>
      {height / fontScale >= PORTRAIT_FROM_HEIGHT && (
        <View style={styles.portrait}>
          <Animated.View style={[styles.halo, situation === 'waiting' && !still && breathing]} />
          <Avatar {...person} size={PORTRAIT} />
        </View>
      )}
      <Column role="status" gap="xs" style={styles.words}>
        <Text variant="h2" center>
          {title}
        </Text>
        <Text color="secondary" center>
          {message}
        </Text>
      </Column>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  portrait: { padding: space.xxl },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: PORTRAIT / 2,
    backgroundColor: alpha(colors.brand, 0.1),
  },
  words: { maxWidth: 310 },
}));
