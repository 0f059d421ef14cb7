import { Platform, View } from 'react-native';

type Kind = 'audio' | 'video';

/** The phone's side of things, for a test to arrange and inspect. */
export const hardware = {
  denied: new Set<Kind>(),
  /** What has been opened and not released: `microphone`, `user` or `environment`. */
  open: new Set<Track>(),
  streams: new Set<MediaStream>(),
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
  disposed = false;
  described = false;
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
    this.disposed = true;
    hardware.open.delete(this);
  }
}

export class MediaStream {
  private readonly tracks: Track[];
  constructor(tracks: Track[]) {
    // The native side silently skips a track that it does not know yet.
    this.tracks = tracks.filter(({ source, described }) => source !== 'remote' || described);
    hardware.streams.add(this);
  }
  getTracks = (): Track[] => this.tracks;
  toURL = (): string => this.tracks.map(({ source }) => source).join();
  release(releaseTracks = true): void {
    if (Platform.OS === 'android' && this.tracks.some(({ disposed }) => disposed)) {
      throw new Error('MediaStreamTrack has been disposed.');
    }
    hardware.streams.delete(this);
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

class DataChannel extends Emitter {
  readyState = 'connecting';
  readonly sent: string[] = [];
  send = (data: string) => this.sent.push(data);
}

function transceiverOf(kind: Kind, direction: string) {
  const sender = {
    track: null as Track | null,
    replaceTrack: async (track: Track | null) => void (sender.track = track),
  };
  return { direction, sender, receiver: { track: new Track(kind) } };
}

interface Description {
  type: string;
  /** A line for each transceiver, such as `audio sendrecv`. */
  sdp: string;
}

/** Carries nothing. It connects once it has both descriptions and a candidate of the other side's. */
export class RTCPeerConnection extends Emitter {
  connectionState = 'new';
  remoteDescription: Description | null = null;
  /** What `getStats` answers. */
  reports: object[] = [];
  readonly channel = new DataChannel();
  private readonly transceivers: ReturnType<typeof transceiverOf>[] = [];
  private readonly has = new Set<'local' | 'remote' | 'candidate'>();

  constructor() {
    super();
    hardware.peers.push(this);
  }

  private gain(part: 'local' | 'remote' | 'candidate'): void {
    if (this.has.add(part).size < 3 || this.connectionState !== 'new') return;
    this.connectionState = 'connected';
    this.emit('connectionstatechange');
    this.channel.readyState = 'open';
    this.channel.emit('open');
  }

  private describe = async (type: string): Promise<Description> => ({
    type,
    sdp: this.transceivers
      .map((each) => `${each.receiver.track.kind} ${each.direction}`)
      .join('\n'),
  });

  addTransceiver = (kind: Kind, { direction = 'sendrecv' } = {}) =>
    this.transceivers.push(transceiverOf(kind, direction));
  addTrack = (track: Track) => this.addTransceiver(track.kind);
  getTransceivers = () => this.transceivers;
  getReceivers = () => this.transceivers.map(({ receiver }) => receiver);
  createDataChannel = () => this.channel;
  createOffer = () => this.describe('offer');
  createAnswer = () => this.describe('answer');
  getStats = async () => new Map(this.reports.entries());

  async setLocalDescription(): Promise<void> {
    this.gain('local');
    const candidate = { candidate: 'candidate:phone', sdpMid: '0', sdpMLineIndex: 0 };
    this.emit('icecandidate', { candidate });
    this.emit('icecandidate', { candidate: null });
  }

  async setRemoteDescription({ type, sdp }: Description): Promise<void> {
    const offered = type === 'offer' ? (sdp.match(/audio|video/g) as Kind[]) : [];
    for (const kind of offered) this.addTransceiver(kind, { direction: 'recvonly' });
    for (const { track } of this.getReceivers()) track.described = true;
    this.remoteDescription = { type, sdp };
    this.gain('remote');
  }

  async addIceCandidate(candidate: object | null): Promise<void> {
    if (!this.has.has('remote')) throw new Error('The remote description was null');
    if (candidate) this.gain('candidate');
  }

  close(): void {
    this.connectionState = 'closed';
    for (const { track } of this.getReceivers()) track.release();
  }
}

export const RTCView = View;
