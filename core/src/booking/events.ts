/** Each event only says what to fetch again, so none can tell a listener who booked. */
export interface BookingServerEvents {
  /** To the appointment's two people. */
  'appointment:changed': { id: string };
  /** To every member. */
  'slots:changed': { psychologistIds: string[] };
}
