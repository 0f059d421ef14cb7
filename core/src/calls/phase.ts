import type { LinkState } from './negotiation';

/** What the server last said of the room. `unknown` while it cannot be reached. */
export type RoomState = 'entering' | 'unknown' | 'alone' | 'together' | 'closed' | 'replaced';

export type Phase =
  'connecting' | 'waiting' | 'connected' | 'reconnecting' | 'left' | 'over' | 'replaced';

/** Media outranks signalling: a call that is up stays up without a server, and past its time. */
export function phaseOf(room: RoomState, link: LinkState | undefined, hasMet: boolean): Phase {
  if (room === 'replaced') return 'replaced';
  if (link === 'up') return 'connected';
  if (link === 'unsteady') return 'reconnecting';
  if (room === 'closed') return 'over';
  if (room === 'alone') return hasMet ? 'left' : 'waiting';
  return hasMet || room === 'unknown' ? 'reconnecting' : 'connecting';
}
