import type { Pose } from '../figure/pose';

/** A position that exercises start from and return to. Stations form a tree, rooted at standing. */
export interface Station {
  title: string;
  pose: Pose;
  /** Said on the way here. */
  arrive: string;
  /** Said on getting up from here. */
  rise?: string;
  easier: string;
  parent?: Station;
  /** In-between poses, from the parent to here. */
  via?: Pose[];
}

const lineage = (station: Station): Station[] =>
  station.parent ? [station, ...lineage(station.parent)] : [station];

/** The poses that lead from one station to another, and what is said on the way. */
export function route(from: Station, to: Station): { poses: Pose[]; say: string } {
  const up = lineage(from).filter((station) => !lineage(to).includes(station));
  const down = lineage(to).filter((station) => !lineage(from).includes(station));
  return {
    poses: [
      ...up.flatMap(({ via = [], parent }) => [
        ...via.toReversed(),
        ...(parent ? [parent.pose] : []),
      ]),
      ...down.toReversed().flatMap(({ via = [], pose }) => [...via, pose]),
    ],
    say: [up[0]?.rise, to.arrive].filter(Boolean).join(' '),
  };
}
