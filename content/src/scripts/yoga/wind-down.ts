import { catAndCow, childsPose, lowLunge } from '../../movement/kneeling';
import {
  figureFour,
  finalRest,
  kneesToChest,
  legStretch,
  reclinedButterfly,
  reclinedTwist,
} from '../../movement/on-back';
import { butterfly, seatedFold } from '../../movement/seated';
import { crossLegged } from '../../movement/stations';
import { seatedTwist, shoulderRolls, sideBend } from '../../movement/upper-body';
import type { Course } from '../script';

export const windDown: Course = {
  key: 'wind-down',
  title: 'Wind-down',
  description: 'Slow down after work, or get ready for sleep.',
  cover: butterfly,
  classes: [
    {
      key: 'wind-down-beginner',
      level: 'beginner',
      title: 'Lie down and let go',
      description:
        'All on your back, on a mat or a firm bed. Stay lying down at the end if you wish.',
      cover: kneesToChest,
      welcome: 'Welcome. Lower the lights, if you can. The day has asked enough of you.',
      exercises: [kneesToChest, reclinedTwist, reclinedButterfly, finalRest],
      farewell: 'There is no need to get up. Rest well.',
    },
    {
      key: 'wind-down-intermediate',
      level: 'intermediate',
      title: 'Leave work at work',
      description: 'Seated stretches and slow folds that draw a line under the working day.',
      cover: seatedTwist(crossLegged),
      welcome: 'Welcome. Whatever is unfinished can wait until tomorrow. This time is yours.',
      exercises: [
        shoulderRolls(crossLegged),
        sideBend(crossLegged),
        seatedTwist(crossLegged),
        butterfly,
        seatedFold,
        finalRest,
      ],
      farewell: 'The working day is over. Move into your evening slowly.',
    },
    {
      key: 'wind-down-advanced',
      level: 'advanced',
      title: 'Slow evening stretch',
      description:
        'Long, quiet holds for hips and legs, for evenings when your body will not settle.',
      cover: seatedFold,
      welcome: 'Welcome. Give about half of your effort tonight, and let time do the rest.',
      exercises: [
        catAndCow,
        lowLunge,
        childsPose,
        seatedFold,
        legStretch,
        figureFour,
        reclinedButterfly,
        finalRest,
      ],
      farewell: 'Let your breath come and go by itself. Good night.',
    },
  ],
};
