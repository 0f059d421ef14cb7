import type { ReactNode } from 'react';

export function NextAppointmentCard(): ReactNode {
  return null;
}
