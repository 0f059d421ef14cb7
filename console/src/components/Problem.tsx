import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export function Problem({ error }: { error: Error | null }): ReactNode {
  return (
    error && (
      <Alert color="error" variant="light" icon={<IconAlertCircle aria-hidden />}>
        {error.message}
      </Alert>
    )
  );
}
