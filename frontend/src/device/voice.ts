import { fromByteArray, toByteArray } from 'base64-js';
import fs from 'react-native-fs';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';
import { formatOf, type Voice } from './voice.types';

const FOLDER = `${fs.DocumentDirectoryPath}/voice`;

/** Mono AAC in MP4 on both platforms, at 1 MB for two minutes. */
const SPEECH = {
  AudioQuality: 'low',
  AudioSamplingRate: 44_100,
  AVFormatIDKeyIOS: 'aac',
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
} as const;

const pathOf = (name: string): string => `${FOLDER}/${name}.m4a`;
const makeFolder = (): Promise<void> => fs.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });

async function unlink(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

let played = 0;

export const voice: Voice = {
  async record(name) {
    await makeFolder();
    const recorder = createSound();
    // iOS wants a plain path.
    await recorder.startRecorder(pathOf(name), SPEECH);
    const startedAt = performance.now();
    return {
      async stop() {
        const durationSec = (performance.now() - startedAt) / 1000;
        await recorder.stopRecorder();
        return durationSec;
      },
    };
  },

  read: async (name) =>
    toByteArray(await fs.readFile(pathOf(name), 'base64')).buffer as ArrayBuffer,

  remove: (name) => unlink(pathOf(name)),

  removeAll: () => unlink(FOLDER),

  async play(clip, { onProgress, onEnd }) {
    const path = `${FOLDER}/playing-${++played}.${formatOf(clip)}`;
    await makeFolder();
    await fs.writeFile(path, fromByteArray(new Uint8Array(clip)), 'base64');
    // A player of its own, or the late stop of one clip would end the next.
    const player = createSound();
    player.setSubscriptionDuration(0.2);
    player.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition / 1000));
    player.addPlaybackEndListener(onEnd);
    // The player has the file open by now, so nothing that was said stays on the disk.
    await player.startPlayer(path).finally(() => unlink(path));
    return () => {
      player.removePlayBackListener();
      player.removePlaybackEndListener();
      void player.stopPlayer();
    };
  },
};
