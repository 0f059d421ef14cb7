import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, id, listOf } from '../api/fields';
import {
  expertDraft,
  MAX_CAPTIONS_BYTES,
  MAX_MEDIA_BYTES,
  MAX_PICTURE_BYTES,
  programDraft,
  sessionDraft,
  themeDraft,
} from '../catalog/drafts';
import { cue } from '../catalog/entities';
import { MEDIA_TYPES } from '../catalog/vocabulary';

const access = ['editor'] as const;
const url = z.string().nullable();
const covered = { id, coverUrl: url };

const recording = z.object({
  mediaKey: z.string(),
  mediaType: z.enum(MEDIA_TYPES),
  durationSec: z.number(),
  /** Signed, for the preview. */
  mediaUrl: z.string(),
});
export type Recording = Wire<typeof recording>;

const editableSession = sessionDraft.extend({
  ...covered,
  ...recording.shape,
  chapters: z.array(sessionDraft.shape.chapters.element.extend({ pictureUrl: url })),
});
export type EditableSession = Wire<typeof editableSession>;

const library = z.object({
  experts: z.array(expertDraft.extend({ id, photoUrl: url })),
  themes: z.array(themeDraft.extend(covered)),
  programs: z.array(programDraft.extend(covered)),
  sessions: z.array(
    editableSession
      .omit({ chapters: true, captions: true, mediaUrl: true })
      .extend({ programId: id.nullable(), everPublished: z.boolean() }),
  ),
  starter: z.object({ sessions: z.int(), published: z.int() }),
});
export type Library = Wire<typeof library>;

/** A session's captions travel inside it. */
const bodyLimit = 2 * MAX_CAPTIONS_BYTES;

function editable<Draft extends z.ZodType>(noun: string, body: Draft) {
  const all = `/editor/${noun}s` as const;
  const one = { path: `${all}/:id`, access, params: byId } as const;
  const saving = { body, bodyLimit, reply: byId };
  return {
    create: endpoint({
      method: 'POST',
      path: all,
      summary: `Add one ${noun}`,
      access,
      ...saving,
      status: 201,
    }),
    update: endpoint({ method: 'PUT', summary: `Replace one ${noun}`, ...one, ...saving }),
    remove: endpoint({ method: 'DELETE', summary: `Delete one ${noun}`, ...one }),
  };
}

export const editableApi = {
  expert: editable('expert', expertDraft),
  theme: editable('theme', themeDraft),
  program: editable('program', programDraft),
  session: editable('session', sessionDraft),
};
export type Kind = keyof typeof editableApi;

export const editorApi = {
  library: endpoint({
    method: 'GET',
    path: '/editor/library',
    summary: 'The whole catalog, drafts included',
    access,
    reply: library,
  }),
  session: endpoint({
    method: 'GET',
    path: '/editor/sessions/:id',
    summary: 'One session with its chapters, captions and a link for previewing it',
    access,
    params: byId,
    reply: editableSession,
  }),
  publishStarter: endpoint({
    method: 'PUT',
    path: '/editor/starter-library',
    summary: 'Publish or unpublish the whole starter library',
    access,
    body: z.object({ published: z.boolean() }),
  }),
  uploadRecording: endpoint({
    method: 'POST',
    path: '/editor/recordings',
    summary: 'Take in an MP4 recording, and measure it',
    access,
    uploadLimit: MAX_MEDIA_BYTES,
    reply: recording,
    status: 201,
  }),
  uploadPicture: endpoint({
    method: 'POST',
    path: '/editor/pictures',
    summary: 'Take in a cover, a photo or a picture of a pose',
    access,
    uploadLimit: MAX_PICTURE_BYTES,
    reply: z.object({ key: z.string(), url }),
    status: 201,
  }),
  readCaptions: endpoint({
    method: 'POST',
    path: '/editor/captions',
    summary: 'Read a WebVTT or SRT file into cues, storing nothing',
    access,
    uploadLimit: MAX_CAPTIONS_BYTES,
    reply: listOf(cue),
  }),
};
