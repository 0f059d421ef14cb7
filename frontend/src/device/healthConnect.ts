import { addDays, max, parseISO, startOfToday, subDays } from 'date-fns';
import { Linking } from 'react-native';
import {
  aggregateGroupByPeriod,
  type AggregateResult,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthAccess, HealthStore } from './health.types';

const RECORD_TYPES = { steps: 'Steps', distance_m: 'Distance' } as const;

/** Reading further back needs the history permission, which we do not ask for. */
const READABLE_DAYS = 30;

const STORE_PAGE = 'market://details?id=com.google.android.apps.healthdata';

type Total = AggregateResult<'Steps'> | AggregateResult<'Distance'>;

const amountOf = (total: Total): number =>
  'COUNT_TOTAL' in total ? total.COUNT_TOTAL : total.DISTANCE.inMeters;

/** The store can be removed or updated at any time, so each use starts here. */
async function start(): Promise<Exclude<HealthAccess, 'granted' | 'denied'> | 'ready'> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'outdated';
  return status === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize())
    ? 'ready'
    : 'unavailable';
}

export const healthConnect: HealthStore = {
  source: 'health_connect',

  async connect() {
    const state = await start();
    if (state !== 'ready') return state;
    const granted = await requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType })),
    );
    return granted.length > 0 ? 'granted' : 'denied';
  },

  isAllowed: async () => (await start()) === 'ready' && (await getGrantedPermissions()).length > 0,

  async readDays(metric, firstDay, lastDay) {
    const recordType = RECORD_TYPES[metric];
    const from = max([parseISO(firstDay), subDays(startOfToday(), READABLE_DAYS - 1)]);
    const until = addDays(parseISO(lastDay), 1);
    // Steps and distance are granted one by one, and reading a refused one throws.
    const granted = await getGrantedPermissions();
    if (from >= until || !granted.some((each) => each.recordType === recordType)) return [];

    const days = await aggregateGroupByPeriod({
      recordType,
      timeRangeFilter: {
        operator: 'between',
        startTime: from.toISOString(),
        endTime: until.toISOString(),
      },
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    return (
      days
        .map(({ startTime, result }) => ({
          // A local time with no offset, such as 2027-02-01T00:00.
          date: startTime.slice(0, 10),
          value: Math.round(amountOf(result as Total)),
        }))
        // A day without data comes back as zero.
        .filter(({ value }) => value > 0)
    );
  },

  async openSettings() {
    if ((await start()) === 'outdated') await Linking.openURL(STORE_PAGE);
    else openHealthConnectSettings();
  },
};
