const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "4:05", or "1:04:05". */
export function formatClock(totalSec: number): string {
  const whole = Math.max(0, Math.floor(totalSec));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(whole % 60)}`;
}
