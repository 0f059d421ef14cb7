import { notifications } from '../../device/notifications';
import type { UserData } from './types';

export const reminderData: UserData = { wipe: () => notifications.cancelAll(), isCare: true };
