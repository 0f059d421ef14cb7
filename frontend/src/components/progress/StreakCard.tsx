import type { ReactNode } from 'react';

export function StreakCard(): ReactNode {
  return null;
}
