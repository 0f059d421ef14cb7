import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { PICTURE, type WebRtc } from './webrtc.types';

export const webrtc: WebRtc = {
  createPeer: (configuration) => new RTCPeerConnection(configuration),

  async open(source) {
    try {
      const stream = await mediaDevices.getUserMedia(
        source === 'microphone' ? { audio: true } : { video: { ...PICTURE, facingMode: source } },
      );
      const [track] = stream.getTracks();
      stream.release(false);
      return track ?? 'unavailable';
    } catch (error) {
      return (error as Error).name === 'SecurityError' ? 'denied' : 'unavailable';
    }
  },

  // `stop` only disables the track. The camera and microphone are freed by `release`.
  release(track) {
    track.stop();
    track.release();
  },

  async hasRearCamera() {
    const devices = (await mediaDevices.enumerateDevices()) as { facing?: string }[];
    return devices.some(({ facing }) => facing === 'environment');
  },
};
