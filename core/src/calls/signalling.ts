import * as z from 'zod';
import { id } from '../api/fields';
import { socketEvent } from '../api/socket';

/** Chromium's offer for sound, picture and one data channel is about 7,000 characters. */
const sdp = z.string().min(1).max(32_000);

/** Numbers the peer connections that one offering device makes, from 1. */
const link = z.int().min(1).max(100_000);

const candidate = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(32).nullable(),
  sdpMLineIndex: z.int().min(0).max(16).nullable(),
});
export type Candidate = z.infer<typeof candidate>;

const signal = z.discriminatedUnion('type', [
  /** The answering side can be reached, and names its link if that is carrying media. */
  z.object({ type: z.literal('ready'), link: link.nullable() }),
  z.object({ type: z.literal('offer'), link, sdp }),
  z.object({ type: z.literal('answer'), link, sdp }),
  z.object({ type: z.literal('candidate'), link, candidate }),
]);
export type Signal = z.infer<typeof signal>;

const seat = z.object({ appointmentId: id, seatId: id });
export type Seat = z.infer<typeof seat>;

/** The result of `call:enter`. */
export interface Entry {
  otherPresent: boolean;
}

/** In every event, `seatId` is the seat of the device that sends or receives it. */
export const callEvents = {
  enter: socketEvent('call:enter', seat),
  leave: socketEvent('call:leave', z.object({ seatId: id })),
  send: socketEvent('call:send', seat.extend({ signal })),
  signal: socketEvent('call:signal', z.object({ seatId: id, from: id, signal })),
  presence: socketEvent('call:presence', z.object({ seatId: id, present: z.boolean() })),
  replaced: socketEvent('call:replaced', z.object({ seatId: id })),
  /** To a psychologist: the answer of `GET /calls/waiting` has changed. */
  waiting: socketEvent('call:waiting', z.object({})),
  /** To a member: the answer of `GET /me/suggestion` has changed. */
  suggested: socketEvent('suggestion:changed', z.object({})),
};

/** Sent between the two devices on their data channel, so it needs no server. */
export const mediaStatus = z.object({
  muted: z.boolean(),
  cameraOn: z.boolean(),
  /** Asks the other side to stop sending its picture. */
  audioOnly: z.boolean(),
});
export type MediaStatus = z.infer<typeof mediaStatus>;
