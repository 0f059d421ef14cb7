import type { StarterSession } from '@respite/core/catalog/starter-library';
import type { Category } from '@respite/core/catalog/vocabulary';
import type { ClassScript, SleepSound, Talk } from '../scripts/script';
import { BELL_SEC, spokenTrack, writeSound } from '../sound/master';
import { classFacts } from './class-facts';
import { ClassPlan } from './class-plan';
import type { Pictures } from './pictures';
import { Narration, type Line, type SpeechLength } from './timeline';
import { CACHE } from './tools';
import { writeVideo } from './video';

const SPOKEN_NOTICE = 'Synthetic voice. Not reviewed by a teacher or clinician.';
const SLEEP_SOUND_SEC = 600;

/** A session's entry in the catalog, and the way to make its recording. */
export interface Item {
  session: StarterSession;
  lines: Line[];
  writeMedia: (path: string) => Promise<void>;
}

export interface Studio {
  pictures: Pictures;
  speechLength: SpeechLength;
}

export type Grouping = Pick<StarterSession, 'category' | 'topic' | 'objective'>;

export function classItem(
  script: ClassScript,
  grouping: Grouping,
  { pictures, speechLength }: Studio,
): Item {
  const { key, title, description, level } = script;
  const plan = new ClassPlan(script, speechLength);
  const { lines } = plan.narration;
  return {
    lines,
    session: {
      key,
      title,
      description,
      level,
      ...grouping,
      ...classFacts(script, plan),
      notice: SPOKEN_NOTICE,
      mediaType: 'video',
      media: `media/${key}.mp4`,
      captions: `captions/${key}.vtt`,
      cover: pictures.ofExercise(script.cover),
      durationSec: plan.durationSec,
      chapters: plan.chapters.map(({ pose, station, ...chapter }) => ({
        ...chapter,
        picture: pictures.ofPose(chapter.title, station, pose),
      })),
    },
    async writeMedia(path) {
      const sound = `${CACHE}/${key}.m4a`;
      await writeSound(spokenTrack(lines, plan.durationSec), sound);
      await writeVideo(plan.clips, sound, path);
    },
  };
}

function audioSession(
  { key, title, description, topic, cover }: Talk | SleepSound,
  pictures: Pictures,
): Omit<StarterSession, 'category' | 'durationSec' | 'notice' | 'captions'> {
  return {
    key,
    title,
    description,
    topic,
    level: null,
    objective: null,
    areas: [],
    traits: [],
    props: [],
    caution: null,
    mediaType: 'audio',
    media: `media/${key}.m4a`,
    cover: pictures.ofMotif(cover),
    chapters: [],
  };
}

export function talkItem(talk: Talk, { pictures, speechLength }: Studio, category: Category): Item {
  const narration = new Narration(speechLength);
  let nowSec = BELL_SEC;
  for (const [text, quietSec] of talk.passages) {
    narration.say(text, nowSec);
    nowSec += narration.lengthOf(text) + quietSec;
  }
  const durationSec = Math.ceil(nowSec) + BELL_SEC;
  const { lines } = narration;
  return {
    lines,
    session: {
      ...audioSession(talk, pictures),
      category,
      durationSec,
      notice: SPOKEN_NOTICE,
      captions: `captions/${talk.key}.vtt`,
    },
    writeMedia: (path) => writeSound(spokenTrack(lines, durationSec, !talk.bedtime), path),
  };
}

export function sleepItem(sound: SleepSound, { pictures }: Studio): Item {
  return {
    lines: [],
    session: {
      ...audioSession(sound, pictures),
      category: 'sleep',
      durationSec: SLEEP_SOUND_SEC,
      notice: 'Made by computer, not recorded.',
      captions: null,
    },
    writeMedia: (path) => writeSound(sound.play(SLEEP_SOUND_SEC), path),
  };
}
