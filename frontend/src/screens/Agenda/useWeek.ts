import type { Appointment } from '@respite/core/booking/appointment-api';
import { settledAt } from '@respite/core/booking/status';
import type { UseQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useAppointmentsBetween } from '../../services/appointments';
import { useSchedule } from '../../services/schedule';

export interface AgendaDay {
  day: Date;
  appointments: Appointment[];
  freeSlots: number;
}

/** A cancellation made in good time leaves no trace. A late one or an absence stays marked. */
const belongsInAgenda = ({ status, lateCancel, cancelReason }: Appointment): boolean =>
  status !== 'cancelled' || lateCancel || cancelReason === 'psychologist_absent';

/** Monday to Sunday around `selected`. */
export function useWeek(
  selected: Date,
  now: number,
): { monday: Date; days: AgendaDay[]; query: UseQueryResult<unknown> } {
  const monday = startOfISOWeek(selected);
  const query = useAppointmentsBetween(monday, addDays(monday, 7));
  const slots = useSchedule().data?.slots ?? [];
  const shown = (query.data ?? []).map((one) => settledAt(one, now)).filter(belongsInAgenda);
  const days = Array.from({ length: 7 }, (_, offset) => {
    const day = addDays(monday, offset);
    return {
      day,
      appointments: shown.filter(({ start }) => isSameDay(start, day)),
      freeSlots: slots.filter((start) => isSameDay(start, day)).length,
    };
  });
  return { monday, days, query };
}
