import type { Routes } from '../types';

export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  Onboarding: undefined;
  NoAccess: undefined;
  Emergency: undefined;
  Profile: undefined;
};

export const accountRoutes: Routes<AccountParams> = {
  Welcome: { path: '', who: ['visitor'], load: () => import('../../screens/SignIn') },
  SignIn: { path: 'sign-in', who: ['visitor'], load: () => import('../../screens/SignIn') },
  Onboarding: {
    path: 'onboarding',
    who: ['newcomer'],
    load: () => import('../../screens/Pending'),
  },
  NoAccess: { path: 'no-access', who: ['outsider'], load: () => import('../../screens/Pending') },
  Emergency: {
    path: 'emergency',
    who: ['visitor', 'newcomer', 'outsider', 'member', 'therapist', 'psychologist'],
    load: () => import('../../screens/Pending'),
  },
  Profile: {
    path: 'profile',
    who: ['member', 'therapist', 'psychologist'],
    tab: 'Profile',
    load: () => import('../../screens/Pending'),
  },
};
