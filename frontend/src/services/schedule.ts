import {
  availabilityApi,
  type Schedule,
  type WeeklyHours,
  type WindowKind,
} from '@respite/core/booking/availability-api';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';

const SCHEDULE = ['schedule'];

export function useSchedule(): UseQueryResult<Schedule> {
  return useQuery({
    queryKey: SCHEDULE,
    queryFn: () => api.call(availabilityApi.get),
    ...keptOffline,
  });
}

/** The bookings that saving these hours would stop covering. */
export async function previewWeekly(body: WeeklyHours): Promise<Schedule['uncovered']> {
  return (await api.call(availabilityApi.previewWeekly, { body })).uncovered;
}

export function useWeeklyPreview(weekly: WeeklyHours, valid: boolean): Schedule['uncovered'] {
  const { data = [] } = useQuery({
    queryKey: ['weeklyPreview', weekly],
    queryFn: () => previewWeekly(weekly),
    enabled: valid,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return valid ? data : [];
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
