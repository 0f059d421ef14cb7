import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { CentredCard } from './CentredCard';

export function Crashed(): ReactNode {
  return (
    <CentredCard title="Something went wrong">
      <Text>This page stopped working. Everything that you had saved is safe.</Text>
      <Button onClick={() => location.reload()}>Reload</Button>
    </CentredCard>
  );
}
