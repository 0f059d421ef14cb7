import type { Routes } from '../types';

export type AccountParams = {
  Welcome: undefined;
  Invite: { code?: string } | undefined;
  SignIn: undefined;
  ResetPassword: { token: string };
  VerifyAddress: { token: string };
  Onboarding: undefined;
  NoAccess: undefined;
  Emergency: undefined;
  Privacy: undefined;
  Profile: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  PrivateAddress: undefined;
  DeleteAccount: undefined;
};

const inApp = ['member', 'therapist', 'psychologist'] as const;
const anyone = ['visitor', 'newcomer', 'outsider', ...inApp] as const;
const onGradient = { options: { statusBarStyle: 'light' } } as const;

export const accountRoutes: Routes<AccountParams> = {
  Welcome: { path: '', who: ['visitor'], load: () => import('../../screens/Welcome') },
  Invite: {
    path: 'invite/:code?',
    who: anyone,
    ...onGradient,
    load: () => import('../../screens/Invite'),
  },
  SignIn: {
    path: 'sign-in',
    who: ['visitor'],
    ...onGradient,
    load: () => import('../../screens/SignIn'),
  },
  ResetPassword: {
    path: 'reset/:token',
    who: anyone,
    ...onGradient,
    load: () => import('../../screens/ResetPassword'),
  },
  VerifyAddress: {
    path: 'verify/:token',
    who: anyone,
    ...onGradient,
    load: () => import('../../screens/VerifyAddress'),
  },
  Onboarding: {
    path: 'onboarding',
    who: ['newcomer'],
    ...onGradient,
    load: () => import('../../screens/Onboarding'),
  },
  NoAccess: {
    path: 'no-access',
    who: ['outsider'],
    ...onGradient,
    load: () => import('../../screens/NoAccess'),
  },
  Emergency: { path: 'emergency', who: anyone, load: () => import('../../screens/Emergency') },
  Privacy: { path: 'privacy', who: anyone, load: () => import('../../screens/Privacy') },
  Profile: {
    path: 'profile',
    who: inApp,
    tab: 'Profile',
    load: () => import('../../screens/Profile'),
  },
  Settings: {
    path: 'settings',
    who: inApp,
    tab: 'Profile',
    load: () => import('../../screens/Settings'),
  },
  ChangePassword: {
    path: 'settings/password',
    who: inApp,
    load: () => import('../../screens/ChangePassword'),
  },
  PrivateAddress: {
    path: 'settings/private-address',
    who: ['member'],
    load: () => import('../../screens/PrivateAddress'),
  },
  DeleteAccount: {
    path: 'settings/delete',
    who: inApp,
    load: () => import('../../screens/DeleteAccount'),
  },
};
