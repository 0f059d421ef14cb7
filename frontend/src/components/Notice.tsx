import type { PropsWithChildren, ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, space, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS: Record<Tone, IconName> = {
  brand: 'information-outline',
  secondary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** A line that stays on the page. An error is also read out. */
export function Notice({
  message,
  tone = 'brand',
  icon = ICONS[tone],
  children,
}: PropsWithChildren<Props>): ReactNode {
  const backgroundColor = useTheme().tints[tone];
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <Row
      align="flex-start"
      gap="sm"
      style={{ backgroundColor, borderRadius: radius.field, padding: space.md }}
    >
      <Icon name={icon} size={20} color={tone} />
      <Column gap="sm" grow>
        <Text variant="small" role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
