import { Modal } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Form, type FormProps } from './Form';

interface Props<Values> extends FormProps<Values> {
  title: string;
  wide?: boolean;
  onClose: () => void;
}

/** Open for as long as it is mounted, so that each opening starts from fresh values. */
export function FormDialog<Values>({ title, wide, onClose, ...form }: Props<Values>): ReactNode {
  // Mantine gives focus back only to a modal that it closes itself.
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);

  const close = (): void => {
    if (!form.state.form.isDirty() || window.confirm('Discard what you have entered?')) onClose();
  };
  return (
    <Modal opened title={title} size={wide ? 'lg' : 'md'} onClose={close}>
      <Form {...form} />
    </Modal>
  );
}
