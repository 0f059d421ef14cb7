import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, space } from '../../theme';
import { Card } from '../Card';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Cover } from './Cover';

interface Props {
  item: ComponentProps<typeof Cover>['item'];
  title: string;
  line: string;
  /** A pill for the cover's corner, and its words for screen readers. */
  badge?: { pill: ReactNode; label: string };
  coverHeight?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function CoverCard({
  item,
  title,
  line,
  badge,
  coverHeight = 120,
  onPress,
  style,
}: Props): ReactNode {
  const name = [title, line, badge?.label].filter(Boolean).join(', ');
  return (
    <Card aria-label={name} onPress={onPress} style={[styles.card, style]}>
      <Cover
        item={item}
        iconSize={coverHeight * 0.4}
        style={[styles.cover, { height: coverHeight }]}
      />
      <Column gap="none" style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={4}>
          {line}
        </Text>
      </Column>
      {badge && <View style={styles.badge}>{badge.pill}</View>}
    </Card>
  );
}

/** Lays cards out in two columns. */
export function CardGrid({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { width: '48.3%', padding: 0, gap: 0, borderRadius: radius.cover },
  cover: { borderRadius: 0, borderTopLeftRadius: radius.cover, borderTopRightRadius: radius.cover },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
  words: { padding: space.md },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
});
