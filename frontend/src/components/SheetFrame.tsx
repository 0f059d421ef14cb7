import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Modal as PaperModal } from 'react-native-paper';
import Animated, {
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDesk } from '../hooks/useDesk';
import { alpha, layout, makeStyles, radius, space } from '../theme';

const CLOSING_DRAG = 90;
const DIALOG_WIDTH = 480;

interface Props {
  /** Sits under the handle, and drags the sheet with it. */
  header: ReactNode;
  onClose: () => void;
}

/**
 * A sheet's scrim and panel. Tapping the one or pulling the other down closes it. On a
 * desk it is a dialog in the middle.
 */
export function SheetFrame({ header, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const desk = useDesk();
  const width = Math.min(useWindowDimensions().width, desk ? DIALOG_WIDTH : layout.maxWidth);
  const { top, bottom } = useSafeAreaInsets();
  const pulled = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const pull = usePanGesture({
    runOnJS: true,
    activeOffsetY: space.sm,
    onUpdate: ({ translationY }) => pulled.set(Math.max(0, translationY)),
    onDeactivate({ translationY }) {
      if (translationY > CLOSING_DRAG) onClose();
      pulled.set(withSpring(0));
    },
  });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <PaperModal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={t('dismiss')}
          style={[{ marginTop: top + layout.touch }, desk ? styles.middle : styles.low]}
          contentContainerStyle={[styles.surface, { width }]}
        >
          <Animated.View
            entering={desk ? FadeIn.duration(150) : SlideInDown.duration(250)}
            style={styles.shrink}
          >
            <Animated.View
              style={[
                styles.panel,
                { paddingBottom: bottom + space.lg },
                desk && styles.dialog,
                following,
              ]}
            >
              <GestureDetector gesture={pull}>
                <View>
                  {!desk && <View style={styles.handle} />}
                  {header}
                </View>
              </GestureDetector>
              {children}
            </Animated.View>
          </Animated.View>
        </PaperModal>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  low: { marginBottom: 0, justifyContent: 'flex-end', alignItems: 'center' },
  middle: { marginBottom: layout.touch, alignItems: 'center' },
  // On iOS Paper makes two views of it, and gives the inner one only the `max` sizes.
  surface: { maxHeight: '100%', flexShrink: 1 },
  shrink: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  dialog: {
    paddingTop: space.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: 2,
    marginTop: 10,
    marginBottom: space.xs,
    alignSelf: 'center',
    backgroundColor: alpha(colors.outline, 0.4),
  },
}));
