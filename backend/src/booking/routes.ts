import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { psychologistApi } from '@respite/core/booking/psychologist-api';
import type { FastifyRequest } from 'fastify';
import { badInput } from '../infra/errors';
import type { Route } from '../infra/http/route';
import type { Services } from '../infra/services';
import {
  addWindow,
  ownSchedule,
  previewWeeklyHours,
  removeWindow,
  saveWeeklyHours,
} from './availability';
import { book, reschedule } from './book';
import { calendarFile, calendarLink } from './calendar';
import { cancel, dismissNotice, reopen } from './cancel';
import { listPsychologists, listSlots } from './directory';
import { profileOf, savePhoto, saveProfile } from './profile';
import { earlierSlot, listAppointments, showAppointment } from './records';

const MAX_KEY_LENGTH = 255;

function keyOf({ headers }: FastifyRequest): string | undefined {
  const key = headers['idempotency-key']?.toString();
  if (key && key.length > MAX_KEY_LENGTH) {
    throw badInput('Idempotency-Key', `Idempotency-Key: Use at most ${MAX_KEY_LENGTH} characters.`);
  }
  return key || undefined;
}

export function psychologistRoutes(route: Route, services: Services): void {
  route(psychologistApi.list, ({ query }) => listPsychologists(services, query.cursor));
  route(psychologistApi.slots, ({ params }) => listSlots(services, params.id));
  route(psychologistApi.ownProfile, ({ account }) => profileOf(services, account.id));
  route(psychologistApi.saveProfile, ({ account, body }) =>
    saveProfile(services, account.id, body),
  );
  route(psychologistApi.savePhoto, ({ account, file }) => savePhoto(services, account.id, file));
}

export function availabilityRoutes(route: Route, services: Services): void {
  route(availabilityApi.get, ({ account }) => ownSchedule(services, account.id));
  route(availabilityApi.saveWeekly, ({ account, body }) =>
    saveWeeklyHours(services, account.id, body),
  );
  route(availabilityApi.previewWeekly, ({ account, body }) =>
    previewWeeklyHours(services, account.id, body),
  );
  route(availabilityApi.addExtra, ({ account, body }) =>
    addWindow(services, { ...body, psychologistId: account.id, kind: 'extra' }),
  );
  route(availabilityApi.addTimeOff, ({ account, body }) =>
    addWindow(services, { ...body, psychologistId: account.id, kind: 'time_off' }),
  );
  route(availabilityApi.remove, ({ account, params }) =>
    removeWindow(services, account.id, params.id),
  );
}

export function appointmentRoutes(route: Route, services: Services): void {
  route(appointmentApi.clock, () => ({ now: services.clock.now() }));
  route(appointmentApi.book, ({ account, body, request }) =>
    book(services, account, { ...body, idempotencyKey: keyOf(request) }),
  );
  route(appointmentApi.reschedule, ({ account, params, body, request }) =>
    reschedule(services, account, params.id, { ...body, idempotencyKey: keyOf(request) }),
  );
  route(appointmentApi.list, ({ account, query }) => listAppointments(services, account, query));
  route(appointmentApi.get, async ({ account, params }) => {
    const shown = await showAppointment(services, account, params.id);
    return { ...shown, earlierSlot: await earlierSlot(services, account, shown) };
  });
  route(appointmentApi.cancel, async ({ account, params }) => {
    await cancel(services, account, params.id);
    return showAppointment(services, account, params.id);
  });
  route(appointmentApi.reopen, async ({ account, params }) => {
    await reopen(services, account, params.id);
    return showAppointment(services, account, params.id);
  });
  route(appointmentApi.dismissNotice, ({ account, params }) =>
    dismissNotice(services, account, params.id),
  );
  route(appointmentApi.calendarLink, ({ account, params }) =>
    calendarLink(services, account, params.id),
  );
  route(appointmentApi.calendarFile, async ({ params, reply }) => {
    const file = await calendarFile(services, params.id);
    await reply.type('text/calendar; charset=utf-8').send(file);
  });
}
