import type { ReactNode } from 'react';

export function ActiveChallengeCard(): ReactNode {
  return null;
}
