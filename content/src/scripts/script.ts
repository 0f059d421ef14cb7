import type { Level } from '@respite/core/catalog/vocabulary';
import type { Motif } from '../covers/motifs';
import type { Exercise } from '../movement/exercise';

interface Described {
  key: string;
  title: string;
  description: string;
}

/** A yoga class or a workout. It warms up first, and its last exercise is a rest. */
export interface ClassScript extends Described {
  level: Level;
  /** The exercise drawn on its cover. */
  cover: Exercise;
  welcome: string;
  exercises: [Exercise, ...Exercise[]];
  farewell: string;
}

/** A yoga theme or a fitness objective, with its classes from easiest to hardest. */
export interface Course extends Described {
  cover: Exercise;
  classes: ClassScript[];
}

/** Something said, and the seconds of quiet after it. */
type Passage = readonly [text: string, quietSec: number];

interface Heard extends Described {
  topic: string;
  cover: Motif;
}

/** A meditation, or a personal development session. */
export interface Talk extends Heard {
  /** Ends in silence, with no bell to wake anyone. */
  bedtime?: true;
  passages: Passage[];
}

export interface SleepSound extends Heard {
  /** Makes a track whose end runs straight into its start. */
  play: (durationSec: number) => Float32Array;
}

/** Audio sessions, offered in order as a program. */
export interface Series<Session> extends Heard {
  sessions: Session[];
}
