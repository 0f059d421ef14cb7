import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { Icon } from '@tabler/icons-react';
import type { ReactNode } from 'react';

interface Props {
  icon: Icon;
  title: string;
  text: string;
  children?: ReactNode;
}

export function Empty({ icon: Picture, title, text, children }: Props): ReactNode {
  return (
    <Stack align="center" gap="xs" py="xl" ta="center">
      <ThemeIcon variant="light" size={64} radius={32}>
        <Picture size={30} aria-hidden />
      </ThemeIcon>
      <Text fz={18} fw={700}>
        {title}
      </Text>
      <Text c="dimmed" maw={420} mb="xs">
        {text}
      </Text>
      {children}
    </Stack>
  );
}
