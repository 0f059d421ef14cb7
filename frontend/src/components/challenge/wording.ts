import type { MemberChallenge } from '@respite/core/challenges/api';
import { lengthInDays, type Metric } from '@respite/core/challenges/rules';
import { format, parseISO } from 'date-fns';
import { t } from 'i18next';
import type { IconName } from '../Icon';

export const METRIC_ICONS: Record<Metric, IconName> = {
  steps: 'shoe-print',
  distance_m: 'map-marker-distance',
};

/** Steps, or metres as kilometres. Rounded down, so that a goal never looks reached early. */
export function figureOf(metric: Metric, value: number): string {
  return (metric === 'steps' ? value : Math.floor(value / 100) / 10).toLocaleString('en');
}

export function amountOf(metric: Metric, value: number): string {
  return t(`amount.${metric}`, { ns: 'challenges', count: value, figure: figureOf(metric, value) });
}

export const shortDate = (date: string): string => format(parseISO(date), 'd MMM');

export function timingOf({ phase, startDate, endDate }: MemberChallenge, today: string): string {
  if (phase === 'ended') {
    return t('ended', { ns: 'challenges', date: format(parseISO(endDate), 'd MMM yyyy') });
  }
  const days =
    phase === 'upcoming'
      ? lengthInDays({ startDate: today, endDate: startDate }) - 1
      : lengthInDays({ startDate: today, endDate });
  // A copy saved offline may be older than the phase that it names.
  return t(phase === 'upcoming' ? 'starts' : 'left', {
    ns: 'challenges',
    count: Math.max(1, days),
  });
}
