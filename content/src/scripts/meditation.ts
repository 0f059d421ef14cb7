import type { Series, Talk } from './script';

const stress: Talk = {
  key: 'meditation-stress',
  title: 'A longer breath out',
  topic: 'Stress management',
  description:
    'For when there is too much at once. Feel the ground, slow your breath, and find a little room.',
  cover: 'stones',
  passages: [
    ['Welcome. You do not have to feel calm to begin. Sit as you are, and let your eyes rest.', 6],
    [
      'Feel your feet on the floor. Feel the seat under you. For the next few minutes, they can hold you up.',
      10,
    ],
    [
      'Notice where the pressure is in your body. Perhaps in your jaw, your chest, or your stomach. Just find it.',
      14,
    ],
    [
      'Now we will make the breath out a little longer than the breath in. If that ever feels wrong, breathe normally.',
      3,
    ],
    ['Breathe in through your nose.', 2],
    ['And slowly out, as if you were cooling some soup.', 4],
    ['In.', 3],
    ['And slowly out.', 5],
    ['In.', 3],
    ['And all the way out.', 5],
    ['Carry on in your own time.', 35],
    [
      'Your mind may go back to the list of things to do. It is trying to help. Tell it, not just now, and return to the breath.',
      35,
    ],
    [
      'Go back to the tight place. See whether it can soften, even a little. If it cannot, let it be tight, and breathe around it.',
      30,
    ],
    ['Now ask yourself, what is one small thing that I can do next? Only one.', 14],
    [
      'Feel your feet again, and open your eyes. The longer breath out is yours, any time you need it.',
      2,
    ],
  ],
};

const concentration: Talk = {
  key: 'meditation-concentration',
  title: 'One thing at a time',
  topic: 'Concentration',
  description:
    'Count ten breaths, lose count, and begin again. Good just before work that needs your whole mind.',
  cover: 'ripples',
  passages: [
    ['Welcome. Sit upright, awake but not stiff. Shut your eyes, or look down at one spot.', 8],
    [
      'Find the place where your breath is easiest to feel. It might be your nose, your chest, or your belly.',
      12,
    ],
    [
      'That place is home for the next few minutes. You do not need to change the breath. Only feel it.',
      15,
    ],
    [
      'Now count each breath out, silently, from one up to ten. Then start again. If you lose count, go back to one.',
      45,
    ],
    [
      'Where is your attention now? If it has wandered, good. Noticing that is the skill that we are here for. Begin again at one.',
      45,
    ],
    [
      'Look more closely. Can you feel the very start of each breath? Can you feel the small pause at the end?',
      40,
    ],
    ['Now drop the numbers, and stay with the feeling alone.', 35],
    [
      'Think of the next thing that you will do today. Picture giving it this same attention, and coming back to it this kindly.',
      10,
    ],
    ['Open your eyes, and begin with that one thing.', 2],
  ],
};

const gratitude: Talk = {
  key: 'meditation-gratitude',
  title: 'Three good things',
  topic: 'Gratitude',
  description: 'Spend a few minutes with what went right, without pretending about what did not.',
  cover: 'sunrise',
  passages: [
    ['Welcome. Get comfortable, and take two easy breaths.', 12],
    [
      'This is not about pretending that all is well. Hard things can stay hard. We are only making sure that the good things get noticed too.',
      8,
    ],
    [
      'Start with something small, from the last day or so. A warm drink. A patch of sun. A seat on the bus.',
      14,
    ],
    [
      'Go back into that moment. What could you see, or taste, or feel? Stay a little longer than you did at the time.',
      30,
    ],
    [
      'Next, think of a person who made something easier for you. It may be someone you love, or someone whose name you never knew.',
      16,
    ],
    ['Picture what they did. In your mind, say thank you, and notice how that feels.', 30],
    [
      'Last, find something to thank yourself for. Something that you finished, or tried, or simply got through.',
      20,
    ],
    ['If nothing comes, you made time for this. That counts.', 25],
    ['Hold all three together. The small moment, the other person, and you.', 25],
    ['Open your eyes. If you can tell that person today, they may be very glad to hear it.', 2],
  ],
};

const lovingKindness: Talk = {
  key: 'meditation-loving-kindness',
  title: 'Wishing well',
  topic: 'Loving kindness',
  description:
    'Offer a few plain good wishes to someone dear, to yourself, and to the people around you.',
  cover: 'heart',
  passages: [
    ['Welcome. Sit comfortably. You might rest a hand on your chest.', 10],
    [
      'In this practice we repeat a few good wishes. You do not have to feel anything special. Meaning them a little is enough.',
      6,
    ],
    [
      'Think of someone who is easy to love. A friend, a child, or an animal. Picture them in front of you.',
      12,
    ],
    ['Say to them, silently. May you be safe.', 6],
    ['May you be well.', 6],
    ['May your day be kind to you.', 25],
    [
      'Now imagine that they turn, and wish the same for you. Try saying it to yourself. May I be safe.',
      6,
    ],
    ['May I be well.', 6],
    ['May I be kind to myself today.', 15],
    [
      'This part is often the hardest. If it feels awkward, let it be awkward, and repeat the words once more.',
      25,
    ],
    [
      'Now think of someone you often see, but hardly know. They have worries and hopes, just as you do. May you be safe. May you be well.',
      30,
    ],
    [
      'Let the circle grow. Everyone you work with. Everyone on your street. May we all be safe. May we all be well.',
      30,
    ],
    ['Let the words go, and feel your breath. When you are ready, open your eyes.', 2],
  ],
};

const deepSleep: Talk = {
  key: 'meditation-deep-sleep',
  title: 'Heavy and warm',
  topic: 'Deep sleep',
  description:
    'A slow journey from head to feet, to hear in bed. It ends in silence, so there is nothing to wait up for.',
  cover: 'moon',
  bedtime: true,
  passages: [
    [
      'Lie down, and arrange the covers just as you like them. Put the phone down, and let your eyes shut.',
      10,
    ],
    ['You do not have to make sleep happen. Lying here quietly is already rest.', 10],
    [
      'Take one deep breath, and let it go with a sigh. Then leave the breath to look after itself.',
      14,
    ],
    [
      'Feel the weight of your head on the pillow. Let your forehead be smooth. Let your teeth part a little.',
      20,
    ],
    ['Let your shoulders sink. They have nothing to carry until morning.', 20],
    ['Feel your arms, all the way down to your fingers. Heavy, and warm.', 24],
    [
      'Feel your chest rise, and fall. Each time it falls, you settle a little deeper into the bed.',
      28,
    ],
    [
      'If a thought comes about tomorrow, imagine setting it on a shelf by the door. It will be safe there.',
      28,
    ],
    ['Let your belly be soft. Let your back be wide.', 28],
    ['Feel your legs, all the way down to your feet. Heavy, and warm.', 32],
    [
      'Now the whole body, lying still. If you like, count your breaths backward from thirty. It does not matter if you lose your place.',
      45,
    ],
    ['Nothing to do. Nowhere to be. Good night.', 20],
  ],
};

export const meditation: Series<Talk> = {
  key: 'first-meditations',
  title: 'Start meditating',
  topic: 'Basics',
  description:
    'Five short practices, one for each day. Try them all, and keep the ones that suit you.',
  cover: 'lotus',
  sessions: [stress, concentration, gratitude, lovingKindness, deepSleep],
};
