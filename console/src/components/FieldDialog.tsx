import { TextInput, type TextInputProps } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { FormDialog } from './FormDialog';
import { useSaveForm, type SaveOptions } from './useSaveForm';

interface Props<Values> extends Omit<SaveOptions<Values>, 'onSaved'> {
  title: string;
  action?: string;
  field: TextInputProps & { name: keyof Values & string };
  /** Anything that follows the field. */
  children?: (form: UseFormReturnType<Values>) => ReactNode;
  onClose: () => void;
}

/** A dialog that asks for one line of text, and closes once it is saved. */
export function FieldDialog<Values extends object>(props: Props<Values>): ReactNode {
  const { title, action = 'Save', field, children, onClose, ...options } = props;
  const state = useSaveForm({ done: 'Saved.', ...options, onSaved: onClose });
  return (
    <FormDialog title={title} action={action} state={state} onClose={onClose}>
      <TextInput data-autofocus {...field} {...state.form.getInputProps(field.name)} />
      {children?.(state.form)}
    </FormDialog>
  );
}
