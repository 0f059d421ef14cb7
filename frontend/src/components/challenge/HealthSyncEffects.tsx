import type { ReactNode } from 'react';
import { useHealthSync } from '../../services/healthSync';

export function HealthSyncEffects(): ReactNode {
  useHealthSync();
  return null;
}
