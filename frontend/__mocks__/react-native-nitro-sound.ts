import { readFileSync } from 'node:fs';
import fs from 'react-native-fs';

export const OutputFormatAndroidType = { MPEG_4: 2 };
export const AudioEncoderAndroidType = { AAC: 3 };

/** The phone's side of things, for a test to inspect. Files are in base64. */
export const sound = {
  /** What every recording holds: two seconds of AAC in MP4. */
  spoken: readFileSync(`${__dirname}/recording.m4a`, 'base64'),
  recordings: 0,
  playing: new Set<Sound>(),
};

class Sound {
  file?: { path: string; content: string };
  onProgress?: (at: { currentPosition: number }) => void;
  onEnd?: () => void;
  private recordingTo = '';

  async startRecorder(path: string): Promise<string> {
    if (!(await fs.exists(path.replace(/\/[^/]*$/, ''))))
      throw new Error("Directory doesn't exist");
    sound.recordings += 1;
    return `file://${(this.recordingTo = path)}`;
  }

  async stopRecorder(): Promise<string> {
    await fs.writeFile(this.recordingTo, sound.spoken, 'base64');
    return `file://${this.recordingTo}`;
  }

  async startPlayer(path: string): Promise<string> {
    this.file = { path, content: await fs.readFile(path, 'base64') };
    sound.playing.add(this);
    return path;
  }

  stopPlayer = async () => void sound.playing.delete(this);
  setSubscriptionDuration = () => {};
  addPlayBackListener = (listener: Sound['onProgress']) => (this.onProgress = listener);
  removePlayBackListener = () => (this.onProgress = undefined);
  addPlaybackEndListener = (listener: Sound['onEnd']) => (this.onEnd = listener);
  removePlaybackEndListener = () => (this.onEnd = undefined);
}

export const createSound = (): Sound => new Sound();
