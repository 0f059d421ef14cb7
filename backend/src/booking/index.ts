import type { Subject } from '../infra/subject';
import { recordOutcomes } from './attendance';
import { pruneWindows } from './availability';
import { setUpDemo } from './demo';
import { cancelForClosedAccounts, cancelForSuspensions, eraseAppointments } from './departures';
import { exportAppointments } from './export';
import { announceBookings, ANNOUNCEMENTS } from './mails';
import { appointmentRoutes, availabilityRoutes, psychologistRoutes } from './routes';

const EVERY_MINUTE = '* * * * *';

export const booking: Subject = {
  routes(route, services) {
    psychologistRoutes(route, services);
    availabilityRoutes(route, services);
    appointmentRoutes(route, services);
  },
  jobs: [
    { name: 'booking-outcomes', cron: EVERY_MINUTE, run: recordOutcomes },
    { name: 'booking-suspensions', cron: EVERY_MINUTE, run: cancelForSuspensions },
    { name: ANNOUNCEMENTS, cron: EVERY_MINUTE, run: announceBookings },
    { name: 'booking-windows', cron: '17 * * * *', run: pruneWindows },
  ],
  demo: setUpDemo,
  onAccountClosed: cancelForClosedAccounts,
  eraseCare: eraseAppointments,
  exportData: exportAppointments,
};
