import type { Notifications } from './notifications.types';

const nothing = async (): Promise<void> => undefined;

// A closed page cannot wake itself, and we use no push service.
export const notifications: Notifications = {
  available: false,
  schedule: nothing,
  setAlarm: nothing,
  cancelAll: nothing,
  onOpen: () => () => undefined,
  holdMicrophone: async () => nothing,
};
