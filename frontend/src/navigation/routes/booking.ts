import type { Routes } from '../types';

/** `moving` is the id of the appointment for which another time is being chosen. */
export type BookingParams = {
  Support: undefined;
  Psychologists: { moving?: string } | undefined;
  Slots: { psychologistId: string; moving?: string };
  Appointment: { appointmentId: string };
  PastAppointments: undefined;
  Agenda: undefined;
  Availability: undefined;
  PracticeProfile: undefined;
};

const forMember = { who: ['member'], tab: 'Support' } as const;

export const bookingRoutes: Routes<BookingParams> = {
  Support: { ...forMember, path: 'support', load: () => import('../../screens/Support') },
  Psychologists: { ...forMember, path: 'book', load: () => import('../../screens/Psychologists') },
  Slots: { ...forMember, path: 'book/:psychologistId', load: () => import('../../screens/Slots') },
  Appointment: {
    path: 'appointments/:appointmentId',
    who: ['member', 'psychologist'],
    tab: 'Support',
    load: () => import('../../screens/Appointment'),
  },
  PastAppointments: {
    ...forMember,
    path: 'appointments',
    load: () => import('../../screens/PastAppointments'),
  },
  Agenda: {
    path: 'agenda',
    who: ['psychologist'],
    tab: 'Agenda',
    load: () => import('../../screens/Agenda'),
  },
  Availability: {
    path: 'availability',
    who: ['psychologist'],
    tab: 'Availability',
    load: () => import('../../screens/Availability'),
  },
  PracticeProfile: {
    path: 'practice',
    who: ['psychologist'],
    tab: 'Agenda',
    load: () => import('../../screens/PracticeProfile'),
  },
};
