import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns';

export function localDateOf(instant: Date, zone: string): string {
  return formatISO(new TZDate(instant, zone), { representation: 'date' });
}
