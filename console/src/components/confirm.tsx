import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';

interface Question {
  title: string;
  text: string;
  action: string;
  danger?: boolean;
  onConfirm: () => void;
}

export function confirm({ title, text, action, danger, onConfirm }: Question): void {
  modals.openConfirmModal({
    title,
    children: <Text>{text}</Text>,
    labels: { confirm: action, cancel: 'Cancel' },
    confirmProps: { color: danger ? 'error' : 'brand' },
    onConfirm,
  });
}
