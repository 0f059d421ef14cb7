import type { ReactNode } from 'react';

export const SuggestClassButton: (props: { appointmentId: string }) => ReactNode = () => null;
