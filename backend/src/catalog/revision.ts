import { randomUUID } from 'node:crypto';
import { type Db, prepared } from '../infra/database/db';
import { catalogRevision } from './tables';

/** Runs an edit alone among all instances' edits, and marks the catalog as changed. */
export function editCatalog<Result>(db: Db, edit: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    const revision = randomUUID();
    await tx
      .insert(catalogRevision)
      .values({ revision })
      .onConflictDoUpdate({ target: catalogRevision.only, set: { revision } });
    return edit(tx);
  });
}

const findRevision = prepared((db) =>
  db.select({ revision: catalogRevision.revision }).from(catalogRevision).prepare('revision'),
);

export async function currentRevision(db: Db): Promise<string | undefined> {
  const [row] = await findRevision(db).execute();
  return row?.revision;
}
