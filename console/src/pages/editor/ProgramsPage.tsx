import { Checkbox } from '@mantine/core';
import { programDraft } from '@respite/core/catalog/drafts';
import type { Library } from '@respite/core/editor/editor-api';
import { IconListNumbers } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { useSaveForm } from '../../components/useSaveForm';
import { labelOf } from './inputs';
import { saveItem } from './items';
import { LibraryPage, type DialogProps } from './LibraryPage';
import { ListingFields, NEW_LISTING } from './ListingFields';
import { SessionOrder } from './SessionOrder';

function ProgramDialog({
  item,
  library,
  onClose,
}: DialogProps<Library['programs'][number]>): ReactNode {
  const state = useSaveForm({
    schema: programDraft,
    initialValues: { ...NEW_LISTING, sessionIds: [] as string[], ...item },
    save: (program) => saveItem('program', program),
    done: 'Saved.',
    onSaved: onClose,
  });
  const { form } = state;
  const { sessionIds, category } = form.values;
  const sessions = library.sessions.filter(
    (session) =>
      sessionIds.includes(session.id) ||
      (session.category === category && [null, item?.id].includes(session.programId)),
  );
  return (
    <FormDialog
      title={item ? 'Edit program' : 'New program'}
      action="Save"
      wide
      state={state}
      onClose={onClose}
    >
      <ListingFields form={form} library={library} />
      <SessionOrder
        sessions={sessions}
        value={sessionIds}
        onChange={(ids) => form.setFieldValue('sessionIds', ids)}
      />
      <Checkbox
        label="Published"
        description="Members see the program, with those of its sessions that are published."
        {...form.getInputProps('published', { type: 'checkbox' })}
      />
    </FormDialog>
  );
}

export function ProgramsPage(): ReactNode {
  return (
    <LibraryPage
      kind="program"
      title="Programs"
      lead="Sessions in an order, which members tick off one by one."
      icon={IconListNumbers}
      itemsOf={({ programs }) => programs}
      rowOf={(program) => ({
        name: program.title,
        notes: [
          labelOf(program.category),
          program.topic,
          `${program.sessionIds.length} session${program.sessionIds.length === 1 ? '' : 's'}`,
        ],
        pictureUrl: program.coverUrl,
        publishing: {
          published: program.published,
          set: (published) => saveItem('program', { ...program, published }),
        },
      })}
      Dialog={ProgramDialog}
    />
  );
}
