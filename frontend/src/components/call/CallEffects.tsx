import type { ReactNode } from 'react';

export function CallEffects(): ReactNode {
  return null;
}
