import { TextInput } from '@mantine/core';
import { themeDraft } from '@respite/core/catalog/drafts';
import type { Library } from '@respite/core/editor/editor-api';
import { IconYoga } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { useSaveForm } from '../../components/useSaveForm';
import { saveItem } from './items';
import { LibraryPage, type DialogProps } from './LibraryPage';
import { PictureField } from './PictureField';

function ThemeDialog({ item, onClose }: DialogProps<Library['themes'][number]>): ReactNode {
  const state = useSaveForm({
    schema: themeDraft,
    initialValues: { topic: '', purpose: '', coverKey: null, coverUrl: null, ...item },
    save: (theme) => saveItem('theme', theme),
    done: 'Saved.',
    onSaved: onClose,
  });
  return (
    <FormDialog
      title={item ? 'Edit theme' : 'New theme'}
      action="Save"
      state={state}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...state.form.getInputProps('topic')} />
      <TextInput
        label="What it is for"
        description="One line, shown under the name."
        {...state.form.getInputProps('purpose')}
      />
      <PictureField form={state.form} path="cover" noun="cover" />
    </FormDialog>
  );
}

export function ThemesPage(): ReactNode {
  return (
    <LibraryPage
      kind="theme"
      title="Yoga themes"
      lead="Members find yoga by theme. A theme appears in the app once it has a published class."
      icon={IconYoga}
      itemsOf={({ themes }) => themes}
      rowOf={({ topic, purpose, coverUrl }) => ({
        name: topic,
        notes: [purpose],
        pictureUrl: coverUrl,
      })}
      Dialog={ThemeDialog}
    />
  );
}
