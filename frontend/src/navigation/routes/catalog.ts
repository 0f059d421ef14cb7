import type { Routes } from '../types';

export type CatalogParams = {
  Home: undefined;
  Explore: undefined;
  Program: { programId: string };
  Session: { sessionId: string };
};

export const catalogRoutes: Routes<CatalogParams> = {
  Home: { path: 'home', who: ['member'], tab: 'Home', load: () => import('../../screens/Pending') },
  Explore: {
    path: 'explore',
    who: ['member'],
    tab: 'Explore',
    load: () => import('../../screens/Pending'),
  },
  Program: {
    path: 'programs/:programId',
    who: ['member'],
    tab: 'Explore',
    load: () => import('../../screens/Pending'),
  },
  Session: {
    path: 'sessions/:sessionId',
    who: ['member'],
    tab: 'Explore',
    load: () => import('../../screens/Pending'),
  },
};
