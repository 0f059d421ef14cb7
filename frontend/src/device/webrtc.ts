import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { releaseStreamOf } from './trackStreams';
import { PICTURE, type WebRtc } from './webrtc.types';

export const webrtc: WebRtc = {
  createPeer: (configuration) => new RTCPeerConnection(configuration),

  closePeer(peer) {
    for (const { track } of peer.getReceivers()) if (track) releaseStreamOf(track);
    peer.close();
  },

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
    releaseStreamOf(track);
    track.stop();
    track.release();
  },

  async hasRearCamera() {
    const devices = (await mediaDevices.enumerateDevices()) as { facing?: string }[];
    return devices.some(({ facing }) => facing === 'environment');
  },
};
