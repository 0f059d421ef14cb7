import * as z from 'zod';
import { id } from '../api/fields';
import {
  chapterDetails,
  cue,
  expertDetails,
  MAX_CHAPTERS,
  MAX_CUES,
  programDetails,
  sessionDetails,
  themeDetails,
} from './entities';

export const MAX_MEDIA_BYTES = 2 * 1024 ** 3;
export const MAX_PICTURE_BYTES = 25 * 1024 ** 2;
export const MAX_CAPTIONS_BYTES = 2 * 1024 ** 2;

/** Names a file that the server has taken in. */
const fileKey = z.string().regex(/^[\w./-]{1,120}$/, 'Upload the file first.');

export const expertDraft = expertDetails.extend({ photoKey: fileKey.nullable() });
export type ExpertDraft = z.output<typeof expertDraft>;

export const themeDraft = themeDetails.extend({ coverKey: fileKey.nullable() });
export type ThemeDraft = z.output<typeof themeDraft>;

export const programDraft = programDetails.extend({
  expertId: id,
  sessionIds: z.array(id).max(200),
  coverKey: fileKey.nullable(),
  published: z.boolean(),
});
export type ProgramDraft = z.output<typeof programDraft>;

export const sessionDraft = sessionDetails.extend({
  expertId: id,
  mediaKey: fileKey,
  coverKey: fileKey.nullable(),
  chapters: z.array(chapterDetails.extend({ pictureKey: fileKey.nullable() })).max(MAX_CHAPTERS),
  captions: z.array(cue).max(MAX_CUES),
  published: z.boolean(),
});
export type SessionDraft = z.output<typeof sessionDraft>;
