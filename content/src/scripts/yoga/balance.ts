import {
  heelRaises,
  lowTree,
  standingLegReach,
  star,
  stork,
  tree,
  warriorThree,
} from '../../movement/balances';
import { chairPose, forwardFold, halfSunSalute, highLunge } from '../../movement/standing';
import { standing } from '../../movement/stations';
import { armSweep, quietBreath } from '../../movement/upper-body';
import type { Course } from '../script';

export const balance: Course = {
  key: 'balance',
  title: 'Balance',
  description: 'Steady your feet, and your attention with them.',
  cover: tree,
  classes: [
    {
      key: 'balance-beginner',
      level: 'beginner',
      title: 'Find your feet',
      description:
        'Simple standing balances, with your toes never far from the floor. Stay near a wall if you like.',
      cover: lowTree,
      welcome:
        'Welcome. Balance is made of small corrections, so if you wobble, you are doing it. Stand near a wall if you can.',
      exercises: [armSweep(standing), heelRaises, lowTree, stork, quietBreath(standing)],
      farewell: 'Notice how wide your feet feel on the floor. Well done.',
    },
    {
      key: 'balance-intermediate',
      level: 'intermediate',
      title: 'Tree and star',
      description: 'Stand on one leg for longer, and move your arms away from your centre.',
      cover: star,
      welcome: 'Welcome. Choose a clear space, and one still point to rest your eyes on.',
      exercises: [heelRaises, chairPose, stork, tree, star, forwardFold, quietBreath(standing)],
      farewell: 'However steady you were today, you kept coming back. That is the whole practice.',
    },
    {
      key: 'balance-advanced',
      level: 'advanced',
      title: 'Steady in flight',
      description:
        'Lunge, reach and tip into warrior three. Slow changes that ask for all your attention.',
      cover: warriorThree,
      welcome:
        'Welcome. This class is about moving slowly on one leg. Step out whenever you need to, and join in again.',
      exercises: [
        halfSunSalute,
        highLunge,
        standingLegReach,
        warriorThree,
        tree,
        quietBreath(standing),
      ],
      farewell: 'Feel how still standing can be. Take that steadiness with you.',
    },
  ],
};
