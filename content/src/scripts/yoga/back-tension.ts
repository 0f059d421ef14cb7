import { chairCatAndCow, chairFigureFour, chairFold } from '../../movement/chair';
import { birdDog, catAndCow, childsPose, lowLunge } from '../../movement/kneeling';
import { rollingBridge } from '../../movement/lying-strength';
import {
  figureFour,
  finalRest,
  kneesToChest,
  legStretch,
  reclinedTwist,
} from '../../movement/on-back';
import { locust, lowCobra, sphinx } from '../../movement/on-front';
import { downwardDog } from '../../movement/planks';
import { onChair } from '../../movement/stations';
import { quietBreath, seatedTwist, sideBend } from '../../movement/upper-body';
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
    {
      key: 'back-tension-intermediate',
      level: 'intermediate',
      title: 'Back break at your desk',
      description: 'Bend, turn and fold without leaving your chair. No change of clothes needed.',
      cover: sideBend(onChair),
      welcome:
        'Welcome. Push your chair back from the desk, and give your back a few minutes of your attention.',
      exercises: [
        chairCatAndCow,
        sideBend(onChair),
        seatedTwist(onChair),
        chairFigureFour,
        chairFold,
        quietBreath(onChair),
      ],
      farewell:
        'Open your eyes, and look at something far away. Take this taller back with you into your day.',
    },
    {
      key: 'back-tension-advanced',
      level: 'advanced',
      title: 'A long, strong back',
      description:
        'Open the hips and legs that pull on your back, and strengthen the muscles that hold it up.',
      cover: downwardDog,
      welcome: 'Welcome. Today we make room around the spine, and then give it some work to do.',
      exercises: [
        catAndCow,
        downwardDog,
        lowLunge,
        lowCobra,
        locust,
        childsPose,
        legStretch,
        finalRest,
      ],
      farewell:
        'Feel the whole length of your back on the floor. Roll to one side before you get up.',
    },
  ],
};
