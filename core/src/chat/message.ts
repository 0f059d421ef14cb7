import * as z from 'zod';
import type { Wire } from '../api/endpoint';
import { id, instant, requiredText } from '../api/fields';
import { socketEvent } from '../api/socket';

export const MAX_TEXT_LENGTH = 4000;
export const MIN_VOICE_SEC = 1;
export const MAX_VOICE_SEC = 120;

export const MESSAGE_KINDS = ['text', 'voice'] as const;

export const message = z.object({
  id,
  conversationId: id,
  /** Its place in the conversation, counted from 1 with no gaps. */
  seq: z.int(),
  senderId: id,
  clientId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  body: z.string().optional(),
  audioKey: z.string().optional(),
  durationSec: z.number().optional(),
  createdAt: instant,
});
export type Message = Wire<typeof message>;

const envelope = z.object({ conversationId: id, clientId: requiredText(100) });

const outgoing = z.discriminatedUnion('kind', [
  envelope.extend({ kind: z.literal('text'), body: requiredText(MAX_TEXT_LENGTH) }),
  envelope.extend({ kind: z.literal('voice'), audioKey: id }),
]);
export type Outgoing = z.infer<typeof outgoing>;

export const chatEvents = {
  send: socketEvent('message:send', outgoing),
  new: socketEvent('message:new', message),
  ack: socketEvent('message:ack', message),
  /** Both ways: whether someone has this conversation on their screen. */
  presence: socketEvent('presence', z.object({ conversationId: id, online: z.boolean() })),
};
