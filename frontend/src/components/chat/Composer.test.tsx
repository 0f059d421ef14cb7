import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'react-native-permissions';
import { store } from '../../store';
import { renderPart, setAppState } from '../../test/phone';
import { sampleMember } from '../../test/sampleMember';
import { Composer } from './Composer';

const { sound } = require('react-native-nitro-sound');
const { permissionPrompts } = require('react-native-permissions');

const outbox = () => store.getState().chat.outbox;
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

function touch(event: 'responderGrant' | 'responderRelease', pageX = 300) {
  const button = screen.getByRole('button', { name: 'Record a voice message' });
  return fireEvent(button, event, { nativeEvent: { pageX, pageY: 700, timestamp: Date.now() } });
}

async function hold(ms: number, liftAt?: number) {
  await touch('responderGrant');
  await pass(ms);
  await touch('responderRelease', liftAt);
  await pass(0);
}

beforeEach(async () => {
  sound.recordings = 0;
  permissionPrompts.answered('microphone', 'granted');
  await renderPart(<Composer conversationId="thread" />, sampleMember());
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('acceptance check 6: with the microphone denied, holding explains, links to the settings and sends nothing', async () => {
  permissionPrompts.answered('microphone', 'blocked');
  await hold(2000);
  expect(screen.getByText(/isn't allowed to use your microphone/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(sound.recordings).toBe(0);
  expect(outbox()).toEqual([]);
});

test('the press that brought up the prompt records nothing', async () => {
  permissionPrompts.reset();
  await hold(2000);
  expect(screen.getByText(/Hold the button again/)).toBeOnTheScreen();
  expect(sound.recordings).toBe(0);
});

test('lifting sends; sliding away, or lifting within a second, does not', async () => {
  await hold(3000, 100);
  await hold(700);
  expect(screen.getByText(/under a second/)).toBeOnTheScreen();
  expect(outbox()).toEqual([]);
  await hold(3000);
  expect(outbox()).toMatchObject([{ conversationId: 'thread', kind: 'voice', durationSec: 3 }]);
});

test('a tap records without holding, stops inside the limit, and waits to be sent', async () => {
  await hold(100);
  await pass(150_000);
  expect(screen.getByText('Ready to send')).toBeOnTheScreen();
  expect(outbox()).toEqual([]);
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(outbox()).toMatchObject([{ durationSec: 119.4 }]));
});

test('leaving the app stops the recording and keeps it', async () => {
  await hold(100);
  await pass(4900);
  await setAppState('background');
  await pass(60_000);
  await setAppState('active');
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(outbox()).toMatchObject([{ durationSec: 5 }]));
});

test('leaving the chat keeps the recording, and holds it back', async () => {
  await hold(100);
  await pass(4900);
  await screen.unmount();
  const refusal = 'You left the chat before sending this.';
  await waitFor(() => expect(outbox()).toMatchObject([{ durationSec: 5, refusal }]));
});

test('an overlong message is kept in the field, with the reason', async () => {
  await fireEvent.changeText(screen.getByLabelText('Message'), '😀'.repeat(4002));
  expect(
    screen.getByText('This is 2 characters too long. Send it in two parts.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
