import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';
import { useDesk } from '../../hooks/useDesk';
import { space } from '../../theme';
import { Row } from '../Stack';

/** A row that scrolls sideways, out to the screen's edges, with room for its cards' shadows. */
export function Shelf({
  ref,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollViewInstance> }>): ReactNode {
  // A mouse cannot scroll sideways.
  if (useDesk())
    return (
      <Row wrap align="stretch">
        {children}
      </Row>
    );
  return (
    <ScrollView
      ref={ref}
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
