import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import mark from './mark.svg';

export function Wordmark(): ReactNode {
  return (
    <Group gap={10} wrap="nowrap">
      <img src={mark} alt="" width={32} height={32} />
      <Text fz={19} fw={700}>
        Respite
      </Text>
    </Group>
  );
}
