import type { HealthStore } from './health.types';

/** A browser has no health store: steps sync from the phone. */
export const healthStore: HealthStore | null = null;
