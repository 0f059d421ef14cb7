import type { Wire } from '@respite/core/api/endpoint';
import { ApiError } from '@respite/core/api/error';
import type { IceServer } from '@respite/core/calls/calls-api';
import { createNegotiation } from '@respite/core/calls/negotiation';
import { phaseOf, type Phase, type RoomState } from '@respite/core/calls/phase';
import { isWeak, SAMPLES_KEPT, type LinkSample } from '@respite/core/calls/quality';
import {
  callEvents,
  type Entry,
  type MediaStatus,
  type Seat,
} from '@respite/core/calls/signalling';
import { socket } from '../socket';
import { notify, request } from '../socketRequest';
import { createLink, type MediaLink, type Outgoing, type Tracks } from './link';

export interface CallState {
  phase: Phase;
  incoming: Tracks;
  theirStatus?: MediaStatus;
  weak: boolean;
}

export interface Session {
  /** Call when `outgoing()` has changed. */
  refresh: () => void;
  leave: () => void;
}

interface Options {
  seat: Seat;
  iceServers: IceServer[];
  offers: boolean;
  outgoing: () => Outgoing;
  onChange: (state: CallState) => void;
}

const CHECK_EVERY_MS = 2500;

function roomAfter(error: unknown): RoomState {
  if (!(error instanceof ApiError)) return 'unknown';
  if (error.code === 'seat_replaced') return 'replaced';
  return error.status === 403 || error.status === 404 ? 'closed' : 'unknown';
}

/** Listens to one event, for one seat. */
function listen<Event extends (typeof callEvents)['signal' | 'presence' | 'replaced']>(
  { name }: Event,
  { seatId }: Seat,
  handle: (payload: Wire<Event['payload']>) => unknown,
): () => void {
  const listener = (payload: Wire<Event['payload']>) =>
    payload.seatId === seatId && handle(payload);
  socket.on(name, listener);
  return () => socket.off(name, listener);
}

/**
 * One stay in a call's room. It lives outside React, which a locked Android phone stops updating.
 * While no media flows it enters the room again and again, which mends whatever was lost.
 */
export function startSession({ seat, iceServers, offers, outgoing, onChange }: Options): Session {
  let room: RoomState = 'entering';
  let link: MediaLink | undefined;
  let samples: LinkSample[] = [];
  let hasMet = false;
  let left = false;

  function report(): void {
    if (left) return;
    const state = link?.state();
    hasMet ||= state === 'up';
    onChange({
      phase: phaseOf(room, state, hasMet),
      incoming: (state !== 'down' && link?.incoming()) || {},
      theirStatus: link?.theirStatus(),
      weak: isWeak(samples),
    });
  }

  const negotiation = createNegotiation({
    offers,
    now: () => performance.now(),
    send: (signal) => notify(callEvents.send, { ...seat, signal }),
    createLink: (onCandidate) =>
      createLink({ iceServers, outgoing, onCandidate, onChange: report }),
    onLink(next) {
      link = next;
      samples = [];
      next.refresh();
      report();
    },
  });

  function setRoom(next: RoomState): void {
    if (room !== 'replaced') room = next;
    if (room === 'together') negotiation.otherIsPresent();
    report();
  }

  function enter(): void {
    request<Entry>(callEvents.enter, seat).then(
      ({ otherPresent }) => setRoom(otherPresent ? 'together' : 'alone'),
      (error: unknown) => setRoom(roomAfter(error)),
    );
  }

  async function check(): Promise<void> {
    if (link?.state() !== 'up') return enter();
    const sample = await link.sample().catch(() => undefined);
    if (sample) samples = [...samples, sample].slice(-SAMPLES_KEPT);
    report();
  }

  const listeners = [
    listen(callEvents.signal, seat, ({ from, signal }) => negotiation.receive(from, signal)),
    listen(callEvents.presence, seat, ({ present }) => setRoom(present ? 'together' : 'alone')),
    listen(callEvents.replaced, seat, () => setRoom('replaced')),
  ];
  const timer = setInterval(check, CHECK_EVERY_MS);
  socket.on('connect', enter);
  enter();

  return {
    refresh: () => link?.refresh(),
    leave() {
      left = true;
      clearInterval(timer);
      socket.off('connect', enter);
      for (const stop of listeners) stop();
      notify(callEvents.leave, { seatId: seat.seatId });
      negotiation.close();
    },
  };
}
