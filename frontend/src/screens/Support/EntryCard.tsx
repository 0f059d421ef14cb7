import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { EntryArt } from './EntryArt';

interface Props {
  art: 'chat' | 'call';
  title: string;
  detail: string;
  badge?: string;
  onPress: () => void;
}

export function EntryCard({ art, title, detail, badge, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <EntryArt kind={art} />
        <Column gap="xs" grow>
          <Text variant="h4">{title}</Text>
          <Text variant="small" color="secondary">
            {detail}
          </Text>
          {badge && <Pill icon="message-badge-outline" label={badge} />}
        </Column>
      </Row>
    </Card>
  );
}
