import { Platform } from 'react-native';

export const PERMISSIONS = {
  IOS: { CAMERA: 'camera', MICROPHONE: 'microphone' },
  ANDROID: { CAMERA: 'camera', RECORD_AUDIO: 'microphone', BLUETOOTH_CONNECT: 'headset' },
};

type Name = 'camera' | 'microphone' | 'headset' | 'notifications';
type Answer = 'granted' | 'blocked';

const decided = new Map<Name, Answer>();
const atPrompt = new Map<Name, Answer>();

/** The person's side, for tests. Nothing is decided at first, and a prompt is accepted. */
export const permissionPrompts = {
  answered: (name: Name, answer: Answer) => void decided.set(name, answer),
  willAnswer: (name: Name, answer: Answer) => void atPrompt.set(name, answer),
  reset() {
    decided.clear();
    atPrompt.clear();
  },
};

export const check = jest.fn(async (name: Name) => {
  const answer = decided.get(name);
  // On Android only `request` ever says blocked.
  return !answer || (answer === 'blocked' && Platform.OS === 'android') ? 'denied' : answer;
});

export const request = jest.fn(async (name: Name) => {
  const answer = decided.get(name) ?? atPrompt.get(name) ?? 'granted';
  decided.set(name, answer);
  return answer;
});

export const checkNotifications = async () => ({
  status: await check('notifications'),
  settings: {},
});
export const requestNotifications = async () => ({
  status: await request('notifications'),
  settings: {},
});
export const openSettings = jest.fn(async () => undefined);
