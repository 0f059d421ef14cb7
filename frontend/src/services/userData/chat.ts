import { voice } from '../../device/voice';
import type { UserData } from './types';

export const chatData: UserData = {
  countUnsent: (state) => state.chat.outbox.length,
  wipe: voice.removeAll,
  isCare: true,
};
