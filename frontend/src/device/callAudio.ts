import { DeviceEventEmitter, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { RTCPeerConnection } from 'react-native-webrtc';
import { LEVEL_EVERY_MS, type CallAudio } from './callAudio.types';
import { reportCrash } from './crashReports';
import { permissions } from './permissions';
import type { Track } from './webrtc.types';

interface AndroidRoutes {
  /** A JSON array. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

let androidRoutes: string[] = [];
let lastChange = Promise.resolve();

/** Starting may wait on a prompt, and a stop must not overtake it. */
function inTurn(change: () => Promise<void> | void): void {
  lastChange = lastChange.then(change).catch(reportCrash);
}

async function connectToSelf(sender: RTCPeerConnection, sink: RTCPeerConnection, track: Track) {
  sender.addEventListener('icecandidate', ({ candidate }) => {
    sink.addIceCandidate(candidate).catch(() => {});
  });
  sink.addEventListener('track', (event) => event.track && (event.track.enabled = false));
  sender.addTrack(track);
  const offer = await sender.createOffer();
  await sink.setRemoteDescription(offer);
  await sender.setLocalDescription(offer);
  const answer = await sink.createAnswer();
  await sink.setLocalDescription(answer);
  await sender.setRemoteDescription(answer);
}

async function levelAt(sender: RTCPeerConnection): Promise<number> {
  const reports = (await sender.getStats()) as Map<string, { type: string; audioLevel?: number }>;
  return [...reports.values()].find(({ type }) => type === 'media-source')?.audioLevel ?? 0;
}

async function enterCallMode(onSpeaker: (on: boolean) => void): Promise<void> {
  // From Android 12 on, `start` ignores Bluetooth headsets for the whole call unless this is granted.
  await permissions.request('headset');
  // In `audio` mode the proximity sensor blanks the screen, which may be showing the other side.
  InCallManager.start({ media: 'video' });
  if (Platform.OS === 'ios') {
    onSpeaker(!(await InCallManager.getIsWiredHeadsetPluggedIn()).isWiredHeadsetPluggedIn);
  }
}

export const callAudio: CallAudio = {
  start(onSpeaker) {
    const watching = DeviceEventEmitter.addListener(
      'onAudioDeviceChanged',
      (routes: AndroidRoutes) => {
        androidRoutes = JSON.parse(routes.availableAudioDeviceList);
        onSpeaker(routes.selectedAudioDevice === 'SPEAKER_PHONE');
      },
    );
    inTurn(() => enterCallMode(onSpeaker));
    return () => {
      watching.remove();
      inTurn(() => InCallManager.stop());
    };
  },

  setSpeaker(on) {
    // On Android, forcing the speaker off always means the earpiece, even with a headset on.
    const headset = ['BLUETOOTH', 'WIRED_HEADSET'].find((route) => androidRoutes.includes(route));
    if (headset && !on) void InCallManager.chooseAudioRoute(headset);
    else InCallManager.setForceSpeakerphoneOn(on);
  },

  // libwebrtc plays every track that it receives.
  play: () => () => {},

  // libwebrtc opens the microphone only for a connected sender, so the phone calls itself, unheard.
  watchLevel(microphone, onLevel) {
    const [sender, sink] = [new RTCPeerConnection(), new RTCPeerConnection()];
    connectToSelf(sender, sink, microphone).catch(() => onLevel(0));
    const timer = setInterval(() => levelAt(sender).then(onLevel, () => {}), LEVEL_EVERY_MS);
    return () => {
      clearInterval(timer);
      sender.close();
      sink.close();
    };
  },
};
