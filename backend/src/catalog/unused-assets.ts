import { subHours } from 'date-fns';
import { and, inArray, lt, sql } from 'drizzle-orm';
import { practices } from '../booking/tables';
import { afterCommit } from '../infra/database/db';
import type { Services } from '../infra/services';
import { editCatalog } from './revision';
import { assets, experts, programs, sessions, themes } from './tables';

/** Time for an editor to finish the form that an upload belongs to. */
const GRACE_HOURS = 48;

const unused = sql`(
  select ${assets.key} from ${assets}
  except select ${experts.photoKey} from ${experts}
  except select ${practices.photoKey} from ${practices}
  except select ${themes.coverKey} from ${themes}
  except select ${programs.coverKey} from ${programs}
  except select ${sessions.coverKey} from ${sessions}
  except select ${sessions.mediaKey} from ${sessions}
  except select jsonb_array_elements(${sessions.chapters}) ->> 'pictureKey' from ${sessions})`;

/** Deletes files that were uploaded and never saved, or have been replaced. */
export async function removeUnusedAssets({ db, files, clock }: Services): Promise<void> {
  const due = and(
    lt(assets.createdAt, subHours(clock.now(), GRACE_HOURS)),
    inArray(assets.key, unused),
  );
  if ((await db.$count(assets, due)) === 0) return;
  await editCatalog(db, async (tx) => {
    for (const { key } of await tx.delete(assets).where(due).returning()) {
      afterCommit(tx, () => files.remove(key));
    }
  });
}
