import type { UserData } from './types';

export const reminderData: UserData = {};
