import type { ComponentRef, PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { space } from '../../theme';

interface Props {
  label: string;
  /** For the gaps. */
  style: StyleProp<ViewStyle>;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** Choices in a line that scrolls from edge to edge. At a desk it wraps: a mouse cannot swipe. */
export function ChoiceStrip({ label, style, ref, children }: PropsWithChildren<Props>): ReactNode {
  const group = { role: 'radiogroup', 'aria-label': label, children } as const;
  if (useDesk()) return <View {...group} style={[styles.wrapping, style]} />;
  return (
    <ScrollView
      {...group}
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={[styles.line, style]}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  line: { flexGrow: 1, paddingHorizontal: space.lg },
});
