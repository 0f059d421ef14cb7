import { extname } from 'node:path';
import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';
import { paths } from '../paths';
import type { Settings } from '../settings';

/** The paths that open the phone app when it is installed. */
const APP_LINKS = ['/invite/*', '/reset/*', '/verify/*'];

function appLinkFiles(app: FastifyInstance, settings: Settings): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = settings;
  app.get('/.well-known/apple-app-site-association', () => {
    if (!IOS_APP_ID) throw notFound();
    const components = APP_LINKS.map((path) => ({ '/': path }));
    return {
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
      webcredentials: { apps: [IOS_APP_ID] },
    };
  });
  app.get('/.well-known/assetlinks.json', () => {
    if (!ANDROID_CERT_SHA256) throw notFound();
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}

/** The browser app and the console. Both route in the browser, so any page address gets their index. */
export async function servePages(app: FastifyInstance, settings: Settings): Promise<void> {
  appLinkFiles(app, settings);
  for (const [prefix, root] of [
    ['/', paths.browserApp],
    ['/console/', paths.console],
  ] as const) {
    await app.register(serveStatic, {
      prefix,
      root,
      decorateReply: prefix === '/',
      preCompressed: true,
      suppressWarning: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const hashed = /[\\/]assets[\\/]/.test(path.slice(root.length));
        reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const [, first] = path.split('/');
    if (request.method !== 'GET' || first === 'api' || first === '.well-known' || extname(path))
      throw notFound('That address');
    return reply.sendFile('index.html', first === 'console' ? paths.console : paths.browserApp);
  });
}
