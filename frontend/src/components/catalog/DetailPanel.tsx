import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Cover } from './Cover';

interface Props {
  item: ComponentProps<typeof Cover>['item'];
  title: string;
  description: string;
}

/** The head of a session, a program or a theme. Its children are pills. */
export function DetailPanel({
  item,
  title,
  description,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <Column>
      <Cover item={item} iconSize={72} style={styles.cover} />
      <Text variant="h1" heading={1}>
        {title}
      </Text>
      <Row wrap gap="sm">
        {children}
      </Row>
      {description ? <Text color="secondary">{description}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { height: 184, borderRadius: radius.cover, marginBottom: space.xs },
});
