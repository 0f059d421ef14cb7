import { editableApi, type Kind } from '@respite/core/editor/editor-api';
import type { Wire } from '@respite/core/api/endpoint';
import { api } from '../../api/client';
import { useAction } from '../../api/hooks';
import { confirm } from '../../components/confirm';

type Draft<K extends Kind> = Wire<(typeof editableApi)[K]['create']['body']>;

/** Replaces an item that has an id, and creates one that has none. */
export function saveItem<K extends Kind>(
  kind: K,
  item: Draft<K> & { id?: string },
): Promise<unknown> {
  const { create, update } = editableApi[kind as Kind];
  const { id } = item;
  // The signature ties the item to its kind, which the compiler cannot follow through the lookup.
  const body = item as never;
  return id ? api.call(update, { params: { id }, body }) : api.call(create, { body });
}

export function useDelete(kind: Kind): (id: string, name: string) => void {
  const remove = useAction(
    (id: string) => api.call(editableApi[kind].remove, { params: { id } }),
    'Deleted.',
  );
  return (id, name) =>
    confirm({
      title: `Delete “${name}”?`,
      text: kind === 'program' ? 'Its sessions are kept.' : 'This cannot be undone.',
      action: 'Delete',
      danger: true,
      onConfirm: () => remove.mutate(id),
    });
}
