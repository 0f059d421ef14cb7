import type { ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** Scrolls by keyboard too, and lets a tap reach its button while a phone's keyboard is open. */
export function Scroller(scroll: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...(Platform.OS === 'web' && { tabIndex: 0, dataSet: { scroller: '' } })}
      {...scroll}
    />
  );
}
