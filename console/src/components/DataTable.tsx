import { Table, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';

interface Column<Row> {
  heading: string;
  cell: (row: Row) => ReactNode;
  /** `wide` is left out on a phone; `actions` is narrow, with its heading only read aloud. */
  kind?: 'wide' | 'actions';
}

interface Props<Row> {
  label: string;
  rows: Row[];
  columns: Column<Row>[];
  empty?: ReactNode;
}

export function DataTable<Row extends { id: string | number }>(props: Props<Row>): ReactNode {
  const { label, rows, columns, empty } = props;
  if (rows.length === 0) return empty;
  const layout = ({ kind }: Column<Row>): object =>
    kind === 'actions' ? { w: 1, py: 0, pr: 0 } : { visibleFrom: kind && 'md' };
  return (
    <Table aria-label={label}>
      <Table.Thead>
        <Table.Tr>
          {columns.map((column) => (
            <Table.Th key={column.heading} c="dimmed" fz={13} {...layout(column)}>
              {column.kind === 'actions' ? (
                <VisuallyHidden>{column.heading}</VisuallyHidden>
              ) : (
                column.heading
              )}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Table.Tr key={row.id} h={52}>
            {columns.map((column, index) => (
              <Table.Td
                key={column.heading}
                style={index ? {} : { overflowWrap: 'anywhere' }}
                {...layout(column)}
              >
                {column.cell(row)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
