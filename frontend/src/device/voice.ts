import fs from 'react-native-fs';
import { AudioEncoderAndroidType, OutputFormatAndroidType, Sound } from 'react-native-nitro-sound';
import type { Voice } from './voice.types';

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

function base64Of(clip: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(clip);
  });
}

let played = 0;

export const voice: Voice = {
  async record(name) {
    await makeFolder();
    // iOS wants a plain path. Android answers a stop before the start with the previous clip.
    await Sound.startRecorder(pathOf(name), SPEECH);
    const startedAt = performance.now();
    return {
      async stop() {
        const durationSec = (performance.now() - startedAt) / 1000;
        await Sound.stopRecorder();
        return durationSec;
      },
    };
  },

  read: async (name) => (await fetch(`file://${pathOf(name)}`)).blob(),

  remove: (name) => unlink(pathOf(name)),

  removeAll: () => unlink(FOLDER),

  async play(clip, { onProgress, onEnd }) {
    const content = await base64Of(clip);
    // iOS picks its decoder by the extension. A WAV file begins with "RIFF".
    const path = `${FOLDER}/playing-${++played}.${content.startsWith('UklGR') ? 'wav' : 'm4a'}`;
    await makeFolder();
    await fs.writeFile(path, content, 'base64');
    Sound.setSubscriptionDuration(0.2);
    Sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition / 1000));
    Sound.addPlaybackEndListener(onEnd);
    // The player has the file open by now, so nothing that was said stays on the disk.
    await Sound.startPlayer(path).finally(() => unlink(path));
    return () => {
      Sound.removePlayBackListener();
      Sound.removePlaybackEndListener();
      void Sound.stopPlayer();
    };
  },
};
