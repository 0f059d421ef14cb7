import type { ReactNode } from 'react';

export function SuggestedClassCard(): ReactNode {
  return null;
}
