import { march, sideLunges, windmills } from '../../movement/drills';
import { halfSunSalute } from '../../movement/standing';
import { standing } from '../../movement/stations';
import { armSweep, quietBreath, shoulderRolls } from '../../movement/upper-body';
import type { Course } from '../script';

export const moveFreely: Course = {
  key: 'move-freely',
  title: 'Move freely',
  description: 'Take stiff joints through their whole range.',
  cover: sideLunges,
  classes: [
    {
      key: 'move-freely-beginner',
      level: 'beginner',
      title: 'Morning loosener',
      description: 'Easy movement from shoulders to ankles, straight out of bed.',
      cover: armSweep(standing),
      welcome: 'Welcome. We will wake the body from the top down.',
      exercises: [shoulderRolls(standing), armSweep(standing), march, quietBreath(standing)],
      farewell: 'You are ready for the day. Go gently.',
    },
    {
      key: 'move-freely-intermediate',
      level: 'intermediate',
      title: 'Hips and spine',
      description: 'Side lunges, windmills and a flowing fold for a body that has been sitting.',
      cover: windmills,
      welcome: 'Welcome. These are big, smooth moves. Start small, and let them grow.',
      exercises: [march, sideLunges, windmills, halfSunSalute, quietBreath(standing)],
      farewell: 'Take a few steps, and feel the difference.',
    },
  ],
};
