import * as z from 'zod';
import { byId, id } from '../api/fields';
import { socketEvent } from '../api/socket';

// Each event only says what to fetch again, so none can tell a listener who booked.

/** To the appointment's two people. */
export const appointmentChanged = socketEvent('appointment:changed', byId);

/** To every member, and to those psychologists. */
export const slotsChanged = socketEvent(
  'slots:changed',
  z.object({ psychologistIds: z.array(id) }),
);
