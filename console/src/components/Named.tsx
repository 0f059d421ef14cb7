import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface Props {
  name: string;
  to?: string;
  notes?: (string | false | null | undefined)[];
}

/** A row's first cell: its name, over a quieter line of facts. */
export function Named({ name, to, notes = [] }: Props): ReactNode {
  return (
    <div>
      {to ? (
        <Anchor component={Link} to={to} fz="inherit" fw={600}>
          {name}
        </Anchor>
      ) : (
        name
      )}
      <Text fz={13} c="dimmed">
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </div>
  );
}
