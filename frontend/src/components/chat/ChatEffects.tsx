import type { ReactNode } from 'react';

export function ChatEffects(): ReactNode {
  return null;
}
