import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONNECT_TIMEOUT_MS, createNegotiation, type Link, type LinkState } from './negotiation';
import type { Candidate, Signal } from './signalling';

/** Like WebRTC, it is up once both ends hold each other's description and a candidate. */
class PaperLink implements Link {
  readonly name: string;
  remote: PaperLink | undefined;
  hasCandidate = false;
  forced: LinkState | undefined;
  private readonly all: PaperLink[];
  private readonly onCandidate: (candidate: Candidate) => void;

  constructor(all: PaperLink[], onCandidate: (candidate: Candidate) => void) {
    this.all = all;
    this.onCandidate = onCandidate;
    this.name = `link ${all.push(this)}`;
  }
  state(): LinkState {
    const paired = this.remote?.remote === this && this.hasCandidate && this.remote.hasCandidate;
    return this.forced ?? (paired ? (this.remote!.forced ?? 'up') : 'connecting');
  }
  async offer() {
    this.onCandidate({ candidate: this.name, sdpMid: '0', sdpMLineIndex: 0 });
    return this.name;
  }
  async answer(sdp: string) {
    await this.accept(sdp);
    return this.offer();
  }
  async accept(sdp: string) {
    this.remote = this.all.find(({ name }) => name === sdp);
    if (!this.remote) throw new Error('Not a description');
  }
  async addCandidate({ candidate }: Candidate) {
    this.hasCandidate ||= candidate === this.remote?.name;
  }
  close() {
    this.forced = 'down';
  }
}

function room() {
  const links: PaperLink[] = [];
  const wire: { from: string; offers: boolean; signal: Signal }[] = [];
  let now = 0;
  let seats = 0;
  function sit(offers: boolean) {
    const seat = `seat ${++seats}`;
    const side = {
      seat,
      link: undefined as PaperLink | undefined,
      ...createNegotiation({
        offers,
        now: () => now,
        createLink: (onCandidate) => new PaperLink(links, onCandidate),
        send: (signal) => wire.push({ from: seat, offers, signal }),
        onLink: (link): void => void (side.link = link),
      }),
    };
    return side;
  }
  const sides = { offerer: sit(true), answerer: sit(false) };
  const deliver = ({ from, offers, signal }: (typeof wire)[number]) =>
    (offers ? sides.answerer : sides.offerer).receive(from, signal);
  return {
    links,
    wire,
    sides,
    deliver,
    wait: (ms: number) => (now += ms),
    reload(who: keyof typeof sides) {
      sides[who].close();
      sides[who] = sit(who === 'offerer');
    },
    async meet() {
      sides.offerer.otherIsPresent();
      sides.answerer.otherIsPresent();
      while (wire.length) await deliver(wire.shift()!);
    },
    states: () => [sides.offerer.link?.state(), sides.answerer.link?.state()],
  };
}

test('hearing of each other many times at once makes one link each', async () => {
  const call = room();
  call.sides.answerer.otherIsPresent();
  call.sides.answerer.otherIsPresent();
  await call.meet();
  expect(call.states()).toEqual(['up', 'up']);
  expect(call.links).toHaveLength(2);
});

test('a working link is kept when signalling comes back', async () => {
  const call = room();
  await call.meet();
  call.wait(20 * 60_000);
  await call.meet();
  expect(call.links).toHaveLength(2);
});

test('an unsteady link is kept while signalling is down, and replaced once it is back', async () => {
  const call = room();
  await call.meet();
  call.wait(20 * 60_000);
  call.links[0]!.forced = 'unsteady';
  call.sides.answerer.otherIsPresent();
  call.wire.length = 0;
  expect(call.states()).toEqual(['unsteady', 'unsteady']);
  await call.meet();
  expect(call.links.map((link) => link.state())).toEqual(['down', 'down', 'up', 'up']);
});

test.each(['offerer', 'answerer'] as const)('the %s reloads, with no wait', async (who) => {
  const call = room();
  await call.meet();
  call.reload(who);
  await call.meet();
  expect(call.states()).toEqual(['up', 'up']);
});

test.each<Signal>([
  { type: 'offer', link: 9, sdp: 'nonsense' },
  { type: 'offer', link: 1, sdp: 'link 1' },
  { type: 'answer', link: 1, sdp: 'nonsense' },
  { type: 'answer', link: 9, sdp: 'link 2' },
  { type: 'candidate', link: 9, candidate: { candidate: '', sdpMid: null, sdpMLineIndex: null } },
])('a stray $type for link $link leaves the call up', async (signal) => {
  const call = room();
  await call.meet();
  await call.sides.offerer.receive(call.sides.answerer.seat, signal);
  await call.sides.answerer.receive(call.sides.offerer.seat, signal);
  expect(call.states()).toEqual(['up', 'up']);
  expect(call.wire).toEqual([]);
});

test('after any loss, repetition, reordering and reloading, the call comes back', async () => {
  const mishap = fc.constantFrom(
    'deliver',
    'lose',
    'repeat',
    'hear',
    'wait',
    'offerer',
    'answerer',
  );
  const history = fc.array(fc.tuple(mishap, fc.nat()), { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(history, async (steps) => {
    const call = room();
    for (const [step, pick] of steps) {
      const index = pick % call.wire.length;
      if (step === 'hear') call.sides.answerer.otherIsPresent();
      else if (step === 'wait') call.wait(pick % 20_000);
      else if (step === 'offerer' || step === 'answerer') call.reload(step);
      else if (call.wire.length) {
        const message = step === 'repeat' ? call.wire[index] : call.wire.splice(index, 1)[0];
        if (step !== 'lose') await call.deliver(message!);
      }
    }
    await call.meet();
    call.wait(CONNECT_TIMEOUT_MS);
    await call.meet();
    expect(call.states()).toEqual(['up', 'up']);
    expect(call.links.filter((link) => link.forced !== 'down')).toHaveLength(2);
  });
  await fc.assert(property, { seed: 7, numRuns: 500 });
});
