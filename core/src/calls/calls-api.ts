import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, id, listOf } from '../api/fields';

const iceServer = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = Wire<typeof iceServer>;

const grant = z.object({ roomId: z.string(), seatId: id, iceServers: z.array(iceServer) });
export type Grant = Wire<typeof grant>;

const suggestion = z.object({ appointmentId: id, sessionId: id, psychologistName: z.string() });

export const callsApi = {
  join: endpoint({
    method: 'POST',
    path: '/appointments/:id/join',
    summary: 'Take a seat in the call, replacing this person’s earlier device',
    access: ['member', 'psychologist'],
    care: true,
    params: byId,
    reply: grant,
  }),
  waiting: endpoint({
    method: 'GET',
    path: '/calls/waiting',
    summary: 'The appointments whose member is in the room now',
    access: ['psychologist'],
    reply: listOf(id),
  }),
  suggest: endpoint({
    method: 'PUT',
    path: '/appointments/:id/suggestion',
    summary: 'Suggest one class to the member, in place of any earlier choice',
    access: ['psychologist'],
    params: byId,
    body: z.object({ sessionId: id }),
  }),
  suggested: endpoint({
    method: 'GET',
    path: '/appointments/:id/suggestion',
    summary: 'The class that was suggested, and nothing of what became of it',
    access: ['psychologist'],
    params: byId,
    reply: z.object({ sessionId: id.nullable() }),
  }),
  mySuggestion: endpoint({
    method: 'GET',
    path: '/me/suggestion',
    summary: 'The class that a psychologist last suggested, unless it was put away',
    access: ['member'],
    care: true,
    reply: z.object({ suggestion: suggestion.nullable() }),
  }),
  dismissSuggestion: endpoint({
    method: 'DELETE',
    path: '/me/suggestion',
    summary: 'Put the suggestion away, unknown to the psychologist',
    access: ['member'],
    care: true,
  }),
};
