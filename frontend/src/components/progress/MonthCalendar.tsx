import type { ReactNode } from 'react';

export function MonthCalendar(): ReactNode {
  return null;
}
