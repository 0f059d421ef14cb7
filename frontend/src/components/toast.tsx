import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useDesk } from '../hooks/useDesk';
import { layout, makeStyles, radius, space, useTheme, type Tone } from '../theme';
import { createSignal } from './signal';
import { Text } from './Text';

const shown = createSignal<{ message: string; tone: Tone }>();
const show = (tone: Tone) => (message: string) => shown.set({ message, tone });

export const toast = { info: show('brand'), success: show('success'), error: show('error') };

export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const desk = useDesk();
  const current = shown.useValue();
  useAnnouncement(current?.message);
  useEffect(() => {
    if (!current) return;
    // Three seconds, and longer for what takes longer to read.
    const timer = setTimeout(() => shown.set(null), Math.max(3000, current.message.length * 70));
    return () => clearTimeout(timer);
  }, [current]);
  return (
    <View role="status" style={[styles.host, { top: top + space.sm }, desk && styles.corner]}>
      {current && (
        <Animated.View entering={FadeInUp.duration(200)} style={styles.toast}>
          <View style={[styles.stripe, { backgroundColor: colors[current.tone] }]} />
          <Text variant="label" style={styles.message}>
            {current.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
    zIndex: 10_000,
  },
  corner: { alignItems: 'flex-end', marginTop: space.sm },
  toast: {
    width: '100%',
    maxWidth: layout.formWidth,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  stripe: { width: 4, borderRadius: 2 },
  message: { flex: 1, paddingVertical: 2 },
}));
