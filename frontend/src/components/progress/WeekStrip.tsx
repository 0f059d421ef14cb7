import type { ReactNode } from 'react';

export function WeekStrip(): ReactNode {
  return null;
}
