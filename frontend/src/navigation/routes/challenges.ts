import type { Routes } from '../types';

export type ChallengesParams = {
  Team: undefined;
};

export const challengesRoutes: Routes<ChallengesParams> = {
  Team: { path: 'team', who: ['member'], tab: 'Team', load: () => import('../../screens/Pending') },
};
