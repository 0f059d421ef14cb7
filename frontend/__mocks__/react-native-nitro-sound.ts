export const OutputFormatAndroidType = { MPEG_4: 2 };
export const AudioEncoderAndroidType = { AAC: 3 };

export const Sound = {
  startRecorder: jest.fn(async (path: string) => `file://${path}`),
  stopRecorder: jest.fn(async () => ''),
  startPlayer: jest.fn(async (path: string) => path),
  stopPlayer: jest.fn(async () => 'Player stopped'),
  setSubscriptionDuration: jest.fn(),
  addPlayBackListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
};
