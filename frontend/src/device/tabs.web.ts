import type { Tabs } from './tabs.types';

const channel = new BroadcastChannel('saved-state');

export const tabs: Tabs = {
  // A page served over plain HTTP has no locks.
  exclusively: async (name, work) =>
    window.isSecureContext ? navigator.locks.request(name, work) : work(),
  isBusy: async (name) =>
    window.isSecureContext && navigator.locks.request(name, { ifAvailable: true }, (lock) => !lock),
  tellOthers: () => channel.postMessage(null),
  onTold: (listener) => channel.addEventListener('message', listener),
};
