import type { Canvas } from '@napi-rs/canvas';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { drawMotif, type Motif } from '../covers/motifs';
import { drawPicture } from '../covers/picture';
import type { Pose } from '../figure/pose';
import { holding } from '../figure/skeleton';
import { isSided, keyPose, type Exercise } from '../movement/exercise';
import type { Station } from '../movement/route';
import { onChair } from '../movement/stations';
import { LIBRARY } from './tools';

/** Collects the pictures that the catalog names, so that each is drawn once. */
export class Pictures {
  private readonly wanted = new Map<string, () => Canvas>();

  private add(name: string, draw: () => Canvas): string {
    const file = `pictures/${name.toLowerCase().replaceAll("'", '').replaceAll(/\W+/g, '-')}.webp`;
    this.wanted.set(file, draw);
    return file;
  }

  ofPose(title: string, station: Station, pose: Pose): string {
    const setting = station === onChair ? 'chair' : 'mat';
    return this.add(title === station.title ? title : `${station.title} ${title}`, () =>
      drawPicture(holding(pose), setting),
    );
  }

  ofExercise(exercise: Exercise): string {
    return this.ofPose(
      exercise.title + (isSided(exercise) ? ', left' : ''),
      exercise.station,
      keyPose(exercise),
    );
  }

  ofMotif(motif: Motif): string {
    return this.add(motif, () => drawMotif(motif));
  }

  async write(): Promise<void> {
    await rm(`${LIBRARY}/pictures`, { recursive: true, force: true });
    await mkdir(`${LIBRARY}/pictures`);

    for (const [file, draw] of this.wanted) {
      await writeFile(`${LIBRARY}/${file}`, await draw().encode('webp', 88));
    }
  }
}
