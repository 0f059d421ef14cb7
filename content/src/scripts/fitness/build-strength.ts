import { heelRaises } from '../../movement/balances';
import { kneePushUps, march, reverseLunges, squats } from '../../movement/drills';
import { childsPose } from '../../movement/kneeling';
import { plank } from '../../movement/planks';
import { standing } from '../../movement/stations';
import { quietBreath } from '../../movement/upper-body';
import type { Course } from '../script';

export const buildStrength: Course = {
  key: 'build-strength',
  title: 'Build strength',
  description: 'Short sets with your own weight, and no equipment.',
  cover: squats,
  classes: [
    {
      key: 'build-strength-beginner',
      level: 'beginner',
      title: 'First squats',
      description: 'A few minutes for your legs, with nothing to set up.',
      cover: squats,
      welcome: 'Welcome. This is a short workout for your legs.',
      exercises: [march, squats, heelRaises, quietBreath(standing)],
      farewell: 'That is your workout done. Good work.',
    },
    {
      key: 'build-strength-advanced',
      level: 'advanced',
      title: 'Legs, arms and middle',
      description: 'Lunges, push-ups and a plank, one after another.',
      cover: kneePushUps,
      welcome: 'Welcome. We will work from the legs up, with very little rest.',
      exercises: [march, reverseLunges, kneePushUps, plank, childsPose],
      farewell: 'Strong work. Get up slowly, and have some water.',
    },
  ],
};
