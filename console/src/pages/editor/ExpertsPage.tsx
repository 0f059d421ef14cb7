import { Textarea, TextInput } from '@mantine/core';
import { expertDraft } from '@respite/core/catalog/drafts';
import type { Library } from '@respite/core/editor/editor-api';
import { IconUserStar } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { useSaveForm } from '../../components/useSaveForm';
import { saveItem } from './items';
import { LibraryPage, type DialogProps } from './LibraryPage';
import { PictureField } from './PictureField';

function ExpertDialog({ item, onClose }: DialogProps<Library['experts'][number]>): ReactNode {
  const state = useSaveForm({
    schema: expertDraft,
    initialValues: { displayName: '', bio: '', photoKey: null, photoUrl: null, ...item },
    save: (expert) => saveItem('expert', expert),
    done: 'Saved.',
    onSaved: onClose,
  });
  return (
    <FormDialog
      title={item ? 'Edit expert' : 'New expert'}
      action="Save"
      state={state}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...state.form.getInputProps('displayName')} />
      <Textarea label="Bio" rows={5} resize="vertical" {...state.form.getInputProps('bio')} />
      <PictureField form={state.form} path="photo" noun="photo" />
    </FormDialog>
  );
}

export function ExpertsPage(): ReactNode {
  return (
    <LibraryPage
      kind="expert"
      title="Experts"
      lead="The teachers and therapists to whom sessions are credited."
      icon={IconUserStar}
      itemsOf={({ experts }) => experts}
      rowOf={({ displayName, bio, photoUrl }) => ({
        name: displayName,
        notes: [bio],
        pictureUrl: photoUrl,
      })}
      Dialog={ExpertDialog}
    />
  );
}
