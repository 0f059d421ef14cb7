import { pipeline, type Readable, Transform } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import type { Endpoint } from '@respite/core/api/endpoint';
import { errorBody } from '@respite/core/api/error';
import { checkAccess } from '../access';
import type { Account, Gate } from '../account';
import { badInput, tooLarge } from '../errors';
import type { Services } from '../services';

type Parsed<E, Key extends string> =
  E extends Record<Key, infer Schema> ? z.output<Schema> : undefined;

interface Input<E extends Endpoint> {
  account: E['access'] extends string ? undefined : Account;
  params: Parsed<E, 'params'>;
  query: Parsed<E, 'query'>;
  body: Parsed<E, 'body'>;
  /** Fails with a 413 once it passes the route's `uploadLimit`. */
  file: E extends { uploadLimit: number } ? Readable : undefined;
  request: FastifyRequest;
  /** For another status or a header. A route without a reply schema may also `await reply.send(…)`. */
  reply: FastifyReply;
}

type Output<E> = E extends { reply: infer Schema } ? z.output<Schema> : unknown;

export type Route = <E extends Endpoint>(
  target: E,
  handle: (input: Input<E>) => Promise<Output<E>> | Output<E>,
) => void;

declare module 'fastify' {
  interface FastifyRequest {
    account: Account | undefined;
  }
}

function limitedUpload(request: FastifyRequest, limit: number): Readable {
  if (request.mediaType === 'application/json' || request.mediaType === 'multipart/form-data') {
    throw badInput('body', 'Send the file itself as the body, as application/octet-stream.');
  }
  if (Number(request.headers['content-length']) > limit) throw tooLarge();
  let received = 0;
  const counted = new Transform({
    transform(chunk: Buffer, _encoding, done) {
      received += chunk.length;
      done(received > limit ? tooLarge() : null, chunk);
    },
  });
  // The request itself stays open when `counted` fails, so that the refusal can still be sent.
  const source = request.raw.iterator({ destroyOnReturn: false });
  return pipeline(source, counted, () => request.raw.resume());
}

function schemaOf(target: Endpoint): object {
  const { summary, access, care, params, query, body, reply, status, uploadLimit } = target;
  return {
    summary,
    tags: [target.path.split('/')[1]],
    security: typeof access === 'string' ? [] : [{ bearer: [] }],
    'x-access': access,
    ...(care && { 'x-care': true }),
    ...(uploadLimit && { 'x-upload-limit': uploadLimit }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    // Every success goes through the reply schema, whichever status its handler picks.
    response: { ...(reply && { [status ?? 200]: reply, '2xx': reply }), '4xx': errorBody },
  };
}

/** The only way to add a route under /api, so that none exists without its access rule. */
export function createRoute(app: FastifyInstance, services: Services, gate: Gate): Route {
  app.decorateRequest('account');
  return (target, handle) => {
    const { access, care, uploadLimit } = target;
    app.route({
      method: target.method,
      url: `/api${target.path}`,
      schema: schemaOf(target),
      bodyLimit: target.bodyLimit,
      // Before the body is read, so that a stranger cannot make us parse anything.
      async onRequest(request) {
        if (access === 'open') return;
        if (access === 'signed-link') return services.links.verify(request.url);
        const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
        request.account = await gate.admit(token);
        await checkAccess(services, request.account, { access, care });
      },
      async handler(request, reply) {
        const { account, params, query, body } = request;
        const file = uploadLimit && limitedUpload(request, uploadLimit);
        reply.code(target.status ?? 200).header('cache-control', 'no-store');
        const result = await handle({
          account,
          params,
          query,
          body,
          file,
          request,
          reply,
        } as never);
        if (reply.sent || reply.raw.destroyed) return reply;
        return target.reply ? result : reply.code(204).send();
      },
    });
  };
}
