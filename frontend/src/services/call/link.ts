import type { IceServer } from '@respite/core/calls/calls-api';
import type { Link, LinkState } from '@respite/core/calls/negotiation';
import type { LinkSample } from '@respite/core/calls/quality';
import { mediaStatus, type Candidate, type MediaStatus } from '@respite/core/calls/signalling';
import { webrtc } from '../../device/webrtc';
import type { Track } from '../../device/webrtc.types';

const KINDS = ['audio', 'video'] as const;

export type Tracks = Partial<Record<(typeof KINDS)[number], Track>>;

export interface Outgoing extends Tracks {
  status: MediaStatus;
}

export interface MediaLink extends Link {
  /** Brings what is sent into line with `outgoing()`. */
  refresh: () => void;
  incoming: () => Tracks;
  theirStatus: () => MediaStatus | undefined;
  sample: () => Promise<LinkSample>;
}

interface Options {
  iceServers: IceServer[];
  outgoing: () => Outgoing;
  onCandidate: (candidate: Candidate) => void;
  onChange: () => void;
}

const STATES = {
  new: 'connecting',
  connecting: 'connecting',
  connected: 'up',
  disconnected: 'unsteady',
  failed: 'down',
  closed: 'down',
} satisfies Record<string, LinkState>;

type Report = { type: string } & Partial<Record<string, number>>;

function sampleOf(reports: Report[]): LinkSample {
  const values = (type: string, field: string) =>
    reports.map((report) => (report.type === type && report[field]) || 0);
  const total = (field: string) => values('inbound-rtp', field).reduce((sum, n) => sum + n, 0);
  const worst = (field: string) => Math.max(0, ...values('remote-inbound-rtp', field));
  return {
    packetsReceived: total('packetsReceived'),
    packetsLost: total('packetsLost'),
    sentFractionLost: worst('fractionLost'),
    roundTripSec: worst('roundTripTime'),
  };
}

function statusIn(data: unknown): MediaStatus | undefined {
  try {
    return mediaStatus.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/**
 * One peer connection. It always negotiates sound and picture both ways, with or without a track
 * to send, so a denied camera still receives, and switching one on needs no new offer.
 */
export function createLink({ iceServers, outgoing, onCandidate, onChange }: Options): MediaLink {
  const peer = webrtc.createPeer({ iceServers, bundlePolicy: 'max-bundle' });
  const channel = peer.createDataChannel('status', { negotiated: true, id: 0 });
  let theirStatus: MediaStatus | undefined;
  let ended = false;

  async function sendTracks(): Promise<void> {
    const { audio, video } = outgoing();
    const tracks: Tracks = { audio, video: theirStatus?.audioOnly ? undefined : video };
    const replacements = peer.getTransceivers().map(({ sender, receiver }) => {
      const track = tracks[receiver.track?.kind as keyof Tracks];
      return sender.replaceTrack(track ?? null);
    });
    await Promise.allSettled(replacements);
  }

  function refresh(): void {
    if (ended) return;
    void sendTracks();
    if (channel.readyState === 'open') channel.send(JSON.stringify(outgoing().status));
  }

  async function describe(type: 'createOffer' | 'createAnswer'): Promise<string> {
    await sendTracks();
    const description = await peer[type]();
    await peer.setLocalDescription(description);
    return description.sdp;
  }

  peer.addEventListener('connectionstatechange', onChange);
  peer.addEventListener('icecandidate', ({ candidate: found }) => {
    if (!found) return;
    const { candidate, sdpMid = null, sdpMLineIndex = null } = found;
    onCandidate({ candidate, sdpMid, sdpMLineIndex });
  });
  channel.addEventListener('open', refresh);
  channel.addEventListener('message', ({ data }) => {
    theirStatus = statusIn(data) ?? theirStatus;
    void sendTracks();
    onChange();
  });
  // When the other side hangs up, the channel closes at once. The connection takes 15 s to fail.
  channel.addEventListener('close', () => {
    ended = true;
    onChange();
  });

  return {
    refresh,
    state: () => (ended ? 'down' : STATES[peer.connectionState]),
    theirStatus: () => theirStatus,
    incoming() {
      // A phone knows no such track until the other side has described it, and would draw nothing.
      const receivers = peer.remoteDescription ? peer.getReceivers() : [];
      return Object.fromEntries(receivers.map(({ track }) => [track?.kind, track]));
    },
    offer() {
      for (const kind of KINDS) peer.addTransceiver(kind, { direction: 'sendrecv' });
      return describe('createOffer');
    },
    async answer(sdp) {
      await peer.setRemoteDescription({ type: 'offer', sdp });
      for (const transceiver of peer.getTransceivers()) transceiver.direction = 'sendrecv';
      return describe('createAnswer');
    },
    accept: (sdp) => peer.setRemoteDescription({ type: 'answer', sdp }).then(onChange),
    addCandidate: (candidate) => peer.addIceCandidate(candidate),
    sample: async () => sampleOf([...(await peer.getStats()).values()] as Report[]),
    close() {
      ended = true;
      webrtc.closePeer(peer);
    },
  };
}
