import { format } from 'date-fns/format';
import { uses24HourClock } from 'react-native-localize';

export { getCountry as deviceCountry, getTimeZone as deviceZone } from 'react-native-localize';

/** "18:30" or "6:30 PM", as the device is set, in the device's zone. */
export function formatTime(moment: Date | string | number): string {
  return format(moment, uses24HourClock() ? 'HH:mm' : 'h:mm a');
}

/** A moment that reads `HH:mm` on the device's clock, on a day when no clocks change. */
export function momentOfTime(time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  // Hermes applies the zone's present offset to any year, and a native picker that year's own.
  return new Date(new Date().getFullYear(), 0, 1, hours, minutes);
}
