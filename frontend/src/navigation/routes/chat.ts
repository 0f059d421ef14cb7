import type { Routes } from '../types';

export type ChatParams = {
  Chat: undefined;
  Inbox: undefined;
  Conversation: { conversationId: string };
};

export const chatRoutes: Routes<ChatParams> = {
  Chat: { path: 'chat', who: ['member'], load: () => import('../../screens/Chat') },
  Inbox: {
    path: 'inbox',
    who: ['therapist'],
    tab: 'Inbox',
    load: () => import('../../screens/Inbox'),
  },
  Conversation: {
    path: 'conversations/:conversationId',
    who: ['member', 'therapist'],
    load: () => import('../../screens/Conversation'),
  },
};
