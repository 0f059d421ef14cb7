import type { Level } from '@respite/core/catalog/vocabulary';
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
