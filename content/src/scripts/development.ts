import type { Series, Talk } from './script';

const confidence: Talk = {
  key: 'development-self-confidence',
  title: 'Act before you feel ready',
  topic: 'Self-confidence',
  description:
    'Gather evidence from your own past, and shrink one daunting thing to a step that you can take.',
  cover: 'mountain',
  passages: [
    [
      'Welcome. Many of us wait to feel confident before we act. But the feeling usually comes afterward, from having done the thing.',
      3,
    ],
    [
      'Think of something that you are putting off, because you doubt yourself. Speaking in a meeting, perhaps, or asking for help.',
      16,
    ],
    ['What does the doubt say? Put it into one sentence.', 14],
    [
      'Now put these words in front of it. I am having the thought that. Say the whole thing again, and notice the distance.',
      16,
    ],
    [
      'Next, remember something that once scared you, and is now ordinary. Your first day in a job. Your first trip alone.',
      18,
    ],
    ['What did you do that got you through? Did you prepare, or ask someone, or simply start?', 20],
    [
      'You still have that ability. Go back to the thing that you are putting off, and make it smaller. Not the whole speech, but one question. Find a step that you could take while still nervous.',
      22,
    ],
    ['Decide when and where you will take it. Picture yourself doing it, nerves and all.', 18],
    ['Afterward, judge it by one test only. Did I do it? Each yes is evidence for next time.', 2],
  ],
};

const esteem: Talk = {
  key: 'development-self-esteem',
  title: 'Talk to yourself like a friend',
  topic: 'Self-esteem',
  description:
    'Catch your inner critic at work, and try a voice that is just as honest and much fairer.',
  cover: 'sprout',
  passages: [
    [
      'Welcome. You hear your own voice more than any other. Today we will listen to how it treats you.',
      3,
    ],
    ['Think of a small mistake that you made lately. Choose a light one.', 14],
    ['What did you say to yourself? Listen for the words, and for the tone.', 16],
    [
      'A harsh voice likes big words, such as always, and never. It turns something that you did into something that you are.',
      5,
    ],
    [
      'Now imagine that a good friend made the very same mistake, and came to tell you. What would you say to them?',
      20,
    ],
    [
      'You probably did not lie to them. You told the truth, and you kept it in proportion. Say those same words to yourself, with your own name.',
      20,
    ],
    [
      'Now name three things that you value in yourself, which have nothing to do with results. Perhaps you are loyal, or curious, or you make people laugh.',
      26,
    ],
    [
      'Those are still true on a bad day. Next time the critic speaks, ask one question. Would I say this to a friend?',
      4,
    ],
    [
      'And if that voice is loud on most days, you deserve support with it. Talking to someone is a good next step.',
      2,
    ],
  ],
};

const productivity: Talk = {
  key: 'development-productivity',
  title: 'Empty your head',
  topic: 'Stress-free productivity',
  description:
    'Bring pen and paper. Write down everything that is pulling at you, then choose what comes next.',
  cover: 'list',
  passages: [
    ['Welcome. For this session, you will need something to write on.', 8],
    [
      'Unfinished tasks keep tapping us on the shoulder, in case we forget them. Writing them down lets them stop.',
      2,
    ],
    [
      'So write down everything that is on your mind. Work and home, large and small. Do not sort it. Begin now.',
      50,
    ],
    ['Is there anything else? A message that you owe? Something that you promised?', 20],
    [
      'Now look at the list. Cross out anything that does not really need doing, or does not need doing by you.',
      20,
    ],
    [
      'Of what is left, which one would bring the most relief if it moved forward today? Circle it.',
      15,
    ],
    [
      'Beside it, write the very first action, small enough to picture. Not, sort out the budget. Instead, open the file from last month.',
      20,
    ],
    ['Choose a time to give it twenty quiet minutes, with your messages turned off.', 10],
    [
      'The rest is safe on the page. You can only do one thing at a time, and now you know which one.',
      2,
    ],
  ],
};

const memory: Talk = {
  key: 'development-memory',
  title: 'A walk through your home',
  topic: 'Memory',
  description: 'Learn an old trick for remembering a list, and test it on the spot.',
  cover: 'house',
  passages: [
    [
      'Welcome. Lists are hard to remember, but places are easy. This very old method hides one inside the other.',
      2,
    ],
    [
      'We will remember five things, by leaving them around your home. The stranger the picture, the better. Shut your eyes, and stand at your front door.',
      6,
    ],
    [
      'The first thing is a lemon. A giant lemon is blocking the door, and you have to squeeze past it.',
      9,
    ],
    [
      'Go to the kitchen sink. The second thing is a guitar. It is floating in the water, playing itself.',
      9,
    ],
    [
      'Go to the place where you usually sit. The third thing is a horse. It is in your seat, and it will not move.',
      9,
    ],
    [
      'Go to the bathroom mirror. The fourth thing is a candle. A hundred candles are stuck to the glass.',
      9,
    ],
    ['Go to your bed. The fifth thing is an umbrella. It is tucked in, fast asleep.', 9],
    ['Now let all that go, and count backward from fifty, in threes.', 18],
    ['Return to your front door, and take the same walk. What do you find in each place?', 28],
    ['Lemon. Guitar. Horse. Candle. Umbrella. If one was missing, make its picture louder.', 5],
    [
      'Take the walk again tonight, and once more in a few days. Trying to recall something helps it stay. The same walk can hold the points of your next talk.',
      2,
    ],
  ],
};

const communication: Talk = {
  key: 'development-communication',
  title: 'Say it without blame',
  topic: 'Non-violent communication',
  description:
    'Prepare a difficult conversation in four steps: what happened, what you feel, what you need and what you ask.',
  cover: 'conversation',
  passages: [
    [
      'Welcome. When people hear blame, they defend themselves, and stop listening. Here are four steps for being heard instead.',
      2,
    ],
    ['Think of something that a person did, which bothered you a little.', 14],
    [
      'First, say what happened, as a camera would see it. You never listen, is a judgment. You started speaking before I had finished, is what happened. Try it with yours.',
      22,
    ],
    [
      'Second, name your feeling. Worried, perhaps, or tired, or hurt. Check that it is a feeling, and not an opinion about them.',
      18,
    ],
    [
      'Third, find the need under the feeling. It might be respect, or rest, or knowing where you stand.',
      18,
    ],
    [
      'Fourth, ask for something clear, which they could do, and which they are free to turn down.',
      18,
    ],
    [
      'Together, it sounds like this. When the plan changed on Friday, I felt worried, because I need time to prepare. Would you tell me a day ahead next time?',
      3,
    ],
    ['Now put your own four steps together.', 28],
    ['Last, make a guess at what they might be feeling, and needing.', 16],
    [
      'When you talk, say your piece, and then ask for theirs. And if you do not feel safe with someone, good wording is not the answer. Ask for help.',
      2,
    ],
  ],
};

export const development: Series<Talk> = {
  key: 'everyday-skills',
  title: 'Everyday skills',
  topic: 'Basics',
  description: 'Five guided exercises, each leaving you with one thing to try the same day.',
  cover: 'sprout',
  sessions: [confidence, esteem, productivity, memory, communication],
};
