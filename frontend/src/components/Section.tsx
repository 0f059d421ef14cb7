import type { PropsWithChildren, ReactNode } from 'react';
import { space } from '../theme';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function Section({ title, action, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <Column style={{ marginTop: space.md }}>
      <Row>
        <Text variant="h3" heading={2} style={{ flex: 1 }}>
          {title}
        </Text>
        {action && (
          <Button
            variant="text"
            {...action}
            style={{ marginVertical: -10, marginRight: -space.md }}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}
