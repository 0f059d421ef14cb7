import type { DailyValue, HealthSource, Metric } from '@respite/core/challenges/rules';

/** `outdated`: Health Connect must be installed or updated first. */
export type HealthAccess = 'granted' | 'denied' | 'outdated' | 'unavailable';

export interface HealthStore {
  source: HealthSource;
  /** Asks to read steps and distance. HealthKit hides a refusal: it looks like having no data. */
  connect: () => Promise<HealthAccess>;
  /** Whether this phone may read now. Never prompts. */
  isAllowed: () => Promise<boolean>;
  /**
   * The store's own total for each local day, which counts a phone and a watch once.
   * Both days are included. A day without data is left out.
   */
  readDays: (metric: Metric, firstDay: string, lastDay: string) => Promise<DailyValue[]>;
  /** Opens the place where the person installs the store, or changes what we may read. */
  openSettings: () => Promise<void>;
}
