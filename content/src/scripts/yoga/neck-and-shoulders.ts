import { wristWaves } from '../../movement/chair';
import { catAndCow, childsPose, puppy, threadTheNeedle } from '../../movement/kneeling';
import { sphinx } from '../../movement/on-front';
import { downwardDog } from '../../movement/planks';
import { chestOpener } from '../../movement/standing';
import { crossLegged, onChair, standing } from '../../movement/stations';
import {
  armSweep,
  cactusArms,
  neckRelease,
  neckTurns,
  quietBreath,
  selfHug,
  shoulderRolls,
  sideBend,
} from '../../movement/upper-body';
import type { Course } from '../script';

export const neckAndShoulders: Course = {
  key: 'neck-and-shoulders',
  title: 'Neck and shoulders',
  description: 'Put down what the screen has left in your shoulders.',
  cover: sideBend(crossLegged),
  classes: [
    {
      key: 'neck-and-shoulders-beginner',
      level: 'beginner',
      title: 'Screen break',
      description:
        'Five minutes in your chair for neck, shoulders and wrists. Quiet enough for an open office.',
      cover: neckRelease(onChair),
      welcome: 'Welcome. Take your hands off the keyboard, and let your eyes leave the screen.',
      exercises: [
        shoulderRolls(onChair),
        neckTurns(onChair),
        neckRelease(onChair),
        wristWaves,
        cactusArms(onChair),
        quietBreath(onChair),
      ],
      farewell:
        'Notice the space between your ears and your shoulders. Come back whenever it shrinks.',
    },
    {
      key: 'neck-and-shoulders-intermediate',
      level: 'intermediate',
      title: 'Stand up and open',
      description:
        'Get out of your chair, and undo the hunch: open the chest, widen the back, free the neck.',
      cover: chestOpener,
      welcome: 'Welcome. Find a spot where you can stretch both arms out wide.',
      exercises: [
        shoulderRolls(standing),
        cactusArms(standing),
        chestOpener,
        selfHug(standing),
        sideBend(standing),
        neckRelease(standing),
        quietBreath(standing),
      ],
      farewell: 'Let your arms hang, long and heavy. Carry your head lightly today.',
    },
    {
      key: 'neck-and-shoulders-advanced',
      level: 'advanced',
      title: 'Deep shoulder release',
      description:
        'Longer floor stretches for the shoulders and upper back, with thread the needle and puppy.',
      cover: puppy,
      welcome:
        'Welcome. Shoulders let go slowly, so we will not hurry them. Keep a cushion nearby.',
      exercises: [
        armSweep(crossLegged),
        neckRelease(crossLegged),
        catAndCow,
        threadTheNeedle,
        puppy,
        downwardDog,
        sphinx,
        childsPose,
      ],
      farewell: 'Let your arms feel heavy. Come up slowly, with your head last.',
    },
  ],
};
