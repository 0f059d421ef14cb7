import {
  appointmentApi,
  type Appointment,
  type AppointmentDetail,
} from '@respite/core/booking/appointment-api';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { subDays } from 'date-fns/subDays';
import { useUser } from './account';
import { allPages } from './allPages';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';
import { withClock } from './serverClock';

const OWN = ['appointments', 'own'];

/** Changing an appointment changes the free slots too. */
export async function refreshBooking(): Promise<void> {
  await Promise.all(
    ['appointments', 'psychologists', 'slots', 'schedule'].map((resource) =>
      queryClient.invalidateQueries({ queryKey: [resource] }),
    ),
  );
}

/** Earliest first. */
async function fetchAppointments(from?: Date, to?: Date): Promise<Appointment[]> {
  const period = { from: from?.toISOString(), to: to?.toISOString() };
  const pages = allPages((cursor) =>
    api.call(appointmentApi.list, { query: { ...period, cursor } }),
  );
  return (await withClock(pages)).reverse();
}

const none = (): Appointment[] => [];

/** All of a member's, or a psychologist's from yesterday on. None while care is sealed. */
export function useOwnAppointments(): UseQueryResult<Appointment[]> {
  const { role, careSealed } = useUser();
  return useQuery({
    queryKey: OWN,
    queryFn: () => fetchAppointments(role === 'member' ? undefined : subDays(Date.now(), 1)),
    enabled: !careSealed,
    select: careSealed ? none : undefined,
    ...keptOffline,
  });
}

export function useAppointmentsBetween(from: Date, to: Date): UseQueryResult<Appointment[]> {
  return useQuery({
    queryKey: ['appointments', 'between', from, to],
    queryFn: () => fetchAppointments(from, to),
  });
}

export function useAppointment(id: string): UseQueryResult<AppointmentDetail> {
  return useQuery({
    queryKey: ['appointments', 'detail', id],
    queryFn: () => withClock(api.call(appointmentApi.get, { params: { id } })),
    // The saved list shows it at once, and offline.
    initialDataUpdatedAt: 0,
    initialData() {
      const saved = queryClient.getQueryData<Appointment[]>(OWN)?.find((own) => own.id === id);
      return saved && { ...saved, earlierSlot: null };
    },
  });
}

export interface BookingRequest {
  psychologistId: string;
  start: string;
  /** The id of the appointment to give up for it. */
  moving?: string;
  /** Stays the same when the member tries again, so that a lost reply cannot book twice. */
  attempt: string;
}

export function sendBooking({ moving, attempt, ...body }: BookingRequest): Promise<Appointment> {
  const headers = { 'idempotency-key': attempt };
  return moving
    ? api.call(appointmentApi.reschedule, { params: { id: moving }, body, headers })
    : api.call(appointmentApi.book, { body, headers });
}

export function useAppointmentChange(
  change: 'cancel' | 'reopen' | 'dismissNotice',
  id: string,
  onSuccess?: () => void,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    onSuccess,
    mutationFn: () => api.call(appointmentApi[change], { params: { id } }),
    onSettled: (_, error) => (error ? void refreshBooking() : refreshBooking()),
  });
}

export async function fetchCalendarLink(id: string): Promise<string> {
  return (await api.call(appointmentApi.calendarLink, { params: { id } })).url;
}
