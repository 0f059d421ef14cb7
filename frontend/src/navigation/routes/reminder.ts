import type { Routes } from '../types';

export type ReminderParams = { Today: undefined };

export const reminderRoutes: Routes<ReminderParams> = {
  Today: { path: 'today', who: ['member'], tab: 'Home', load: () => import('../../screens/Today') },
};
