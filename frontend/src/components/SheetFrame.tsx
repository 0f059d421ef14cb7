import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { alpha, layout, makeStyles, radius, space } from '../theme';

const CLOSING_DRAG = 90;

interface Props {
  /** Sits under the handle, and drags the sheet with it. */
  header: ReactNode;
  onClose: () => void;
}

/** A sheet's scrim and panel. Tapping the one or pulling the other down closes it. */
export function SheetFrame({ header, onClose, children }: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles();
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
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, { paddingTop: top + space.xxl }]}
    >
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <Animated.View entering={SlideInDown.duration(250)} style={styles.place}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: bottom + space.lg }, following]}
        >
          <GestureDetector gesture={pull}>
            <View>
              <View style={styles.handle} />
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  place: { width: '100%', maxWidth: layout.maxWidth, flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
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
