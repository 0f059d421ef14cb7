import type { Tokens } from '@respite/core/accounts/auth-api';
import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents, type Signal } from '@respite/core/calls/signalling';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { request } from 'react-native-permissions';
import { otherDevice } from '../../test/otherDevice';
import { launchApp, openLink, setAppState } from '../../test/phone';
import { newCare, signInAs } from '../../test/server';
import { press, sees } from '../../test/user';

const { hardware } =
  require('react-native-webrtc') as typeof import('../../../__mocks__/react-native-webrtc');

const BOTH_WAYS = 'audio sendrecv\nvideo sendrecv';
const candidate = { candidate: 'candidate:other', sdpMid: '0', sdpMLineIndex: 0 };

const peer = () => hardware.peers.at(-1)!;
const sending = (...sources: (string | undefined)[]) =>
  waitFor(() =>
    expect(
      peer()
        .getTransceivers()
        .map(({ sender }) => sender.track?.source),
    ).toEqual(sources),
  );
const announced = (words: string) =>
  waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(words));

/** Enters the room and negotiates, with its candidate ahead of its description. */
async function otherPersonJoins(person: Tokens, appointmentId: string, offers: boolean) {
  const { call, socket } = otherDevice(person);
  const { seatId } = await call(callsApi.join, { params: { id: appointmentId } });
  const send = (signal: Signal) =>
    socket.emit(callEvents.send.name, { appointmentId, seatId, signal });
  const heard: Signal[] = [];
  socket.on(callEvents.signal.name, ({ signal }: { signal: Signal }) => {
    heard.push(signal);
    if (signal.type !== 'ready' && signal.type !== 'offer') return;
    const link = signal.link ?? 1;
    send({ type: 'candidate', link, candidate });
    send({ type: offers ? 'offer' : 'answer', link, sdp: BOTH_WAYS });
  });
  await socket.emitWithAck(callEvents.enter.name, { appointmentId, seatId });
  if (!offers) send({ type: 'ready', link: null });
  return heard;
}

async function hangUp() {
  await press('Hang up');
  await press('Leave');
  await announced('You left the call');
  await waitFor(() => expect([...hardware.open, ...hardware.streams]).toEqual([]));
  expect(hardware.peers.filter(({ connectionState }) => connectionState !== 'closed')).toEqual([]);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
}

beforeEach(() => {
  hardware.denied.clear();
  jest.clearAllMocks();
});

test('a member checks, waits, talks, locks the phone and hangs up', async () => {
  const { member, psychologist, appointmentId } = await newCare();
  await signInAs(member);
  await launchApp(`respite://call/${appointmentId}`);
  await screen.findByRole('img', { name: 'Your picture' });
  hardware.peers.at(-2)!.reports = [{ type: 'media-source', audioLevel: 0.4 }];
  await sees('Your microphone is working');

  // Android looks for a Bluetooth headset only if it may when call mode starts.
  const headsetPrompts = jest.mocked(request).mock.invocationCallOrder;
  const [callMode] = jest.mocked(InCallManager.start).mock.invocationCallOrder;
  expect(jest.mocked(request).mock.calls).toEqual(Platform.OS === 'android' ? [['headset']] : []);
  expect(Math.max(0, ...headsetPrompts)).toBeLessThan(callMode!);

  await press('Join call');
  await sees('Waiting for Noor');
  const heard = await otherPersonJoins(psychologist, appointmentId, false);
  await announced('Connected with Noor');
  const [feed] = screen.getByRole('img', { name: /^Live picture/ }).children;
  expect(feed).toHaveProp('streamURL', 'remote');
  expect(heard).toContainEqual({ type: 'offer', link: 1, sdp: BOTH_WAYS });
  expect(heard).toContainEqual(expect.objectContaining({ type: 'candidate', link: 1 }));
  await sending('microphone', 'user');

  await press('Flip camera');
  await sending('microphone', 'environment');
  await press('Mute');
  await setAppState('background');
  await sending('microphone', undefined);
  expect(JSON.parse(peer().channel.sent.at(-1)!)).toEqual({
    muted: true,
    cameraOn: false,
    audioOnly: false,
  });
  await setAppState('active');
  await sending('microphone', 'environment');

  const data = JSON.stringify({ muted: true, cameraOn: true, audioOnly: false });
  await act(async () => peer().channel.emit('message', { data }));
  await announced('They are muted');
  await hangUp();
});

test('a psychologist whose camera is denied answers with sound, and still receives a picture', async () => {
  const { member, psychologist, appointmentId } = await newCare();
  const heard = await otherPersonJoins(member, appointmentId, true);
  hardware.denied.add('video');
  await signInAs(psychologist);
  await launchApp();
  await screen.findByText('Availability');
  await openLink(`respite://call/${appointmentId}`);
  await sees(/isn't allowed to use your camera/);
  await press('Join with audio only');
  expect(await screen.findByRole('img', { name: /^Live picture/ })).toBeOnTheScreen();
  await waitFor(() => expect(heard).toContainEqual({ type: 'answer', link: 1, sdp: BOTH_WAYS }));
  await sending('microphone', undefined);
  await hangUp();
});
