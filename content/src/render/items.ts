import type { Canvas } from '@napi-rs/canvas';
import type { StarterSession } from '@respite/core/catalog/starter-library';
import { writeFile } from 'node:fs/promises';
import { drawPicture } from '../art/scene';
import type { Pose } from '../figure/pose';
import { holding } from '../figure/skeleton';
import { isSided, keyPose, type Exercise } from '../movement/exercise';
import { onChair, type Station } from '../movement/stations';
import type { ClassScript } from '../scripts/script';
import { spokenTrack, writeSound } from '../sound/master';
import { classFacts } from './class-facts';
import { ClassPlan } from './class-plan';
import type { Line, SpeechLength } from './timeline';
import { CACHE, LIBRARY } from './tools';
import { writeVideo } from './video';

const NOTICE = 'Synthetic voice. Not reviewed by a teacher or clinician.';

/** A session's entry in the catalog, and the way to make its recording. */
export interface Item {
  session: StarterSession;
  lines: Line[];
  writeMedia: (path: string) => Promise<void>;
}

/** Collects the pictures that the catalog names, so that each is drawn once. */
export class Pictures {
  private readonly wanted = new Map<string, () => Canvas>();

  add(name: string, draw: () => Canvas): string {
    const file = `pictures/${name.toLowerCase().replaceAll("'", '').replaceAll(/\W+/g, '-')}.webp`;
    this.wanted.set(file, draw);
    return file;
  }

  ofPose(title: string, station: Station, pose: Pose): string {
    const setting = station === onChair ? 'chair' : 'mat';
    return this.add(title, () => drawPicture(holding(pose), setting));
  }

  ofExercise(exercise: Exercise): string {
    return this.ofPose(
      exercise.title + (isSided(exercise) ? ', left' : ''),
      exercise.station,
      keyPose(exercise),
    );
  }

  async write(): Promise<void> {
    for (const [file, draw] of this.wanted) {
      await writeFile(`${LIBRARY}/${file}`, await draw().encode('webp', 88));
    }
  }
}

export function classItem(
  script: ClassScript,
  grouping: Pick<StarterSession, 'category' | 'topic' | 'objective'>,
  pictures: Pictures,
  speechLength: SpeechLength,
): Item {
  const { key, title, description, level } = script;
  const plan = new ClassPlan(script, speechLength);
  const { lines } = plan.narration;
  return {
    lines,
    session: {
      ...{ key, title, description, level, ...grouping, ...classFacts(script, plan) },
      notice: NOTICE,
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
