import type { Appointment } from '@respite/core/booking/appointment-api';
import { useUser } from '../../services/account';

export interface Person {
  name: string;
  photoUrl?: string | null;
}

export function useOtherPerson({ member, psychologist }: Appointment): Person {
  return useUser().role === 'member'
    ? { name: psychologist.displayName, photoUrl: psychologist.photoUrl }
    : { name: member.firstName };
}
