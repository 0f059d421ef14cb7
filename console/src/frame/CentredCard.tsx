import { Center, Paper, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Wordmark } from './Wordmark';

export function CentredCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Center component="main" mih="100dvh" p="md" bg="var(--backdrop)">
      <title>{`${title} · Respite`}</title>
      <Paper radius={20} p={{ base: 24, xs: 32 }} w="100%" maw={420} shadow="xl">
        <Stack>
          <Wordmark />
          <Title mt="xs">{title}</Title>
          {children}
        </Stack>
      </Paper>
    </Center>
  );
}
