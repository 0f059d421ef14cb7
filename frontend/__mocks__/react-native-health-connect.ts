import { healthData } from '../src/test/healthData';

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

const READ_BOTH = ['Steps', 'Distance'].map((recordType) => ({ accessType: 'read', recordType }));
let initialized = false;

export const getSdkStatus = jest.fn(async () => SdkAvailabilityStatus.SDK_AVAILABLE);
export const initialize = async () => (initialized = true);
export const openHealthConnectSettings = jest.fn();

export async function getGrantedPermissions() {
  if (!initialized) throw new Error('Health Connect client is not initialized');
  return healthData.access === 'allowed' ? READ_BOTH : [];
}

export async function requestPermission(wanted: unknown) {
  expect(wanted).toEqual(READ_BOTH);
  healthData.access = healthData.answer;
  return getGrantedPermissions();
}

export async function aggregateGroupByPeriod(request: {
  recordType: 'Steps' | 'Distance';
  timeRangeFilter: { startTime: string; endTime: string };
}) {
  if (healthData.access !== 'allowed') throw new Error('SecurityException');
  const { startTime, endTime } = request.timeRangeFilter;
  const steps = request.recordType === 'Steps';
  // Local times with no offset, and a zero for each day without data.
  return healthData
    .days(steps ? 'steps' : 'metres', new Date(startTime), new Date(endTime))
    .map(({ date, total }) => ({
      startTime: `${date}T00:00`,
      result: steps ? { COUNT_TOTAL: total } : { DISTANCE: { inMeters: total } },
    }));
}
