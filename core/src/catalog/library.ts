import type { Catalog, Expert, Feedback, Program, Session, Theme } from './entities';
import { type Level, LEVELS, type Trait } from './vocabulary';

/** The catalog, ready to be looked things up in. */
export interface Library extends Catalog {
  sessionById: ReadonlyMap<string, Session>;
  programById: ReadonlyMap<string, Program>;
  expertById: ReadonlyMap<string, Expert>;
  /** Each theme's classes from beginner to advanced, by the theme's topic. */
  classesByTopic: ReadonlyMap<string, Session[]>;
}

/** What one member has done, which every suggestion starts from. */
export interface Practice {
  completedIds: ReadonlySet<string>;
  /** Newest first. */
  feedback: readonly Feedback[];
  /** What they last said they work around. */
  traits: readonly Trait[];
}

export const isMovement = ({ category }: Pick<Session, 'category'>): boolean =>
  category === 'yoga' || category === 'fitness';

/** It may load a joint that the member spares. Having no mat or chair is only true for the hour. */
export const strains = (session: Session, { traits }: Practice): boolean =>
  isMovement(session) &&
  traits.some(
    (trait) =>
      (trait === 'no-wrists' || trait === 'no-kneeling') && !session.traits.includes(trait),
  );

/** A session with no level suits anyone, beginners included. */
export const rankOf = (level: Level | null): number => LEVELS.indexOf(level ?? 'beginner');

/** As shown: never 0, and 9:40 is "10 min". */
export const minutesOf = (durationSec: number): number => Math.max(1, Math.round(durationSec / 60));

/** The item whose costs are lowest, comparing the first cost first; the earliest of equals. */
export function cheapest<Item>(
  items: readonly Item[],
  costsOf: (item: Item) => (number | boolean)[],
): Item | undefined {
  let best: { item: Item; costs: number[] } | undefined;
  for (const item of items) {
    const costs = costsOf(item).map(Number);
    const difference = costs.map((cost, at) => cost - (best?.costs[at] ?? 0)).find(Boolean) ?? 0;
    if (!best || difference < 0) best = { item, costs };
  }
  return best?.item;
}

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

export function libraryOf(catalog: Catalog): Library {
  const programById = byId(catalog.programs);
  const place = ({ id, programId }: Session): number =>
    programById.get(programId ?? '')?.sessionIds.indexOf(id) ?? catalog.sessions.length;
  const yoga = catalog.sessions
    .filter(({ category }) => category === 'yoga')
    .sort((a, b) => rankOf(a.level) - rankOf(b.level) || place(a) - place(b));
  return {
    ...catalog,
    sessionById: byId(catalog.sessions),
    programById,
    expertById: byId(catalog.experts),
    classesByTopic: new Map(
      catalog.themes.map(({ topic }) => [topic, yoga.filter((each) => each.topic === topic)]),
    ),
  };
}

export function sessionsOf(library: Library, ids: readonly string[]): Session[] {
  return ids.flatMap((id) => library.sessionById.get(id) ?? []);
}

/** The yoga theme that a program is the whole of. Members then see the theme's page for it. */
export function themeOf(library: Library, program: Program): Theme | undefined {
  const classes = library.classesByTopic.get(program.topic);
  const whole =
    classes?.length === program.sessionIds.length &&
    classes.every(({ programId }) => programId === program.id);
  return whole ? library.themes.find(({ topic }) => topic === program.topic) : undefined;
}
