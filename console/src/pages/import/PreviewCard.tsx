import { Badge, Chip, Group, Pagination, Text } from '@mantine/core';
import type { RosterPreview } from '@respite/core/roster/roster-api';
import { useMemo, useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DataTable } from '../../components/DataTable';
import { number } from '../../components/format';
import { Named } from '../../components/Named';

const PAGE_ROWS = 8;

interface Line {
  id: string | number;
  text: string;
  note?: string;
  row?: number;
}

function groupsOf({ people, problems, unlisted }: RosterPreview): [label: string, lines: Line[]][] {
  const listed = (change: string): Line[] =>
    people
      .filter((person) => person.change === change)
      .map(({ row, email, team }) => ({ id: row, row, text: email, note: team }));
  const skipped = (kind: string): Line[] =>
    problems
      .filter((problem) => problem.kind === kind)
      .map(({ row, message }) => ({ id: row, row, text: message }));
  const groups: [string, Line[]][] = [
    ['New', listed('new')],
    ['Changing team', listed('team')],
    ['Already listed', listed('none')],
    ['Duplicate', skipped('duplicate')],
    ['Faulty', skipped('faulty')],
    ['Only on the roster', unlisted.map(({ id, email }) => ({ id, text: email }))],
  ];
  return groups.filter(([, lines]) => lines.length > 0);
}

export function PreviewCard({ preview }: { preview: RosterPreview }): ReactNode {
  const groups = useMemo(() => groupsOf(preview), [preview]);
  const [view, setView] = useState({ label: '', page: 1 });
  const [shown, lines = []] = groups.find(([label]) => label === view.label) ?? groups[0] ?? [];
  const pages = Math.ceil(lines.length / PAGE_ROWS);
  const page = Math.min(view.page, pages);

  return (
    <Card>
      <Chip.Group value={shown} onChange={(label) => setView({ label, page: 1 })}>
        <Group gap="xs" role="radiogroup" aria-label="Rows to show">
          {groups.map(([label, { length }]) => (
            <Chip
              key={label}
              name="rows"
              value={label}
              variant="light"
              color={label === 'Faulty' ? 'error' : 'brand'}
            >
              {label} · {number(length)}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
      <DataTable
        label={`${shown} rows`}
        rows={lines.slice((page - 1) * PAGE_ROWS, page * PAGE_ROWS)}
        empty={<Text>This list has a heading, but no people.</Text>}
        columns={[
          { heading: 'Person', cell: ({ text, note }) => <Named name={text} notes={[note]} /> },
          {
            heading: 'Row',
            kind: 'actions',
            cell: ({ row }) => row && <Badge color="secondary">Row {row}</Badge>,
          },
        ]}
      />
      {pages > 1 && (
        <Pagination.Root
          total={pages}
          value={page}
          size={44}
          onChange={(next) => setView({ ...view, page: next })}
        >
          <Group justify="flex-end">
            <Text size="sm" c="dimmed" role="status">
              Page {number(page)} of {number(pages)}
            </Text>
            <Pagination.Previous aria-label="Previous page" />
            <Pagination.Next aria-label="Next page" />
          </Group>
        </Pagination.Root>
      )}
    </Card>
  );
}
