import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { refusalFor } from '../errors';
import type { Services } from '../services';
import { acceptBodies } from './bodies';
import { replySerializer } from './replies';

const BODY_LIMIT = 256 * 1024;

export async function createApp({ log, publicUrl, settings }: Services): Promise<FastifyInstance> {
  const refuse = (error: unknown, _request: unknown, reply: FastifyReply): void => {
    const { status, ...body } = refusalFor(error, log);
    reply.code(status).type('application/json').header('cache-control', 'no-store').send(body);
  };
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    // Only a proxy on this machine or its private network is believed about a client's address.
    trustProxy: 'loopback, uniquelocal',
    frameworkErrors: refuse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(replySerializer);
  app.setErrorHandler(refuse);
  acceptBodies(app);

  // The route's pattern, never its URL or the caller: URLs hold signatures, codes and ids.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const entry = { method, route: routeOptions.url, status: reply.statusCode };
    log[reply.statusCode >= 400 ? 'info' : 'debug']({
      ...entry,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  const secure = publicUrl.startsWith('https:');
  const sentry = settings.SENTRY_DSN ? [new URL(settings.SENTRY_DSN).origin] : [];
  const ours = ["'self'", publicUrl, 'blob:', 'data:'];
  // Made once: Fastify's own plugin parses this policy again for every request.
  const addSecurityHeaders = helmet({
    strictTransportSecurity: secure,
    contentSecurityPolicy: {
      directives: {
        'img-src': ours,
        'media-src': ours,
        'connect-src': [...ours, publicUrl.replace('http', 'ws'), ...sentry],
        'font-src': ["'self'", 'data:'],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': secure ? [] : null,
      },
    },
    // A trial is opened as localhost as often as by PUBLIC_URL, which its signed links name.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  app.addHook('onRequest', (request, reply, done) =>
    addSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Respite', version: '1' },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      route.url.startsWith('/api/')
        ? jsonSchemaTransform(route)
        : { ...route, schema: { hide: true } },
  });
  return app;
}
