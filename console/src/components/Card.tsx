import { Group, Paper, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Card({ title, action, children }: Props): ReactNode {
  return (
    <Paper radius={16} p={18} shadow="var(--card-shadow)">
      <Stack>
        {title && (
          <Group justify="space-between">
            <Title order={2}>{title}</Title>
            {action}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
