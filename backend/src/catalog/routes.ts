import { catalogApi, type ListQuery } from '@respite/core/catalog/catalog-api';
import type { Program, Session } from '@respite/core/catalog/entities';
import { passes } from '@respite/core/catalog/filters';
import { eq } from 'drizzle-orm';
import { pageOf } from '../infra/database/page';
import { badInput } from '../infra/errors';
import type { Route } from '../infra/http/route';
import type { Services } from '../infra/services';
import { giveFeedback, marksOf, setFavourite } from './marks';
import { publishedCatalog, publishedSession } from './published';
import { mediaLink } from './reading';
import { sessions } from './tables';

const PAGE_SIZE = 100;

function listed<Item extends Program | Session>(
  all: Item[],
  { cursor, ...filters }: ListQuery,
): { items: Item[]; nextCursor?: string } {
  const start = cursor ? all.findIndex(({ id }) => id === cursor) + 1 : 0;
  if (cursor && start === 0) throw badInput('cursor', 'The list has changed. Start it again.');
  const matching = all.slice(start).filter((item) => passes(item, filters));
  return pageOf(matching, PAGE_SIZE, ({ id }) => id);
}

export function catalogRoutes(route: Route, services: Services): void {
  route(catalogApi.whole, async ({ query, request, reply }) => {
    const { version, catalog, gzipped } = await publishedCatalog(services);
    if (query.known === version) return { version };
    if (request.headers['accept-encoding']?.includes('gzip')) {
      await reply.type('application/json').header('content-encoding', 'gzip').send(gzipped);
    }
    return { version, catalog };
  });

  route(catalogApi.programs, async ({ query }) =>
    listed((await publishedCatalog(services)).catalog.programs, query),
  );

  route(catalogApi.sessions, async ({ query }) =>
    listed((await publishedCatalog(services)).catalog.sessions, query),
  );

  route(catalogApi.session, ({ params }) => publishedSession(services, params.id));

  route(catalogApi.media, async ({ params }) =>
    mediaLink(services, await publishedSession(services, params.id)),
  );

  route(catalogApi.captions, async ({ params }) => {
    const { id } = await publishedSession(services, params.id);
    const rows = await services.db
      .select({ captions: sessions.captions })
      .from(sessions)
      .where(eq(sessions.id, id));
    return { items: rows.flatMap(({ captions }) => captions) };
  });

  route(catalogApi.marks, async ({ account }) => {
    const { favourites, feedback } = await marksOf(services, account.id);
    return { favouriteIds: favourites.map(({ sessionId }) => sessionId), feedback };
  });

  route(catalogApi.setFavourite, ({ account, params, body }) =>
    setFavourite(services, { userId: account.id, sessionId: params.id }, body.favourite),
  );

  route(catalogApi.giveFeedback, ({ account, params, body }) =>
    giveFeedback(services, account.id, { sessionId: params.id, ...body }),
  );
}
