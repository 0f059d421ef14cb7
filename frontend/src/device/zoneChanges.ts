import { AppState } from 'react-native';

/**
 * Hermes caches the zone's offsets for 32 spans of time, and React Native never tells it of a new
 * zone, so `Date` would keep the old one after a flight. Asking about more spans than that pushes
 * the old ones out and makes it consult the system. It maps other years onto these.
 */
function rereadZone(): void {
  for (let year = 2037; year > 1970; year--) new Date(Date.UTC(year, 0)).getTimezoneOffset();
}

AppState.addEventListener('change', rereadZone);
