import type { Tabs } from './tabs.types';

/** A phone runs one copy of the app. */
export const tabs: Tabs = {
  exclusively: (_, work) => work(),
  isBusy: async () => false,
  tellOthers: () => undefined,
  onTold: () => undefined,
};
