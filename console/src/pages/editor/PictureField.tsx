import { Button, Group } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { editorApi } from '@respite/core/editor/editor-api';
import type { ReactNode } from 'react';
import { Thumbnail } from './Thumbnail';
import { UploadButton } from './UploadButton';

interface Props {
  form: Pick<UseFormReturnType<object>, 'getInputProps'>;
  /** The form holds `<path>Key`, which is saved, and `<path>Url`, which is shown. */
  path: string;
  noun: string;
}

export function PictureField({ form, path, noun }: Props): ReactNode {
  const key = form.getInputProps(`${path}Key`);
  const url = form.getInputProps(`${path}Url`);
  const set = (picture?: { key: string; url: string | null }): void => {
    key.onChange(picture?.key ?? null);
    url.onChange(picture?.url ?? null);
  };
  return (
    <Group gap="sm" align="flex-start" wrap="nowrap">
      <Thumbnail url={url.value} />
      <UploadButton
        target={editorApi.uploadPicture}
        accept="image/jpeg,image/png,image/webp"
        label={`${key.value ? 'Replace' : 'Add'} ${noun}`}
        onDone={set}
      >
        {key.value && (
          <Button
            variant="subtle"
            color="secondary"
            aria-label={`Remove ${noun}`}
            onClick={() => set()}
          >
            Remove
          </Button>
        )}
      </UploadButton>
    </Group>
  );
}
