import type { StatisticsQueryOptions } from '@kingstinct/react-native-healthkit';
import { healthData } from '../../src/test/healthData';

export const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };

const TYPES = {
  HKQuantityTypeIdentifierStepCount: { kind: 'steps', unit: 'count' },
  HKQuantityTypeIdentifierDistanceWalkingRunning: { kind: 'metres', unit: 'm' },
} as const;

export const isHealthDataAvailable = () => true;

/** Succeeds whatever the person chooses, and prompts only once. */
export async function requestAuthorization() {
  if (healthData.access === 'notAsked') healthData.access = healthData.answer;
  return true;
}

export const getRequestStatusForAuthorization = async () =>
  AuthorizationRequestStatus[healthData.access === 'notAsked' ? 'shouldRequest' : 'unnecessary'];

export async function queryStatisticsCollectionForQuantity(
  identifier: keyof typeof TYPES,
  statistics: string[],
  anchor: Date,
  interval: { day?: number },
  { unit, filter }: StatisticsQueryOptions,
) {
  if (healthData.access === 'notAsked') throw new Error('Authorization not determined');
  const type = TYPES[identifier];
  expect([statistics, anchor.getHours(), interval, unit]).toEqual([
    ['cumulativeSum'],
    0,
    { day: 1 },
    type.unit,
  ]);
  // A refusal looks like having no data.
  if (healthData.access === 'refused') return [];
  return healthData
    .days(type.kind, filter!.date!.startDate!, filter!.date!.endDate!)
    .filter(({ total }) => total > 0)
    .map(({ start, total }) => ({ startDate: start, sumQuantity: { unit, quantity: total } }));
}
