import type { Readable } from 'node:stream';
import type { Language, Profile, Specialty } from '@respite/core/booking/psychologist-api';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { takeInPicture } from '../catalog/intake';
import { pictureUrl } from '../catalog/reading';
import { only, type Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { practiceOfUser } from './schedule';
import { practices } from './tables';

/** Over `users` and `practices`, as is `profileColumns`. Once the account is purged, both are null. */
export const portraitColumns = {
  displayName: sql<string>`coalesce(${practices.displayName}, ${users.firstName}, 'Former psychologist')`,
  // As a plain column, its being null would make Drizzle null the whole object around it.
  photoKey: sql<string | null>`${practices.photoKey}`,
};

export const profileColumns = {
  id: users.id,
  ...portraitColumns,
  bio: sql<string>`coalesce(${practices.bio}, '')`,
  specialties: sql<Specialty[]>`coalesce(${practices.specialties}, '[]')`,
  languages: sql<Language[]>`coalesce(${practices.languages}, '[]')`,
};

export function withPhotoUrl<Row extends { photoKey: string | null }>(
  services: Services,
  row: Row,
): Row & { photoUrl: string | null } {
  return { ...row, photoUrl: pictureUrl(services, row.photoKey) };
}

export async function profileOf(services: Services, psychologistId: string): Promise<Profile> {
  const rows = await services.db
    .select(profileColumns)
    .from(users)
    .leftJoin(practices, practiceOfUser)
    .where(eq(users.id, psychologistId));
  return withPhotoUrl(services, only(rows));
}

type PracticeChanges = Omit<typeof practices.$inferInsert, 'psychologistId'>;

export async function savePractice(
  db: Db,
  psychologistId: string,
  changes: PracticeChanges,
): Promise<void> {
  await db
    .insert(practices)
    .values({ psychologistId, ...changes })
    .onConflictDoUpdate({ target: practices.psychologistId, set: changes });
}

export async function saveProfile(
  services: Services,
  psychologistId: string,
  changes: PracticeChanges,
): Promise<Profile> {
  await savePractice(services.db, psychologistId, changes);
  return profileOf(services, psychologistId);
}

export async function savePhoto(
  services: Services,
  psychologistId: string,
  file: Readable,
): Promise<Profile> {
  const { key } = await takeInPicture(services, file);
  return saveProfile(services, psychologistId, { photoKey: key });
}
