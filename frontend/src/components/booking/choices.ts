import type { Appointment } from '@respite/core/booking/appointment-api';
import type { Language, Psychologist, Specialty } from '@respite/core/booking/psychologist-api';
import { LONGEST_NOTICE } from '@respite/core/booking/timing';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isSameDay } from 'date-fns/isSameDay';

export interface Filters {
  specialty?: Specialty;
  language?: Language;
}

export const PARTS_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const;

export function partOfDay(start: string): (typeof PARTS_OF_DAY)[number] {
  const hour = new Date(start).getHours();
  if (hour < 5) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Every local day that the booking window touches, each with its slots. */
export function slotsByDay(slots: string[], now: number): { day: Date; slots: string[] }[] {
  return eachDayOfInterval({ start: now, end: now + LONGEST_NOTICE }).map((day) => ({
    day,
    slots: slots.filter((start) => isSameDay(start, day)),
  }));
}

/** The three other slots closest to one that was lost, earliest first. */
export function nearestSlots(slots: string[], lost: string): string[] {
  const distance = (start: string): number => Math.abs(Date.parse(start) - Date.parse(lost));
  return slots
    .filter((start) => distance(start) > 0)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, 3)
    .sort();
}

const soonest = ({ nextSlot }: Psychologist): number =>
  nextSlot ? Date.parse(nextSlot) : Number.MAX_SAFE_INTEGER;

/** Those who match, soonest free first. */
export function matching(all: Psychologist[], { specialty, language }: Filters): Psychologist[] {
  return all
    .filter(({ specialties }) => !specialty || specialties.includes(specialty))
    .filter(({ languages }) => !language || languages.includes(language))
    .sort((a, b) => soonest(a) - soonest(b) || a.displayName.localeCompare(b.displayName));
}

export function lastSeenId(earliestFirst: Appointment[]): string | undefined {
  return earliestFirst.filter(({ status }) => status === 'completed').pop()?.psychologistId;
}

/** The one future booking that a member may hold. */
export function upcomingOf(own: Appointment[] | undefined, now: number): Appointment | undefined {
  return own?.find(({ status, start }) => status === 'booked' && Date.parse(start) > now);
}

/** A cancellation that the member has to hear of, unless they have booked again since. */
export function noticeOf(own: Appointment[] = []): Appointment | undefined {
  const lastBooked = [...own]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .pop();
  return lastBooked?.noticeDue ? lastBooked : undefined;
}
