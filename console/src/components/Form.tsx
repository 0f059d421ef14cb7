import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { Problem } from './Problem';
import type { SaveForm } from './useSaveForm';

export interface FormProps<Values> {
  state: SaveForm<Values>;
  action: string;
  children: ReactNode;
}

export function Form<Values>({ state, action, children }: FormProps<Values>): ReactNode {
  return (
    <form onSubmit={state.onSubmit} noValidate>
      <Stack>
        {children}
        <Problem error={state.error} />
        <Button type="submit" loading={state.saving} mt="xs">
          {action}
        </Button>
      </Stack>
    </form>
  );
}
