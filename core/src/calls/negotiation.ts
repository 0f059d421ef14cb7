import type { Candidate, Signal } from './signalling';

/** `unsteady` may mend by itself; `down` never does. */
export type LinkState = 'connecting' | 'up' | 'unsteady' | 'down';

/** One peer connection, as far as negotiating it goes. */
export interface Link {
  state: () => LinkState;
  offer: () => Promise<string>;
  answer: (offerSdp: string) => Promise<string>;
  accept: (answerSdp: string) => Promise<void>;
  addCandidate: (candidate: Candidate) => Promise<void>;
  close: () => void;
}

interface Options<L extends Link> {
  /** Exactly one side makes offers, so two people who arrive together cannot collide. */
  offers: boolean;
  now: () => number;
  createLink: (onCandidate: (candidate: Candidate) => void) => L;
  send: (signal: Signal) => void;
  onLink: (link: L) => void;
}

export interface Negotiation {
  /** Call whenever the other person is known to be in the room. Repeats are harmless. */
  otherIsPresent: () => void;
  receive: (from: string, signal: Signal) => Promise<void>;
  close: () => void;
}

/** Long enough for a relay over TLS on a slow network. */
export const CONNECT_TIMEOUT_MS = 12_000;
const MAX_EARLY_CANDIDATES = 100;

/**
 * Keeps one working link between two seats over signalling that may lose, repeat or reorder
 * messages. Every kind of breakage has the same cure: a new link. One is made only in answer to
 * `ready`, which proves that signalling works, so a link that might yet mend is never given up
 * for one that cannot be negotiated.
 */
export function createNegotiation<L extends Link>(options: Options<L>): Negotiation {
  interface Attempt {
    link: L;
    seat: string;
    number: number;
    startedAt: number;
    described: boolean;
  }
  let current: Attempt | undefined;
  let early: { seat: string; number: number; candidate: Candidate }[] = [];
  let offersMade = 0;
  let closed = false;
  let turn = Promise.resolve();

  const currentIf = (seat: string, number: number | null): Attempt | undefined =>
    current?.seat === seat && current.number === number ? current : undefined;

  /** The old link stays until the new one has a description, so a bad offer ends nothing. */
  async function replaceLink(seat: string, number: number, offerSdp?: string): Promise<void> {
    const link = options.createLink((candidate) =>
      options.send({ type: 'candidate', link: number, candidate }),
    );
    const described = offerSdp !== undefined;
    const sdp = await (described ? link.answer(offerSdp) : link.offer()).catch(() => undefined);
    if (sdp === undefined || closed) return link.close();
    const previous = current;
    current = { link, seat, number, startedAt: options.now(), described };
    options.onLink(link);
    options.send({ type: described ? 'answer' : 'offer', link: number, sdp });
    previous?.link.close();
  }

  function needsNewLink(seat: string, theirLink: number | null): boolean {
    if (current?.seat !== seat) return true;
    const state = current.link.state();
    if (state === 'down') return true;
    if (state === 'up' && theirLink === current.number) return false;
    return options.now() - current.startedAt >= CONNECT_TIMEOUT_MS;
  }

  async function addEarlyCandidates(): Promise<void> {
    if (!current?.described) return;
    const { link } = current;
    const due = early.filter(({ seat, number }) => currentIf(seat, number));
    early = early.filter((entry) => !due.includes(entry));
    await Promise.allSettled(due.map(({ candidate }) => link.addCandidate(candidate)));
  }

  async function handle(from: string, signal: Signal): Promise<void> {
    if (closed) return;
    if (signal.type === 'candidate') {
      const entry = { seat: from, number: signal.link, candidate: signal.candidate };
      early = [...early, entry].slice(-MAX_EARLY_CANDIDATES);
    } else if (signal.type === 'ready') {
      if (options.offers && needsNewLink(from, signal.link)) await replaceLink(from, ++offersMade);
    } else if (signal.type === 'offer') {
      const stale = current?.seat === from && signal.link <= current.number;
      if (!options.offers && !stale) await replaceLink(from, signal.link, signal.sdp);
    } else {
      const attempt = currentIf(from, signal.link);
      if (!attempt || attempt.described) return;
      await attempt.link.accept(signal.sdp);
      attempt.described = true;
    }
    await addEarlyCandidates();
  }

  return {
    otherIsPresent() {
      if (options.offers || closed) return;
      options.send({ type: 'ready', link: current?.link.state() === 'up' ? current.number : null });
    },
    // A description that WebRTC refuses is dropped: the next `ready` starts again.
    receive: (from, signal) => (turn = turn.then(() => handle(from, signal)).catch(() => {})),
    close() {
      closed = true;
      current?.link.close();
    },
  };
}
