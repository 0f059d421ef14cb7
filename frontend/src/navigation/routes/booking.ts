import type { Routes } from '../types';

export type BookingParams = {
  Support: undefined;
  Agenda: undefined;
  Availability: undefined;
};

export const bookingRoutes: Routes<BookingParams> = {
  Support: {
    path: 'support',
    who: ['member'],
    tab: 'Support',
    load: () => import('../../screens/Pending'),
  },
  Agenda: {
    path: 'agenda',
    who: ['psychologist'],
    tab: 'Agenda',
    load: () => import('../../screens/Pending'),
  },
  Availability: {
    path: 'availability',
    who: ['psychologist'],
    tab: 'Availability',
    load: () => import('../../screens/Pending'),
  },
};
