import type { Routes } from '../types';

export type CallParams = {
  Call: { appointmentId: string };
};

export const callRoutes: Routes<CallParams> = {
  Call: {
    path: 'call/:appointmentId',
    who: ['member', 'psychologist'],
    load: () => import('../../screens/Call'),
    options: { statusBarStyle: 'light', animation: 'fade' },
  },
};
