import type { Area } from '@respite/core/catalog/vocabulary';
import type { Pose } from '../figure/pose';
import type { Station } from './route';

/** What is said, and the poses passed through meanwhile. */
export type Cue = readonly [say: string, ...poses: Pose[]];

export type Care = 'back' | 'neck' | 'shoulders' | 'wrists' | 'knees' | 'hips' | 'dizziness';

/**
 * An exercise whose words hold `{side}` is done twice: as written on the left, then mirrored on
 * the right. `{other}` names the opposite side.
 */
export interface Exercise {
  title: string;
  station: Station;
  role?: 'warm-up' | 'rest';
  /** The way in. The way out retraces it. */
  enter: Cue[];
  /** Repeated, one cue a beat. Without it the last pose is held, breathing. */
  flow?: { beatSec: number; cues: Cue[] };
  holdSec: number;
  /** Said during the hold: one for each side. */
  tips: [string?, string?];
  leave: string;
  easier: string;
  areas: Area[];
  care: Care[];
}

export const posesOf = (cues: Cue[]): Pose[] => cues.flatMap(([, ...poses]) => poses);

export const isSided = ({ enter }: Exercise): boolean =>
  enter.some(([say]) => say.includes('{side}'));

/** The pose that best shows the exercise. */
export function keyPose({ enter, flow, station }: Exercise): Pose {
  return posesOf(flow?.cues.slice(0, 1) ?? enter).at(-1) ?? station.pose;
}

export function wayOut({ enter, station }: Exercise): Pose[] {
  return [station.pose, ...posesOf(enter)].toReversed().slice(1);
}
