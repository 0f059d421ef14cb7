import { View } from 'react-native';

type Kind = 'audio' | 'video';

/** The phone's side of things, for a test to arrange and inspect. */
export const hardware = {
  denied: new Set<Kind>(),
  /** What has been opened and not released: `microphone`, `user` or `environment`. */
  open: new Set<Track>(),
  peers: [] as RTCPeerConnection[],
};

class Emitter {
  private readonly listeners: [string, (event: object) => void][] = [];
  addEventListener(type: string, listener: (event: object) => void): void {
    this.listeners.push([type, listener]);
  }
  emit(type: string, event = {}): void {
    for (const [heard, listener] of this.listeners) if (heard === type) listener(event);
  }
}

class Track extends Emitter {
  enabled = true;
  constructor(
    readonly kind: Kind,
    readonly source = 'remote',
  ) {
    super();
  }
  stop(): void {
    this.enabled = false;
  }
  release(): void {
    hardware.open.delete(this);
  }
}

export class MediaStream {
  constructor(private readonly tracks: Track[]) {}
  getTracks = (): Track[] => this.tracks;
  toURL = (): string => this.tracks.map(({ source }) => source).join();
  release(releaseTracks = true): void {
    if (releaseTracks) this.tracks.forEach((track) => track.release());
  }
}

export const mediaDevices = {
  async getUserMedia({ video }: { video?: { facingMode: string } }): Promise<MediaStream> {
    const track = new Track(video ? 'video' : 'audio', video?.facingMode ?? 'microphone');
    if (hardware.denied.has(track.kind))
      throw { name: 'SecurityError', message: 'Permission denied.' };
    hardware.open.add(track);
    return new MediaStream([track]);
  },
  enumerateDevices: async () => [{ facing: 'front' }, { facing: 'environment' }, {}],
};

/** Carries nothing. It counts as connected once it has both descriptions. */
export class RTCPeerConnection extends Emitter {
  connectionState = 'new';
  /** What `getStats` answers. */
  reports: object[] = [];
  readonly channel = Object.assign(new Emitter(), { readyState: 'open', send: jest.fn() });
  private readonly transceivers: ReturnType<RTCPeerConnection['newTransceiver']>[] = [];
  private descriptions = 0;

  constructor() {
    super();
    hardware.peers.push(this);
  }

  private newTransceiver(kind: Kind) {
    const sender = {
      track: null as Track | null,
      replaceTrack: async (track: Track | null) => void (sender.track = track),
    };
    return { sender, receiver: { track: new Track(kind) } };
  }

  addTransceiver = (kind: Kind) => this.transceivers.push(this.newTransceiver(kind));
  addTrack = (track: Track) => this.addTransceiver(track.kind);
  getTransceivers = () => this.transceivers;
  getReceivers = () => this.transceivers.map(({ receiver }) => receiver);
  createDataChannel = () => this.channel;
  createOffer = async () => ({ type: 'offer', sdp: 'v=0' });
  createAnswer = async () => ({ type: 'answer', sdp: 'v=0' });
  addIceCandidate = async () => {};
  getStats = async () => new Map(this.reports.entries());
  close = () => (this.connectionState = 'closed');

  setLocalDescription = async () => {
    if (++this.descriptions < 2) return;
    this.connectionState = 'connected';
    this.emit('connectionstatechange');
  };
  setRemoteDescription = this.setLocalDescription;
}

export const RTCView = View;
