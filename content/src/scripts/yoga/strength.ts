import { bridge } from '../../movement/lying-strength';
import { finalRest } from '../../movement/on-back';
import { locust } from '../../movement/on-front';
import { downwardDog, plank, sidePlank } from '../../movement/planks';
import { chairPose, chestOpener, halfSunSalute, highLunge } from '../../movement/standing';
import { standing } from '../../movement/stations';
import { armSweep, quietBreath } from '../../movement/upper-body';
import { goddess, sideAngle, triangle, warriorTwo } from '../../movement/wide';
import type { Course } from '../script';

export const strength: Course = {
  key: 'strength',
  title: 'Strength',
  description: 'Build warmth and staying power with your own weight.',
  cover: warriorTwo,
  classes: [
    {
      key: 'strength-beginner',
      level: 'beginner',
      title: 'Stand strong',
      description:
        'Meet chair pose, goddess and warrior two, in short holds. All standing, with no mat.',
      cover: goddess,
      welcome:
        'Welcome. We will hold a few strong shapes, for two or three breaths each. Come out early whenever you like.',
      exercises: [
        armSweep(standing),
        chairPose,
        goddess,
        warriorTwo,
        chestOpener,
        quietBreath(standing),
      ],
      farewell: 'Feel the warmth in your legs. You made that. See you next time.',
    },
    {
      key: 'strength-intermediate',
      level: 'intermediate',
      title: 'The warriors',
      description:
        'A standing sequence for legs and hips: lunge, warrior two, side angle and triangle.',
      cover: sideAngle,
      welcome:
        'Welcome. You will need room to step wide. Let your legs work hard, and your face stay soft.',
      exercises: [halfSunSalute, highLunge, warriorTwo, sideAngle, triangle, quietBreath(standing)],
      farewell: 'Stand for a moment in your own strength. Thank you for your effort.',
    },
    {
      key: 'strength-advanced',
      level: 'advanced',
      title: 'Whole-body strength',
      description:
        'Legs first, then arms and back: from standing holds down to plank, side plank and locust.',
      cover: sidePlank,
      welcome:
        'Welcome. This is a strong class, for the whole body. If you cannot breathe smoothly, take the easier way.',
      exercises: [
        halfSunSalute,
        chairPose,
        highLunge,
        downwardDog,
        plank,
        sidePlank,
        locust,
        bridge,
        finalRest,
      ],
      farewell: 'Let the effort drain away. Roll to one side, and get up when you are ready.',
    },
  ],
};
