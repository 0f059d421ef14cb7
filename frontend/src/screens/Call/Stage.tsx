import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Feed } from '../../device/Feed';
import { Gradient } from '../../device/Gradient';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CallState } from '../../services/call/session';
import { alpha, makeStyles, space, useTheme } from '../../theme';

const PORTRAIT = 112;

/** About six breaths a minute, a pace that calms someone who is waiting. */
const breathing = {
  animationName: { from: { transform: [{ scale: 0.84 }] }, to: { transform: [{ scale: 1.14 }] } },
  animationDuration: 5000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
} as const;

interface Props {
  call: CallState;
  person: { name: string; uri: string | null };
  audioOnly: boolean;
}

function situationOf({ phase, theirStatus }: CallState, audioOnly: boolean) {
  if (phase === 'over' || phase === 'replaced') return 'left';
  if (phase !== 'connected') return phase;
  if (audioOnly) return 'audioOnly';
  return theirStatus?.cameraOn === false ? 'cameraOff' : undefined;
}

/** The other person: their picture or, without one, why there is none. */
export function Stage({ call, person, audioOnly }: Props): ReactNode {
  const { t } = useTranslation('call');
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const { width, height } = useWindowDimensions();
  const still = useReducedMotion();
  const { name, uri } = person;
  const situation = situationOf(call, audioOnly);
  const title = situation && t(`stage.${situation}.title`, { name });
  useAnnouncement(title ?? t('stage.connected', { name }));

  const { video } = call.incoming;
  return (
    <View style={StyleSheet.absoluteFill}>
      {/* Mounted while connecting too, so that the very first frame is drawn. */}
      {video && (!situation || situation === 'connecting') && (
        <View
          accessible
          role="img"
          aria-label={t('theirPicture', { name })}
          aria-hidden={Boolean(situation)}
          style={StyleSheet.absoluteFill}
        >
          <Feed track={video} fit={height > width ? 'cover' : 'contain'} />
        </View>
      )}
      {situation && (
        <Gradient colors={[tints.brand, colors.page, colors.page]} style={styles.veil}>
          <View style={styles.portrait}>
            <Animated.View style={[styles.halo, situation === 'waiting' && !still && breathing]} />
            <Avatar name={name} uri={uri} size={PORTRAIT} />
          </View>
          <Column role="status" gap="xs" style={styles.words}>
            <Text variant="h2" center>
              {title}
            </Text>
            <Text color="secondary" center>
              {t(`stage.${situation}.message`, { name })}
            </Text>
          </Column>
        </Gradient>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  veil: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  portrait: { padding: space.xxl },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: PORTRAIT / 2,
    backgroundColor: alpha(colors.brand, 0.1),
  },
  words: { maxWidth: 340, paddingHorizontal: space.lg },
}));
