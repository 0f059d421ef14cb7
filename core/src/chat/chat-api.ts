import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, id, instant, listOf, timeOfDay, zoneName } from '../api/fields';
import { message } from './message';

export const CONVERSATION_STATUSES = ['open', 'closed'] as const;

export const conversation = z.object({
  id,
  memberId: id,
  /** Null once the therapist has left the service. The thread can then only be read. */
  therapistId: id.nullable(),
  chatThreadId: z.string(),
  status: z.enum(CONVERSATION_STATUSES),
  /** The other person's first name. */
  name: z.string().nullable(),
  unread: z.int(),
  /** When the member's oldest unanswered message came. */
  waitingSince: instant.nullable(),
  lastMessageAt: instant.nullable(),
  /** For a member: the therapist's reply hours over one week, from today. */
  replyWindows: z.array(z.object({ start: instant, end: instant })).optional(),
});
export type Conversation = Wire<typeof conversation>;

export const replyHours = z
  .object({
    timezone: zoneName,
    /** 1 is Monday. */
    weekdays: z.array(z.int().min(1).max(7)).min(1, 'Choose at least one day.').max(7),
    from: timeOfDay,
    to: timeOfDay,
  })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'End later than you start.' });
export type ReplyHours = Wire<typeof replyHours>;

const position = z.string().regex(/^\d{1,9}$/, 'This is not a cursor from this list.');
const page = z.object({ cursor: position.optional() });
const both = ['member', 'therapist'] as const;

export const chatApi = {
  conversations: endpoint({
    method: 'GET',
    path: '/conversations',
    summary:
      'A member’s threads, newest first, assigning a therapist if they have none; or a therapist’s, longest unanswered first',
    access: both,
    care: true,
    query: page,
    reply: listOf(conversation),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/me/unread',
    summary: 'How many messages are unread. Assigns nobody.',
    access: both,
    care: true,
    reply: z.object({ count: z.int() }),
  }),
  conversation: endpoint({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One thread',
    access: both,
    care: true,
    params: byId,
    reply: conversation,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'A thread’s messages, newest first',
    access: both,
    care: true,
    params: byId,
    query: page,
    reply: listOf(message),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/conversations/:id/read',
    summary: 'Mark messages as read, up to and including `seq`',
    access: both,
    care: true,
    params: byId,
    body: z.object({ seq: z.int32().min(1) }),
  }),
  close: endpoint({
    method: 'POST',
    path: '/conversations/:id/close',
    summary: 'Close a thread until someone writes in it again',
    access: ['therapist'],
    params: byId,
  }),
  upload: endpoint({
    method: 'POST',
    path: '/uploads',
    summary: 'Store a voice clip: AAC in MP4, or 16-bit WAV',
    access: both,
    care: true,
    // Two minutes of 48 kHz mono WAV; the app's own clips are under 4 MB.
    uploadLimit: 12_000_000,
    reply: z.object({ audioKey: id, durationSec: z.number() }),
    status: 201,
  }),
  audio: endpoint({
    method: 'GET',
    path: '/messages/:id/audio',
    summary: 'The clip of a voice message',
    access: both,
    care: true,
    params: byId,
  }),
  replyHours: endpoint({
    method: 'GET',
    path: '/me/reply-hours',
    summary: 'When this therapist answers',
    access: ['therapist'],
    reply: replyHours,
  }),
  setReplyHours: endpoint({
    method: 'PUT',
    path: '/me/reply-hours',
    summary: 'Change when this therapist answers',
    access: ['therapist'],
    body: replyHours,
    reply: replyHours,
  }),
};
