import type { PropsWithChildren, ReactNode } from 'react';

/** Wraps the content of a screen that shows a member's chats or appointments. */
export function CareGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
