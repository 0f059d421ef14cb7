import {
  availabilityApi,
  type Schedule,
  type WeeklyHours,
  type WindowKind,
} from '@respite/core/booking/availability-api';
import {
  psychologistApi,
  type Profile,
  type ProfileInput,
} from '@respite/core/booking/psychologist-api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';

const SCHEDULE = ['schedule'];
const PROFILE = ['practiceProfile'];

export function useSchedule(): UseQueryResult<Schedule> {
  return useQuery({
    queryKey: SCHEDULE,
    queryFn: () => api.call(availabilityApi.get),
    ...keptOffline,
  });
}

export type ScheduleEdit =
  { weekly: WeeklyHours } | { add: WindowKind; start: string; end: string } | { remove: string };

function send(edit: ScheduleEdit): Promise<unknown> {
  if ('weekly' in edit) return api.call(availabilityApi.saveWeekly, { body: edit.weekly });
  if ('remove' in edit) return api.call(availabilityApi.remove, { params: { id: edit.remove } });
  const { add, ...body } = edit;
  return api.call(availabilityApi[add === 'extra' ? 'addExtra' : 'addTimeOff'], { body });
}

/** Resolves to how many bookings this edit left outside the working hours. */
export async function editSchedule(edit: ScheduleEdit): Promise<number> {
  const uncovered = (): string[] =>
    queryClient.getQueryData<Schedule>(SCHEDULE)?.uncovered.map(({ id }) => id) ?? [];
  const before = uncovered();
  await send(edit);
  await queryClient.invalidateQueries({ queryKey: SCHEDULE });
  return uncovered().filter((id) => !before.includes(id)).length;
}

export function usePracticeProfile(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: PROFILE,
    queryFn: () => api.call(psychologistApi.ownProfile),
    ...keptOffline,
  });
}

export async function saveProfile(body: ProfileInput): Promise<void> {
  queryClient.setQueryData(PROFILE, await api.call(psychologistApi.saveProfile, { body }));
}

export async function savePhoto(file: Blob): Promise<void> {
  queryClient.setQueryData(PROFILE, await api.call(psychologistApi.savePhoto, { file }));
}
