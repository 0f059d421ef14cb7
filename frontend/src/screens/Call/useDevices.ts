import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { callAudio } from '../../device/callAudio';
import { webrtc } from '../../device/webrtc';
import type { Facing } from '../../device/webrtc.types';
import { claimAudio } from '../../services/audioOwner';
import { useSource, type SourceState } from './useSource';

export interface Devices {
  microphone: SourceState;
  camera: SourceState;
  facing: Facing;
  muted: boolean;
  cameraOn: boolean;
  /** Neither side's picture is sent. */
  audioOnly: boolean;
  speakerOn: boolean;
  toggleMute: () => void;
  toggleCamera: () => void;
  setAudioOnly: (on: boolean) => void;
  /** Absent where the device has no such choice. */
  flip?: () => void;
  toggleSpeaker?: () => void;
}

/** A phone takes the camera from an app in the background, which would leave a frozen picture. */
function useCameraTaken(inUse: boolean): boolean {
  const [taken, setTaken] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const watching = AppState.addEventListener('change', (state) => {
      if (state === 'active') setTaken(false);
      else if (state === 'background' && inUse) setTaken(true);
    });
    return () => watching.remove();
  }, [inUse]);
  return taken;
}

/** The microphone, camera and sound route, from the check before joining until hanging up. */
export function useDevices(): Devices {
  const [muted, setMuted] = useState(false);
  const [cameraWanted, setCameraWanted] = useState(true);
  const [audioOnly, setAudioOnly] = useState(false);
  const [facing, setFacing] = useState<Facing>('user');
  const [canFlip, setCanFlip] = useState(false);
  const [speakerOn, setSpeakerOn] = useState(true);
  const [cameraInUse, setCameraInUse] = useState(false);

  useEffect(() => claimAudio('call', () => {}) ?? undefined, []);

  // Each of the three may prompt, and a phone shows one prompt at a time.
  const microphone = useSource('microphone');
  const taken = useCameraTaken(cameraInUse);
  const camera = useSource(microphone.answered && cameraWanted && !taken ? facing : null);
  const asked = camera.answered || (microphone.answered && !cameraWanted);
  useEffect(() => (asked ? callAudio.start(setSpeakerOn) : undefined), [asked]);

  const cameraOn = cameraWanted && !camera.fault;

  useEffect(() => {
    if (microphone.track) microphone.track.enabled = !muted;
  }, [microphone.track, muted]);

  useEffect(() => {
    setCameraInUse(Boolean(camera.track));
    if (camera.track) void webrtc.hasRearCamera().then(setCanFlip);
  }, [camera.track]);

  function toggleCamera() {
    if (camera.fault) camera.retry();
    if (!cameraOn) setAudioOnly(false);
    setCameraWanted(!cameraOn);
  }

  const { setSpeaker } = callAudio;
  function toggleSpeaker() {
    setSpeaker?.(!speakerOn);
    setSpeakerOn(!speakerOn);
  }

  return {
    microphone,
    camera,
    facing,
    cameraOn,
    audioOnly,
    speakerOn,
    muted: muted || Boolean(microphone.fault),
    toggleMute: microphone.fault ? microphone.retry : () => setMuted(!muted),
    toggleCamera,
    setAudioOnly(on) {
      setAudioOnly(on);
      if (on) setCameraWanted(false);
    },
    flip: canFlip ? () => setFacing(facing === 'user' ? 'environment' : 'user') : undefined,
    toggleSpeaker: setSpeaker ? toggleSpeaker : undefined,
  };
}
