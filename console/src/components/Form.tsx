import { Button, Stack } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Problem } from './Problem';
import type { SaveForm } from './useSaveForm';

export interface FormProps<Values> {
  state: SaveForm<Values>;
  action: string;
  children: ReactNode;
}

export function Form<Values>({ state, action, children }: FormProps<Values>): ReactNode {
  // Saving while a file is on its way would leave the file out.
  const busy = useIsMutating() > 0;
  return (
    <form onSubmit={state.onSubmit} noValidate>
      <Stack>
        {children}
        <Problem error={state.error} />
        <Button type="submit" loading={state.saving} disabled={busy && !state.saving} mt="xs">
          {action}
        </Button>
      </Stack>
    </form>
  );
}
