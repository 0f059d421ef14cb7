export default {
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  chooseAudioRoute: jest.fn(),
  getIsWiredHeadsetPluggedIn: async () => ({ isWiredHeadsetPluggedIn: false }),
};
