import type { ReactNode } from 'react';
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
        style={[{ alignSelf: 'stretch' }, icon && { marginTop: space.sm }]}
      >
        {title}
      </Text>
      {message ? (
        <Text color="secondary" center style={{ alignSelf: 'stretch' }}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}
