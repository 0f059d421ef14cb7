import { Platform } from 'react-native';
import type { HealthStore } from './health.types';

/** Metro drops the other platform's branch, and with it a library that would fail to load. */
export const healthStore: HealthStore | null =
  Platform.OS === 'ios'
    ? (require('./healthKit') as typeof import('./healthKit')).healthKit
    : (require('./healthConnect') as typeof import('./healthConnect')).healthConnect;
