import type { PropsWithChildren, ReactNode } from 'react';
import { useUser } from '../../services/account';
import { SealedCare } from './SealedCare';

/** Wraps the content of a screen that shows a member's chats or appointments. */
export function CareGate({ children }: PropsWithChildren): ReactNode {
  return useUser().careSealed ? <SealedCare /> : children;
}
