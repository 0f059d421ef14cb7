import type { ReactNode } from 'react';
import type { Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
}

/** One point of an explanation. */
export function Point({ icon, tone, title, text }: Props): ReactNode {
  return (
    <Row align="flex-start">
      <IconTile name={icon} tone={tone} />
      <Column gap="none" grow>
        <Text variant="label">{title}</Text>
        <Text variant="small" color="secondary">
          {text}
        </Text>
      </Column>
    </Row>
  );
}
