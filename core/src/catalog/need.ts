import type { Session } from './entities';
import { cheapest, type Library, minutesOf, type Practice, rankOf } from './library';
import type { Area, Level, Trait } from './vocabulary';

/** The answers to "What do you need now?". */
export interface Need {
  areas: readonly Area[];
  minutes: number;
  level: Level;
  traits: readonly Trait[];
}

export interface Match {
  session: Session;
  /** Where the closest class falls short of the need, so that the member is told. */
  shortfalls: ('elsewhere' | 'partly' | 'longer' | 'harder' | 'gentler')[];
}

export const hasTraits = (session: Session, traits: readonly Trait[]): boolean =>
  traits.every((trait) => session.traits.includes(trait));

/**
 * The yoga class closest to a need. Traits are never traded away: somebody who cannot kneel gets
 * no class rather than a kneeling one.
 */
export function matchNeed(library: Library, need: Need, practice: Practice): Match | undefined {
  const eased = (session: Session): number =>
    need.areas.filter((area) => session.areas.includes(area)).length;
  const elsewhere = (session: Session): boolean => need.areas.length > 0 && eased(session) === 0;
  const overrun = ({ durationSec }: Session): number =>
    Math.max(0, minutesOf(durationSec) - need.minutes);
  const above = ({ level }: Session): number => rankOf(level) - rankOf(need.level);

  const session = cheapest(
    library.sessions.filter((each) => each.category === 'yoga' && hasTraits(each, need.traits)),
    (each) => [
      Math.max(0, above(each)),
      elsewhere(each),
      overrun(each),
      -eased(each),
      -above(each),
      practice.completedIds.has(each.id),
      // Of two classes that reach the tight spot, the one that names it first, and then the narrower.
      each.areas.findIndex((area) => need.areas.includes(area)),
      need.areas.length > 0 && each.areas.length,
    ],
  );
  if (!session) return undefined;
  const shortfalls: Match['shortfalls'] = [];
  if (elsewhere(session)) shortfalls.push('elsewhere');
  else if (eased(session) < need.areas.length) shortfalls.push('partly');
  if (overrun(session) > 0) shortfalls.push('longer');
  if (above(session) !== 0) shortfalls.push(above(session) > 0 ? 'harder' : 'gentler');
  return { session, shortfalls };
}
