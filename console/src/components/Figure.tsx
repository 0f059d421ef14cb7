import { Box, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Card } from './Card';

export function Figure({
  label,
  value,
  note,
}: Record<'label' | 'value' | 'note', string>): ReactNode {
  return (
    <Card>
      <Box role="group" aria-label={label}>
        <Text size="sm" c="dimmed" fw={600}>
          {label}
        </Text>
        <Text fz={{ base: 19, xs: 26 }} fw={700} lh={1.4}>
          {value}
        </Text>
        <Text fz={13} c="dimmed">
          {note}
        </Text>
      </Box>
    </Card>
  );
}
