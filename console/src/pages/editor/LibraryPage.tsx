import { Button } from '@mantine/core';
import { editorApi, type Kind, type Library } from '@respite/core/editor/editor-api';
import type { Icon } from '@tabler/icons-react';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useApi } from '../../api/hooks';
import { Card } from '../../components/Card';
import { Empty } from '../../components/Empty';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { ItemTable, type ItemRow } from './ItemTable';

export interface DialogProps<Item> {
  /** Left out for a new one. */
  item?: Item;
  library: Library;
  onClose: () => void;
}

interface Props<Item> {
  kind: Kind;
  title: string;
  lead: string;
  icon: Icon;
  itemsOf: (library: Library) => Item[];
  rowOf: (item: Item) => Omit<ItemRow, 'id' | 'edit'>;
  Dialog: ComponentType<DialogProps<Item>>;
}

/** A list whose items are added and edited in a dialog. */
export function LibraryPage<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { kind, title, lead, icon, itemsOf, rowOf, Dialog } = props;
  const library = useApi(editorApi.library);
  const [editing, setEditing] = useState<{ item?: Item }>();
  return (
    <Page
      title={title}
      lead={lead}
      actions={<Button onClick={() => setEditing({})}>New {kind}</Button>}
    >
      <Card>
        <Loaded query={library}>
          {(loaded) => (
            <>
              <ItemTable
                kind={kind}
                rows={itemsOf(loaded).map((item) => ({
                  ...rowOf(item),
                  id: item.id,
                  edit: () => setEditing({ item }),
                }))}
                empty={
                  <Empty
                    icon={icon}
                    title={`No ${kind}s yet`}
                    text={`Choose “New ${kind}” to add the first.`}
                  />
                }
              />
              {editing && (
                <Dialog
                  item={editing.item}
                  library={loaded}
                  onClose={() => setEditing(undefined)}
                />
              )}
            </>
          )}
        </Loaded>
      </Card>
    </Page>
  );
}
