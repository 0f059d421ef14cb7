import { act, renderHook, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { claimAudio } from '../../services/audioOwner';
import { setAppState } from '../../test/phone';
import { useDevices } from './useDevices';

const { hardware } =
  require('react-native-webrtc') as typeof import('../../../__mocks__/react-native-webrtc');
const { permissionPrompts } = require('react-native-permissions');

const holding = (...sources: string[]) =>
  waitFor(() => expect([...hardware.open].map(({ source }) => source).sort()).toEqual(sources));

beforeEach(() => {
  hardware.denied.clear();
  permissionPrompts.reset();
});

test('a playing class stops first, and leaving lets go of everything', async () => {
  const stopClass = jest.fn();
  claimAudio('player', stopClass);
  const { unmount } = await renderHook(useDevices);
  await holding('microphone', 'user');
  expect(stopClass).toHaveBeenCalledTimes(1);
  expect(InCallManager.start).toHaveBeenLastCalledWith({ media: 'video' });

  await unmount();
  await holding();
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  expect(claimAudio('player', stopClass)).not.toBeNull();
});

test('the camera is flipped, and is really released when off or in the background', async () => {
  const { result } = await renderHook(useDevices);
  await waitFor(() => expect(result.current.flip).toBeDefined());
  await act(async () => result.current.flip!());
  await holding('environment', 'microphone');

  await setAppState('background');
  await holding('microphone');
  await setAppState('active');
  await holding('environment', 'microphone');

  await act(async () => result.current.toggleCamera());
  await holding('microphone');
});

test('a denied microphone counts as muted, and is picked up on return from the settings', async () => {
  hardware.denied.add('audio');
  const { result } = await renderHook(useDevices);
  await holding('user');
  expect(result.current).toMatchObject({ muted: true, microphone: { fault: 'denied' } });

  await setAppState('background');
  hardware.denied.clear();
  permissionPrompts.answered('microphone', 'granted');
  await setAppState('active');
  await holding('microphone', 'user');
  expect(result.current.muted).toBe(false);
});

test('a microphone that is swapped while muted stays muted', async () => {
  const { result } = await renderHook(useDevices);
  await holding('microphone', 'user');
  await act(async () => result.current.toggleMute());
  const first = [...hardware.open].find(({ kind }) => kind === 'audio')!;
  await act(async () => first.emit('ended'));
  await waitFor(() => expect(hardware.open.has(first)).toBe(false));
  expect(result.current.microphone.track?.enabled).toBe(false);
});

test('turning the speaker off prefers a headset to the earpiece', async () => {
  const { result } = await renderHook(useDevices);
  await holding('microphone', 'user');
  await act(async () => result.current.toggleSpeaker!());
  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(false);

  const routes = {
    availableAudioDeviceList: '["SPEAKER_PHONE","BLUETOOTH"]',
    selectedAudioDevice: 'SPEAKER_PHONE',
  };
  await act(async () => DeviceEventEmitter.emit('onAudioDeviceChanged', routes));
  await act(async () => result.current.toggleSpeaker!());
  expect(InCallManager.chooseAudioRoute).toHaveBeenLastCalledWith('BLUETOOTH');
});
