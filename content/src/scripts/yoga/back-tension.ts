import { birdDog, catAndCow, childsPose } from '../../movement/kneeling';
import {
  figureFour,
  finalRest,
  kneesToChest,
  reclinedTwist,
  rollingBridge,
} from '../../movement/on-back';
import { sphinx } from '../../movement/on-front';
import type { Course } from '../script';

export const backTension: Course = {
  key: 'back-tension',
  title: 'Back tension',
  description: 'Loosen a back that has sat still for too long.',
  cover: catAndCow,
  classes: [
    {
      key: 'back-tension-beginner',
      level: 'beginner',
      title: 'Ease your back',
      description:
        'Ten slow minutes on the floor. Move your spine in every direction, then lie down and let it settle.',
      cover: childsPose,
      welcome:
        'Welcome. These ten minutes are for your back. You do not need to be flexible, and you do not need to watch the screen.',
      exercises: [
        catAndCow,
        childsPose,
        birdDog,
        sphinx,
        kneesToChest,
        rollingBridge,
        figureFour,
        reclinedTwist,
        finalRest,
      ],
      farewell:
        'Notice how your back feels now. When you are ready, roll to one side, and sit up slowly. Thank you for taking this time.',
    },
  ],
};
