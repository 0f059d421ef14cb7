import type { Routes } from '../types';

export type PlayerParams = {
  Downloads: undefined;
};

export const playerRoutes: Routes<PlayerParams> = {
  Downloads: {
    path: 'downloads',
    who: ['member'],
    tab: 'Profile',
    load: () => import('../../screens/Pending'),
  },
};
