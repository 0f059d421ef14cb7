import * as z from 'zod';
import { endpoint } from './endpoint';

const keyPart = z.string().regex(/^\w[\w.-]{0,127}$/);

export const serviceApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'open',
    reply: z.object({ ok: z.literal(true) }),
  }),
  crashReports: endpoint({
    method: 'GET',
    path: '/crash-reports',
    summary: 'Where a browser sends its crash reports, if anywhere',
    access: 'open',
    reply: z.object({ dsn: z.string().nullable() }),
  }),
  openapi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'open',
  }),
  file: endpoint({
    method: 'GET',
    path: '/files/:folder/:name',
    summary: 'A stored file, whole or by Range',
    access: 'signed-link',
    params: z.object({ folder: keyPart, name: keyPart }),
  }),
};
