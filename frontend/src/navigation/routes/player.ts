import type { Routes } from '../types';

export type PlayerParams = {
  Player: undefined;
  Downloads: undefined;
};

export const playerRoutes: Routes<PlayerParams> = {
  Player: {
    path: 'player',
    who: ['member'],
    load: () => import('../../screens/Player'),
    // Not a modal, which iOS would draw over the player.
    options: { animation: 'none', gestureEnabled: false, statusBarStyle: 'light' },
  },
  Downloads: {
    path: 'downloads',
    who: ['member'],
    tab: 'Profile',
    load: () => import('../../screens/Downloads'),
  },
};
