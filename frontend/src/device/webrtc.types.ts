import type { MediaStreamTrack, RTCPeerConnection } from 'react-native-webrtc';

// Calls are written against react-native-webrtc's types, which are a subset of a browser's.
export type Track = MediaStreamTrack;
export type Peer = RTCPeerConnection;

export type Facing = 'user' | 'environment';
export type Source = 'microphone' | Facing;
export type SourceFault = 'denied' | 'unavailable';

/** Sharp enough for a face, and within what an office's shared uplink carries. */
export const PICTURE = { width: 960, height: 540, frameRate: 24 };

export interface WebRtc {
  createPeer: (configuration: ConstructorParameters<typeof RTCPeerConnection>[0]) => Peer;
  closePeer: (peer: Peer) => void;
  /** One source at a time: asked for two, a browser refuses both when one is denied. */
  open: (source: Source) => Promise<Track | SourceFault>;
  release: (track: Track) => void;
  hasRearCamera: () => Promise<boolean>;
}
