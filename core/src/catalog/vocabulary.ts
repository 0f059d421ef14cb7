export const CATEGORIES = ['meditation', 'sleep', 'development', 'yoga', 'fitness'] as const;
export type Category = (typeof CATEGORIES)[number];

/** From easiest to hardest. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

/** Where in the body a class eases tightness. */
export const AREAS = [
  'neck',
  'shoulders',
  'upper-back',
  'lower-back',
  'hips',
  'legs',
  'wrists',
] as const;
export type Area = (typeof AREAS)[number];

/** What makes a class possible at work, or with a sore joint. */
export const TRAITS = ['no-mat', 'chair', 'no-wrists', 'no-kneeling'] as const;
export type Trait = (typeof TRAITS)[number];

export const MEDIA_TYPES = ['audio', 'video'] as const;

/** How a class felt to the member. */
export const FEELS = ['easy', 'right', 'hard'] as const;
export type Feel = (typeof FEELS)[number];
