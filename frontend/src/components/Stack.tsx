import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...view }: Props): ReactNode {
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
  return <View {...view} style={[flow, grow && { flex: 1 }, style]} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...column
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...column}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
