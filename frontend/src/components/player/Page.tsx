import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gradient } from '../../device/Gradient';
import { layout, space } from '../../theme';
import { Column } from '../Stack';
import { useStage } from './useStage';

interface Props {
  /** Stays above the scrolling content. */
  top: ReactNode;
  /** Stays below it. */
  footer?: ReactNode;
  backdrop?: readonly string[];
}

/** The player's page. On a small screen or with large text, its middle scrolls. */
export function Page({ top, footer, backdrop, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <View style={[styles.fill, useStage().safeArea]}>
      {backdrop && <Gradient vertical colors={backdrop} style={StyleSheet.absoluteFill} />}
      {top}
      <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
      {footer ? (
        <Column gap="sm" style={[styles.column, styles.footer]}>
          {footer}
        </Column>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: layout.maxWidth,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
  },
  content: { flexGrow: 1, gap: space.lg, paddingVertical: space.lg },
  footer: { paddingBottom: space.lg },
});
