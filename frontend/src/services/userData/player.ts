import type { UserData } from './types';

export const playerData: UserData = {};
