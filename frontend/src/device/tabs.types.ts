/** The copies of the app that are open at once, and share this device's storage. */
export interface Tabs {
  /** Runs `work` while no other copy runs any under the same name. */
  exclusively: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  /** Whether some copy is running work under this name. */
  isBusy: (name: string) => Promise<boolean>;
  /** Says that the saved state has changed. */
  tellOthers: () => void;
  onTold: (listener: () => void) => void;
}
