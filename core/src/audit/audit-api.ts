import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { instant, listOf } from '../api/fields';

export const auditApi = {
  list: endpoint({
    method: 'GET',
    path: '/audit',
    summary: 'What admins and operators did, newest first; an admin sees their own company’s',
    access: ['operator', 'admin'],
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/, 'Use the nextCursor of the page before.')
        .optional(),
    }),
    reply: listOf(
      z.object({
        id: z.string(),
        at: instant,
        actor: z.string(),
        companyName: z.string().nullable(),
        action: z.string(),
        /** Whom on the roster it was about. Only for that company's admins, while the row lasts. */
        person: z.string().nullable(),
      }),
    ),
  }),
};
