import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  name: string;
  to?: string;
  onClick?: () => void;
  notes?: (string | false | null | undefined)[];
}

const LINK = { fz: 'inherit', fw: 600, ta: 'left' } as const;

/** A row's first cell: its name, over a quieter line of facts. */
export function Named({ name, to, onClick, notes = [] }: Props): ReactNode {
  return (
    <div>
      {to && (
        <Anchor component={Link} to={to} {...LINK}>
          {name}
        </Anchor>
      )}
      {onClick && (
        <Anchor component="button" type="button" onClick={onClick} {...LINK}>
          {name}
        </Anchor>
      )}
      {!to && !onClick && name}
      <Text fz={13} c="dimmed" lineClamp={3}>
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </div>
  );
}
