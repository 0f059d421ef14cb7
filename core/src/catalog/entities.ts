import * as z from 'zod';
import type { Wire } from '../api/endpoint';
import { id, instant, requiredText, text } from '../api/fields';
import { AREAS, CATEGORIES, FEELS, LEVELS, MEDIA_TYPES, TRAITS } from './vocabulary';

export const MAX_SESSION_SEC = 12 * 60 * 60;
export const MAX_CHAPTERS = 200;
export const MAX_CUES = 10_000;

const moment = z.number().min(0).max(MAX_SESSION_SEC);
const title = requiredText(120);
const description = text(2000);
/** Words as members read them, such as "Back tension". */
const label = requiredText(60);

// The "details" are what an editor writes. Members get them with what the server adds.

export const expertDetails = z.object({ displayName: requiredText(80), bio: description });

/** A yoga class belongs to the theme that has its topic. */
export const themeDetails = z.object({ topic: label, purpose: requiredText(160) });

export const programDetails = z.object({
  category: z.enum(CATEGORIES),
  title,
  description,
  topic: label,
  level: z.enum(LEVELS).nullable(),
  objective: label.nullable(),
});

export const sessionDetails = programDetails.extend({
  areas: z.array(z.enum(AREAS)).max(AREAS.length),
  traits: z.array(z.enum(TRAITS)).max(TRAITS.length),
  props: z.array(label).max(10),
  /** Who should take care. */
  caution: requiredText(600).nullable(),
  /** How it was made, when members should know: a synthetic voice, for one. */
  notice: requiredText(200).nullable(),
});

/** A pose, which lasts until the next one starts. */
export const chapterDetails = z.object({
  startSec: moment,
  title,
  easier: requiredText(300).nullable(),
});

export const cue = z.object({ startSec: moment, endSec: moment, text: requiredText(1000) });
export type Cue = Wire<typeof cue>;

/** Absolute, and the same for as long as the picture is. */
const pictureUrl = z.string().nullable();

export const expert = expertDetails.extend({ id, photoUrl: pictureUrl });
export type Expert = Wire<typeof expert>;

export const theme = themeDetails.extend({ id, coverUrl: pictureUrl });
export type Theme = Wire<typeof theme>;

export const program = programDetails.extend({
  id,
  expertId: id,
  sessionIds: z.array(id),
  coverUrl: pictureUrl,
  published: z.boolean(),
});
export type Program = Wire<typeof program>;

const chapter = chapterDetails.extend({ pictureUrl });
export type Chapter = Wire<typeof chapter>;

export const session = sessionDetails.extend({
  id,
  programId: id.nullable(),
  expertId: id,
  mediaType: z.enum(MEDIA_TYPES),
  /** Changes when the recording is replaced. */
  mediaKey: z.string(),
  durationSec: z.number(),
  sizeBytes: z.number(),
  coverUrl: pictureUrl,
  chapters: z.array(chapter),
  hasCaptions: z.boolean(),
  published: z.boolean(),
});
export type Session = Wire<typeof session>;

export const catalog = z.object({
  experts: z.array(expert),
  themes: z.array(theme),
  programs: z.array(program),
  sessions: z.array(session),
});
export type Catalog = Wire<typeof catalog>;

export const feedback = z.object({ sessionId: id, feel: z.enum(FEELS), givenAt: instant });
export type Feedback = Wire<typeof feedback>;
