import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { type Catalog, catalog, type Session } from '@respite/core/catalog/entities';
import type { Db } from '../infra/database/db';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { type FullCatalog, pictureExpiry, readCatalog } from './reading';
import { currentRevision } from './revision';

/** The catalog as members see it. */
export interface Published {
  catalog: Catalog;
  sessionById: Map<string, Session>;
  /** A digest of the content, so that work on a draft makes nobody download it again. */
  version: string;
  /** The whole-catalog answer, compressed once for everybody. */
  gzipped: Buffer;
}

/** Nothing that only a draft refers to is shown: not its program, theme or expert. */
function withoutDrafts(full: FullCatalog): Catalog {
  const published = full.sessions.filter((session) => session.published);
  const sessionIds = new Set(published.map(({ id }) => id));
  const programs = full.programs
    .map((each) => ({ ...each, sessionIds: each.sessionIds.filter((id) => sessionIds.has(id)) }))
    .filter((each) => each.published && each.sessionIds.length > 0);
  const programIds = new Set<string | null>(programs.map(({ id }) => id));
  const expertIds = new Set([...published, ...programs].map(({ expertId }) => expertId));
  const topics = new Set(published.map(({ category, topic }) => category === 'yoga' && topic));
  return catalog.parse({
    experts: full.experts.filter(({ id }) => expertIds.has(id)),
    themes: full.themes.filter(({ topic }) => topics.has(topic)),
    programs,
    sessions: published.map((each) =>
      programIds.has(each.programId) ? each : { ...each, programId: null },
    ),
  });
}

async function build(services: Services): Promise<Published> {
  const shown = withoutDrafts(await readCatalog(services));
  const json = JSON.stringify(shown);
  const version = createHash('sha256').update(json).digest('base64url');
  return {
    catalog: shown,
    sessionById: new Map(shown.sessions.map((session) => [session.id, session])),
    version,
    gzipped: await promisify(gzip)(`{"version":"${version}","catalog":${json}}`),
  };
}

const latest = new WeakMap<Db, { stamp: string; published: Promise<Published> }>();

/** Kept in memory, and checked against the database at each call, so an edit bites at once. */
export async function publishedCatalog(services: Services): Promise<Published> {
  const { db, clock } = services;
  const stamp = `${await currentRevision(db)} ${+pictureExpiry(clock.now())}`;
  const kept = latest.get(db);
  if (kept?.stamp === stamp) return kept.published;
  const published = build(services);
  latest.set(db, { stamp, published });
  published.catch(() => latest.delete(db));
  return published;
}

export async function publishedSession(services: Services, id: string): Promise<Session> {
  const session = (await publishedCatalog(services)).sessionById.get(id.toLowerCase());
  if (!session) throw notFound('That session');
  return session;
}
