import type { Session } from '@respite/core/catalog/entities';
import { minutesOf } from '@respite/core/catalog/library';
import type { Category, Trait } from '@respite/core/catalog/vocabulary';
import type { TFunction } from 'i18next';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  meditation: 'meditation',
  sleep: 'weather-night',
  development: 'sprout',
  yoga: 'yoga',
  fitness: 'dumbbell',
};

export const TRAIT_ICONS: Record<Trait, IconName> = {
  'no-mat': 'shoe-sneaker',
  chair: 'seat-outline',
  'no-wrists': 'hand-back-right-off-outline',
  'no-kneeling': 'human-handsdown',
};

export const dotted = (...facts: (string | null | undefined | false)[]): string =>
  facts.filter(Boolean).join(' · ');

export function lengthOf(t: TFunction<'catalog'>, ...sessions: Session[]): string {
  const count = minutesOf(sessions.reduce((sum, { durationSec }) => sum + durationSec, 0));
  return t('minutes', { count });
}

/** "10 min · Beginner · Back tension", leaving out a topic that the reader can already see. */
export function factsOf(t: TFunction<'catalog'>, session: Session, knownTopic?: string): string {
  const { level, topic, title, category } = session;
  return dotted(
    lengthOf(t, session),
    level && t(`level.${level}`),
    topic !== knownTopic && (topic === title ? t(`category.${category}`) : topic),
  );
}
