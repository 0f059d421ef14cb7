import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { addDays, lightFormat, parseISO } from 'date-fns';
import { Linking } from 'react-native';
import type { HealthStore } from './health.types';

const QUANTITIES = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  distance_m: { identifier: 'HKQuantityTypeIdentifierDistanceWalkingRunning', unit: 'm' },
} as const;

const ACCESS = { toRead: Object.values(QUANTITIES).map(({ identifier }) => identifier) };

export const healthKit: HealthStore = {
  source: 'healthkit',

  async connect() {
    if (!isHealthDataAvailable()) return 'unavailable';
    return (await requestAuthorization(ACCESS)) ? 'granted' : 'denied';
  },

  // A query made before the person has been asked fails.
  isAllowed: async () =>
    isHealthDataAvailable() &&
    (await getRequestStatusForAuthorization(ACCESS)) === AuthorizationRequestStatus.unnecessary,

  async readDays(metric, firstDay, lastDay) {
    const { identifier, unit } = QUANTITIES[metric];
    const start = parseISO(firstDay);
    const days = await queryStatisticsCollectionForQuantity(
      identifier,
      ['cumulativeSum'],
      start,
      { day: 1 },
      { unit, filter: { date: { startDate: start, endDate: addDays(parseISO(lastDay), 1) } } },
    );
    return (
      days
        .flatMap(({ startDate, sumQuantity }) =>
          startDate && sumQuantity
            ? {
                date: lightFormat(startDate, 'yyyy-MM-dd'),
                value: Math.round(sumQuantity.quantity),
              }
            : [],
        )
        // A walk across midnight matches the filter, and brings part of a neighbouring day along.
        .filter(({ date, value }) => value > 0 && date >= firstDay && date <= lastDay)
    );
  },

  openSettings: () => Linking.openURL('x-apple-health://'),
};
