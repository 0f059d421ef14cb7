import { appointmentApi } from '@respite/core/booking/appointment-api';
import { settledAt } from '@respite/core/booking/status';
import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';
import ical, { ICalCalendarMethod, ICalEventClass, ICalEventStatus } from 'ical-generator';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { ownAppointment, type Viewer } from './records';
import { appointments } from './tables';

const LINK_MINUTES = 10;

/** RFC 5546 requires one to publish or cancel. Our own address would name the app. */
const ORGANIZER = { name: 'Appointment', email: 'no-reply@appointment.invalid' };

export async function calendarLink(
  services: Services,
  viewer: Viewer,
  appointmentId: string,
): Promise<{ url: string; expiresAt: Date }> {
  const { id } = await ownAppointment(services, viewer, appointmentId);
  const expiresAt = addMinutes(services.clock.now(), LINK_MINUTES);
  return { url: services.links.to(appointmentApi.calendarFile, { id }, expiresAt), expiresAt };
}

/** Colleagues may see a work calendar, so the entry names nobody and nothing, not even the app. */
export async function calendarFile({ db, clock }: Services, id: string): Promise<string> {
  const [stored] = await db.select().from(appointments).where(eq(appointments.id, id));
  if (!stored) throw notFound('That appointment');
  const { status, start, durationMin, calendarUid, moves } = settledAt(stored, +clock.now());
  const cancelled = status === 'cancelled';
  const calendar = ical({
    method: cancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: calendarUid,
    // A move is a cancellation and then a booking, and each must outrank what came before.
    sequence: 2 * moves + Number(cancelled),
    stamp: clock.now(),
    start,
    end: addMinutes(start, durationMin),
    summary: 'Appointment',
    organizer: ORGANIZER,
    class: ICalEventClass.PRIVATE,
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
