import type { UserData } from './types';

export const chatData: UserData = {};
