import type { ReactNode } from 'react';

export function HealthSyncEffects(): ReactNode {
  return null;
}
