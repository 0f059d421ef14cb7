import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, id, instant, listOf, text } from '../api/fields';
import { catalog, cue, feedback, program, session } from './entities';
import { CATEGORIES, LEVELS } from './vocabulary';

const listQuery = z
  .object({
    category: z.enum(CATEGORIES),
    topic: text(60),
    level: z.enum(LEVELS),
    objective: text(60),
    cursor: text(100),
  })
  .partial();
export type ListQuery = z.output<typeof listQuery>;

export const catalogApi = {
  whole: endpoint({
    method: 'GET',
    path: '/catalog',
    summary: 'Everything published, left out when `known` is still its version',
    access: ['member', 'psychologist'],
    query: z.object({ known: text(100).optional() }),
    reply: z.object({ version: z.string(), catalog: catalog.optional() }),
  }),
  programs: endpoint({
    method: 'GET',
    path: '/programs',
    summary: 'Published programs',
    access: ['member'],
    query: listQuery,
    reply: listOf(program),
  }),
  sessions: endpoint({
    method: 'GET',
    path: '/sessions',
    summary: 'Published sessions',
    access: ['member'],
    query: listQuery,
    reply: listOf(session),
  }),
  session: endpoint({
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One published session',
    access: ['member'],
    params: byId,
    reply: session,
  }),
  media: endpoint({
    method: 'GET',
    path: '/sessions/:id/media',
    summary: 'A signed link to a session’s recording, which honours Range',
    access: ['member'],
    params: byId,
    reply: z.object({ url: z.string(), expiresAt: instant }),
  }),
  captions: endpoint({
    method: 'GET',
    path: '/sessions/:id/captions',
    summary: 'A session’s captions, in order',
    access: ['member'],
    params: byId,
    reply: listOf(cue),
  }),
  marks: endpoint({
    method: 'GET',
    path: '/me/marks',
    summary: 'The member’s favourites and how classes felt, newest first',
    access: ['member'],
    reply: z.object({ favouriteIds: z.array(id), feedback: z.array(feedback) }),
  }),
  setFavourite: endpoint({
    method: 'PUT',
    path: '/sessions/:id/favourite',
    summary: 'Add a session to the member’s favourites, or take it out',
    access: ['member'],
    params: byId,
    body: z.object({ favourite: z.boolean() }),
  }),
  giveFeedback: endpoint({
    method: 'PUT',
    path: '/sessions/:id/feedback',
    summary: 'Say how a class felt; only the member ever sees it',
    access: ['member'],
    params: byId,
    body: feedback.omit({ sessionId: true }),
  }),
};
