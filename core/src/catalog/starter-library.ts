import * as z from 'zod';
import {
  chapterDetails,
  expertDetails,
  MAX_CHAPTERS,
  MAX_SESSION_SEC,
  programDetails,
  sessionDetails,
  themeDetails,
} from './entities';
import { MEDIA_TYPES } from './vocabulary';

const MAX_ITEMS = 500;

/** Names an item from one release to the next. */
const key = z.string().regex(/^[a-z0-9-]{1,80}$/);

/** Relative to the folder of catalog.json. Pictures are transparent, and shared between items. */
const file = z.string().regex(/^[a-z]{1,20}\/[a-z0-9-]{1,80}\.[a-z0-9]{3,4}$/);

const starterSession = sessionDetails.extend({
  key,
  mediaType: z.enum(MEDIA_TYPES),
  media: file,
  /** WebVTT. Null when nothing is spoken. */
  captions: file.nullable(),
  cover: file,
  durationSec: z.number().positive().max(MAX_SESSION_SEC),
  chapters: z.array(chapterDetails.extend({ picture: file })).max(MAX_CHAPTERS),
});
export type StarterSession = z.output<typeof starterSession>;

/** The shape of content/library/catalog.json. */
export const starterLibrary = z.object({
  /** Credited for everything in it. */
  expert: expertDetails,
  /** In the order of the cover gradients. */
  themes: z.array(themeDetails.extend({ key, cover: file })).max(MAX_ITEMS),
  programs: z
    .array(programDetails.extend({ key, cover: file, sessionKeys: z.array(key).max(MAX_ITEMS) }))
    .max(MAX_ITEMS),
  sessions: z.array(starterSession).max(MAX_ITEMS),
});
export type StarterLibrary = z.output<typeof starterLibrary>;
