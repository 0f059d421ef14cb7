import type { Routes } from '../types';

export type ChatParams = {
  Chat: undefined;
  Inbox: undefined;
};

export const chatRoutes: Routes<ChatParams> = {
  Chat: { path: 'chat', who: ['member'], load: () => import('../../screens/Pending') },
  Inbox: {
    path: 'inbox',
    who: ['therapist'],
    tab: 'Inbox',
    load: () => import('../../screens/Pending'),
  },
};
