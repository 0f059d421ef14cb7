import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** A row that scrolls sideways, out to the screen's edges, with room for its cards' shadows. */
export function Shelf({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.shelf}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginBottom: -space.md },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
});
