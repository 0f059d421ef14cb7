import type { SetOptions } from 'react-native-keychain';

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

const items = new Map<string | undefined, { username: string; password: string }>();

export const setGenericPassword = jest.fn(
  async (username: string, password: string, { service }: SetOptions) => {
    items.set(service, { username, password });
    return { service };
  },
);
export const getGenericPassword = jest.fn(
  async ({ service }: SetOptions) => items.get(service) ?? false,
);
export const resetGenericPassword = jest.fn(async ({ service }: SetOptions) =>
  items.delete(service),
);
