import { Badge, Button, Group } from '@mantine/core';
import type { Kind } from '@respite/core/editor/editor-api';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../api/hooks';
import { DataTable } from '../../components/DataTable';
import { Named } from '../../components/Named';
import { RowMenu } from '../../components/RowMenu';
import { useDelete } from './items';
import { Thumbnail } from './Thumbnail';

const PAGE = 50;

export interface ItemRow {
  id: string;
  name: string;
  notes: (string | false | null)[];
  pictureUrl: string | null;
  edit: () => void;
  publishing?: { published: boolean; set: (published: boolean) => Promise<unknown> };
  /** Members may have practised it. */
  permanent?: boolean;
}

function ItemMenu({ kind, row }: { kind: Kind; row: ItemRow }): ReactNode {
  const { id, name, edit, publishing, permanent } = row;
  const askToDelete = useDelete(kind);
  const seen =
    kind === 'program'
      ? 'Members see those of its sessions that are published.'
      : 'Members can see it now.';
  const toggle = useAction(
    async () => publishing?.set(!publishing.published),
    publishing?.published ? 'Unpublished. Members no longer see it.' : `Published. ${seen}`,
  );
  return (
    <RowMenu
      name={name}
      choices={[
        { label: 'Edit', run: edit },
        publishing !== undefined && {
          label: publishing.published ? 'Unpublish' : 'Publish',
          run: () => toggle.mutate(),
        },
        !permanent && { label: 'Delete', danger: true, run: () => askToDelete(id, name) },
      ]}
    />
  );
}

export function ItemTable({
  kind,
  rows,
  empty,
}: {
  kind: Kind;
  rows: ItemRow[];
  empty: ReactNode;
}): ReactNode {
  const [count, setCount] = useState(PAGE);
  return (
    <>
      <DataTable
        label={`${kind}s`}
        rows={rows.slice(0, count)}
        empty={empty}
        columns={[
          {
            heading: 'Name',
            cell: ({ name, notes, pictureUrl, publishing, edit }) => (
              <Group gap="sm" wrap="nowrap">
                <Thumbnail url={pictureUrl} />
                <Named name={name} notes={notes} onClick={edit} />
                {publishing?.published === false && (
                  <Badge color="warning" ml="auto">
                    Draft
                  </Badge>
                )}
              </Group>
            ),
          },
          {
            heading: 'Actions',
            kind: 'actions',
            cell: (row) => <ItemMenu kind={kind} row={row} />,
          },
        ]}
      />
      {rows.length > count && (
        <Button variant="light" onClick={() => setCount(count + PAGE)}>
          Show more
        </Button>
      )}
    </>
  );
}
