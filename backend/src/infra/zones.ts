import { badInput } from './errors';

const known = new Set<string>();

/** Returns the zone if it exists, and otherwise refuses it by name. */
export function knownZone(zone: string, field = 'timezone'): string {
  // Building a formatter is slow. Zone names ignore case, so this set stays small.
  if (known.has(zone.toLowerCase())) return zone;
  try {
    new Intl.DateTimeFormat('en', { timeZone: zone });
  } catch {
    throw badInput(field, `${field}: ${zone} is not a known time zone.`);
  }
  known.add(zone.toLowerCase());
  return zone;
}
