import { format } from 'date-fns/format';
import { uses24HourClock } from 'react-native-localize';

export { getCountry as deviceCountry, getTimeZone as deviceZone } from 'react-native-localize';

/** "18:30" or "6:30 PM", as the device is set, in the device's zone. */
export function formatTime(moment: Date | string | number): string {
  return format(moment, uses24HourClock() ? 'HH:mm' : 'h:mm a');
}
