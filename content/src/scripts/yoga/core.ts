import { chairBoat, chairCatAndCow, chairLegLift } from '../../movement/chair';
import { birdDog, catAndCow, childsPose, hoveringTable } from '../../movement/kneeling';
import { bridge, deadBug, toeTaps } from '../../movement/lying-strength';
import { finalRest, kneesToChest, reclinedTwist } from '../../movement/on-back';
import { kneePlank, plank, sidePlank } from '../../movement/planks';
import { boat, halfBoat } from '../../movement/seated';
import { onChair } from '../../movement/stations';
import { quietBreath, seatedTwist } from '../../movement/upper-body';
import type { Course } from '../script';

export const core: Course = {
  key: 'core',
  title: 'Core',
  description: 'Wake the deep muscles that hold you upright.',
  cover: boat,
  classes: [
    {
      key: 'core-beginner',
      level: 'beginner',
      title: 'Core from your chair',
      description: 'Find your middle without getting on the floor. Small lifts, steady breath.',
      cover: chairLegLift,
      welcome:
        'Welcome. Your core is all the muscle around your middle. We can find it without leaving the chair.',
      exercises: [
        chairCatAndCow,
        chairLegLift,
        chairBoat,
        seatedTwist(onChair),
        quietBreath(onChair),
      ],
      farewell: 'Notice that sitting tall takes a little less effort now. Well done.',
    },
    {
      key: 'core-intermediate',
      level: 'intermediate',
      title: 'A steady centre',
      description:
        'Keep your trunk still while your arms and legs move, on all fours and on your back.',
      cover: birdDog,
      welcome:
        'Welcome. Today the arms and legs move, and the middle stays quiet. Slower is stronger.',
      exercises: [
        catAndCow,
        birdDog,
        kneePlank,
        halfBoat,
        toeTaps,
        bridge,
        kneesToChest,
        finalRest,
      ],
      farewell: 'Let your belly be completely soft. Roll to one side to get up.',
    },
    {
      key: 'core-advanced',
      level: 'advanced',
      title: 'Planks and boats',
      description:
        'Longer holds for the front, sides and back of your trunk, with a twist to finish.',
      cover: plank,
      welcome:
        'Welcome. Expect some heat in this one. Rest whenever your lower back starts to take over.',
      exercises: [
        catAndCow,
        hoveringTable,
        plank,
        sidePlank,
        childsPose,
        boat,
        deadBug,
        reclinedTwist,
        finalRest,
      ],
      farewell: 'That was real work. Stay here as long as you like.',
    },
  ],
};
