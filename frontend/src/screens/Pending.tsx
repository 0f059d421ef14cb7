import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';

export default function Pending(): ReactNode {
  return (
    <Screen title="Respite">
      <Skeleton />
    </Screen>
  );
}
