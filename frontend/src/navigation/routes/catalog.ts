import type { Route, Routes } from '../types';

export type CatalogParams = {
  Home: undefined;
  Explore: undefined;
  Program: { programId: string };
  Session: { sessionId: string };
  Yoga: undefined;
  YogaTheme: { themeId: string };
  YogaNeed: undefined;
};

const inExplore = (path: string, load: Route['load']): Route => ({
  path,
  who: ['member'],
  tab: 'Explore',
  load,
});

export const catalogRoutes: Routes<CatalogParams> = {
  Home: { path: 'home', who: ['member'], tab: 'Home', load: () => import('../../screens/Home') },
  Explore: inExplore('explore', () => import('../../screens/Explore')),
  Program: inExplore('programs/:programId', () => import('../../screens/Program')),
  Session: inExplore('sessions/:sessionId', () => import('../../screens/Session')),
  Yoga: inExplore('yoga', () => import('../../screens/Yoga')),
  YogaTheme: inExplore('yoga/themes/:themeId', () => import('../../screens/YogaTheme')),
  YogaNeed: inExplore('yoga/now', () => import('../../screens/YogaNeed')),
};
