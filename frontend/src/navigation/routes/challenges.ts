import type { Routes } from '../types';

export type ChallengesParams = {
  Team: undefined;
  Challenge: { challengeId: string };
};

export const challengesRoutes: Routes<ChallengesParams> = {
  Team: { path: 'team', who: ['member'], tab: 'Team', load: () => import('../../screens/Team') },
  Challenge: {
    path: 'challenges/:challengeId',
    who: ['member'],
    tab: 'Team',
    load: () => import('../../screens/Challenge'),
  },
};
