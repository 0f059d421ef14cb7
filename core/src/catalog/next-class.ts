import type { Session } from './entities';
import { cheapest, type Library, type Practice, rankOf, sessionsOf, strains } from './library';
import { type Category, type Feel, type Level, LEVELS } from './vocabulary';

const STEP: Record<Feel, number> = { easy: 1, right: 0, hard: -1 };

const stepFrom = (level: Level | null, feel: Feel): Level =>
  LEVELS[rankOf(level) + STEP[feel]] ?? level ?? 'beginner';

/** Where the member's latest feedback in a category puts them; else the hardest they finished. */
export function levelOf(library: Library, practice: Practice, category: Category): Level {
  for (const { sessionId, feel } of practice.feedback) {
    const rated = library.sessionById.get(sessionId);
    if (rated?.category === category) return stepFrom(rated.level, feel);
  }
  const finished = sessionsOf(library, [...practice.completedIds]).filter(
    (session) => session.category === category,
  );
  return cheapest(finished, ({ level }) => [-rankOf(level)])?.level ?? 'beginner';
}

/** The sessions that this one is followed with: its program, or else its yoga theme. */
export function pathOf(library: Library, session: Session): Session[] {
  const program = library.programById.get(session.programId ?? '');
  if (program) return sessionsOf(library, program.sessionIds);
  return (session.category === 'yoga' && library.classesByTopic.get(session.topic)) || [];
}

function firstUnticked(path: readonly Session[], practice: Practice): Session | undefined {
  return path.find(({ id }) => !practice.completedIds.has(id));
}

export interface Suggestion {
  session: Session;
  /** `again` is a class already ticked. */
  reason: 'start' | 'next' | 'harder' | 'gentler' | 'again';
}

/** A program is taken in order, and starts over once it is finished. */
export function nextInProgram(
  path: readonly Session[],
  practice: Practice,
): Suggestion | undefined {
  const session = firstUnticked(path, practice);
  if (!session) return path[0] && { session: path[0], reason: 'again' };
  return {
    session,
    reason: path.some(({ id }) => practice.completedIds.has(id)) ? 'next' : 'start',
  };
}

/**
 * The class to take next in a theme: the first unticked one, unless the latest feedback on the
 * theme says to skip ahead or to stay back.
 */
export function nextInTheme(path: readonly Session[], practice: Practice): Suggestion | undefined {
  const done = ({ id }: Session): boolean => practice.completedIds.has(id);
  const classes = new Map(path.map((session) => [session.id, session]));
  const latest = practice.feedback.find(({ sessionId }) => classes.has(sessionId));
  const rated = classes.get(latest?.sessionId ?? '');
  const floor = rated && latest ? rankOf(stepFrom(rated.level, latest.feel)) : 0;
  const gap = ({ level }: Session): number => rankOf(level) - floor;

  const session = cheapest(path, (each) =>
    latest?.feel === 'hard'
      ? [Math.max(0, gap(each)), -gap(each), done(each), each === rated]
      : [latest?.feel === 'easy' && gap(each) < 0, done(each), gap(each) < 0, Math.abs(gap(each))],
  );
  if (!session) return undefined;
  const change = rankOf(session.level) - rankOf(rated?.level ?? null);
  if (latest?.feel === 'hard' && change < 0) return { session, reason: 'gentler' };
  if (done(session)) return { session, reason: 'again' };
  if (latest?.feel === 'easy' && change > 0) return { session, reason: 'harder' };
  return { session, reason: path.some(done) ? 'next' : 'start' };
}

/** What to offer once `finished` ends. Never the same class, and never a harder one after "too hard". */
export function nextAfter(
  library: Library,
  finished: Session,
  practice: Practice,
): Suggestion | undefined {
  const feel = practice.feedback.find(({ sessionId }) => sessionId === finished.id)?.feel;
  const path = pathOf(library, finished);
  const following = new Set(path.slice(path.findIndex(({ id }) => id === finished.id) + 1));
  const wanted = rankOf(stepFrom(finished.level, feel ?? 'right'));
  const candidates = library.sessions.filter(
    ({ id, category, level }) =>
      id !== finished.id &&
      category === finished.category &&
      (feel !== 'hard' || rankOf(level) <= rankOf(finished.level)),
  );
  const session = cheapest(candidates, (each) => {
    const done = practice.completedIds.has(each.id);
    return [
      strains(each, practice),
      feel !== undefined && Math.abs(rankOf(each.level) - wanted),
      done,
      following.has(each) ? path.indexOf(each) : path.length,
      Math.abs(rankOf(each.level) - wanted),
      each.topic !== finished.topic,
    ];
  });
  if (!session) return undefined;
  const change = rankOf(session.level) - rankOf(finished.level);
  if (feel === 'easy' && change > 0) return { session, reason: 'harder' };
  if (feel === 'hard' && change < 0) return { session, reason: 'gentler' };
  return { session, reason: practice.completedIds.has(session.id) ? 'again' : 'next' };
}

/** The first unticked session of the program last played. `playedIds` is newest first. */
export function sessionToContinue(
  library: Library,
  playedIds: readonly string[],
  practice: Practice,
): Session | undefined {
  for (const played of sessionsOf(library, playedIds)) {
    const session = firstUnticked(pathOf(library, played), practice);
    if (session) return session;
  }
  return undefined;
}
