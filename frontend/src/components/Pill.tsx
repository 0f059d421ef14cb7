import type { ReactNode } from 'react';
import { radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A status or a fact. It cannot be pressed. */
export function Pill({
  label,
  tone = 'brand',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  const backgroundColor = useTheme().tints[tone];
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor,
        borderRadius: radius.round,
        paddingHorizontal: 10,
        paddingVertical: 5,
        alignSelf: 'flex-start',
        maxWidth: '100%',
      }}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="micro" color={tone} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Row>
  );
}
