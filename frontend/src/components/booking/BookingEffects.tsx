import type { ReactNode } from 'react';

export function BookingEffects(): ReactNode {
  return null;
}
