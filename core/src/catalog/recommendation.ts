import type { Goal } from '../accounts/user';
import type { Session } from './entities';
import { cheapest, isMovement, type Library, type Practice, rankOf, strains } from './library';
import { levelOf } from './next-class';
import { CATEGORIES, type Category } from './vocabulary';

export type DayPart = 'morning' | 'afternoon' | 'evening';

export function dayPartOf(hour: number): DayPart {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

/** Editors write topics freely, so a goal is recognised by its category or by a word. */
const SIGNS: Record<Goal, { category?: Category; topic: RegExp }> = {
  sleep: { category: 'sleep', topic: /sleep|wind.?down/i },
  stress: { topic: /stress|tension|calm|relax|neck|gratitude|kindness/i },
  focus: { topic: /focus|concentrat|productiv|memory|balance/i },
  fitness: { category: 'fitness', topic: /strength|core/i },
  'self-growth': { category: 'development', topic: /gratitude|kindness/i },
};

const serves = (session: Session, goal: Goal): boolean =>
  session.category === SIGNS[goal].category || SIGNS[goal].topic.test(session.topic);

const needsMat = (session: Session): boolean =>
  isMovement(session) && !session.traits.includes('no-mat');

/** Nobody is sent to sleep at nine in the morning, or to a workout at night. */
function suits(session: Session, dayPart: DayPart): boolean {
  return !serves(session, dayPart === 'evening' ? 'fitness' : 'sleep');
}

/** FNV-1a: the same order all day, and another tomorrow. */
function shuffleKey(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x1000193);
  return hash;
}

export interface Recommendation {
  sessionId: string;
  reason: 'first' | Goal | DayPart;
}

export interface Occasion {
  /** The member's local date. */
  day: string;
  hour: number;
  goals: readonly Goal[];
}

/** A newcomer's first class: gentle, to their purpose, and possible right where they are. */
function firstClass(
  library: Library,
  dayPart: DayPart,
  goals: readonly Goal[],
): Session | undefined {
  return cheapest(library.sessions, (session) => [
    rankOf(session.level),
    needsMat(session),
    !suits(session, dayPart),
    !goals.some((goal) => serves(session, goal)),
    session.category !== 'yoga',
    session.durationSec,
  ]);
}

export function recommend(
  library: Library,
  practice: Practice,
  { day, hour, goals }: Occasion,
): Recommendation | undefined {
  const dayPart = dayPartOf(hour);
  if (practice.completedIds.size === 0) {
    const first = firstClass(library, dayPart, goals);
    return first && { sessionId: first.id, reason: 'first' };
  }
  const ranks = new Map(
    CATEGORIES.map((category) => [category, rankOf(levelOf(library, practice, category))]),
  );
  const goalOf = (session: Session): Goal | undefined =>
    goals.find((goal) => serves(session, goal));
  const session = cheapest(library.sessions, (each) => {
    const above = each.level ? rankOf(each.level) - (ranks.get(each.category) ?? 0) : 0;
    return [
      strains(each, practice),
      Math.max(0, above),
      !suits(each, dayPart),
      practice.completedIds.has(each.id),
      !goalOf(each),
      -above,
      shuffleKey(day + each.id),
    ];
  });
  return session && { sessionId: session.id, reason: goalOf(session) ?? dayPart };
}

export const MOODS = ['stressed', 'scattered', 'sluggish', 'sleepless'] as const;
export type Mood = (typeof MOODS)[number];

const REMEDIES: Record<Mood, { goal: Goal; category: Category }> = {
  stressed: { goal: 'stress', category: 'meditation' },
  scattered: { goal: 'focus', category: 'meditation' },
  sluggish: { goal: 'fitness', category: 'fitness' },
  sleepless: { goal: 'sleep', category: 'sleep' },
};

/** Something gentle for how the member feels this minute, which needs no preparation. */
export function sessionFor(library: Library, practice: Practice, mood: Mood): Session | undefined {
  const { goal, category } = REMEDIES[mood];
  return cheapest(
    library.sessions.filter((session) => serves(session, goal)),
    (each) => [
      strains(each, practice),
      rankOf(each.level),
      each.category !== category,
      needsMat(each),
      practice.completedIds.has(each.id),
    ],
  );
}
