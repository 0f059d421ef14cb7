import { PICTURE, type Peer, type Track, type WebRtc } from './webrtc.types';

export const webrtc: WebRtc = {
  createPeer: (configuration) =>
    new RTCPeerConnection(configuration as RTCConfiguration) as unknown as Peer,

  closePeer: (peer) => peer.close(),

  async open(source) {
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        source === 'microphone' ? { audio: true } : { video: { ...PICTURE, facingMode: source } },
      );
      return stream.getTracks()[0] as unknown as Track;
    } catch (error) {
      return (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },

  release: (track) => track.stop(),

  async hasRearCamera() {
    const devices = (await navigator.mediaDevices.enumerateDevices()) as Partial<InputDeviceInfo>[];
    return devices.some((device) => device.getCapabilities?.().facingMode?.includes('environment'));
  },
};
