import type { emergency } from '../locales/en/emergency';

export type Country = keyof typeof emergency.countries;

/** `emergency` reaches an ambulance. `crisis` is a national line that answers day and night. */
export const EMERGENCY_NUMBERS: Record<Country, { emergency: string; crisis?: string }> = {
  AT: { emergency: '112', crisis: '142' },
  AU: { emergency: '000', crisis: '13 11 14' },
  BE: { emergency: '112' },
  BR: { emergency: '192', crisis: '188' },
  CA: { emergency: '911', crisis: '988' },
  CH: { emergency: '144', crisis: '143' },
  CZ: { emergency: '112' },
  DE: { emergency: '112', crisis: '0800 111 0 111' },
  DK: { emergency: '112' },
  ES: { emergency: '112', crisis: '024' },
  FI: { emergency: '112' },
  FR: { emergency: '112', crisis: '3114' },
  GB: { emergency: '999', crisis: '116 123' },
  GR: { emergency: '112' },
  HU: { emergency: '112' },
  IE: { emergency: '112', crisis: '116 123' },
  IN: { emergency: '112', crisis: '14416' },
  IT: { emergency: '112' },
  JP: { emergency: '119' },
  KR: { emergency: '119', crisis: '109' },
  LU: { emergency: '112' },
  MX: { emergency: '911' },
  NL: { emergency: '112', crisis: '113' },
  NO: { emergency: '113', crisis: '116 123' },
  NZ: { emergency: '111', crisis: '1737' },
  PL: { emergency: '112' },
  PT: { emergency: '112' },
  RO: { emergency: '112' },
  SE: { emergency: '112' },
  SG: { emergency: '995', crisis: '1767' },
  US: { emergency: '911', crisis: '988' },
};
