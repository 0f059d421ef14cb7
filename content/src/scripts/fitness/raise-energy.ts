import { climbers, kneeToElbow, march, punches, stepJacks } from '../../movement/drills';
import { childsPose } from '../../movement/kneeling';
import { standing } from '../../movement/stations';
import { quietBreath } from '../../movement/upper-body';
import type { Course } from '../script';

export const raiseEnergy: Course = {
  key: 'raise-energy',
  title: 'Raise energy',
  description: 'Lift your pulse in a few minutes, with no jumping.',
  cover: stepJacks,
  classes: [
    {
      key: 'raise-energy-beginner',
      level: 'beginner',
      title: 'Afternoon lift',
      description:
        'March, step and punch your way out of a slump. Quiet enough for the neighbours.',
      cover: march,
      welcome: 'Welcome. A few lively minutes can change an afternoon.',
      exercises: [march, stepJacks, punches, quietBreath(standing)],
      farewell: 'Notice that you are more awake. Enjoy it.',
    },
    {
      key: 'raise-energy-intermediate',
      level: 'intermediate',
      title: 'Quick circuit',
      description: 'Four brisk moves that take you from standing to the floor.',
      cover: kneeToElbow,
      welcome: 'Welcome. We will keep moving, so clear a little space.',
      exercises: [march, stepJacks, kneeToElbow, climbers, childsPose],
      farewell: 'Let your heart slow down before you stand. Well done.',
    },
  ],
};
