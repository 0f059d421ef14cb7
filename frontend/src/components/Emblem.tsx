import type { ReactNode } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { space, type Tone } from '../theme';
import { IconTile, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmblemProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
}

const lines: TextStyle = {
  alignSelf: 'stretch',
  // A browser would leave one word alone on the last line.
  ...Platform.select<object>({ web: { textWrapStyle: 'balance' } }),
};

/** A centred title between a tinted disc and a line of explanation. */
export function Emblem({
  title,
  message,
  icon,
  tone,
  heading,
}: EmblemProps & { heading?: 1 | 2 }): ReactNode {
  return (
    <Column gap="sm" align="center">
      {icon && <IconTile name={icon} tone={tone} size={64} round />}
      <Text
        variant={heading === 1 ? 'h2' : 'h3'}
        heading={heading}
        center
        // One step gives way to the next in place, with nothing else to tell a screen reader.
        aria-live={heading === 1 ? 'polite' : undefined}
        style={[lines, icon && { marginTop: space.sm }]}
      >
        {title}
      </Text>
      {message ? (
        <Text color="secondary" center style={lines}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}
