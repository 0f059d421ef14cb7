import { addMinutes } from 'date-fns';
import { meApi } from '@respite/core/accounts/me-api';
import { user } from '@respite/core/accounts/user';
import { checkAccess } from '../infra/access';
import type { Services } from '../infra/services';
import { accountOf } from './gate';
import { profileOf, userRowOf } from './profile';

const LINK_MINUTES = 5;

export function exportLink(
  { clock, links }: Services,
  signInId: string,
): { url: string; expiresAt: Date } {
  const expiresAt = addMinutes(clock.now(), LINK_MINUTES);
  return { url: links.to(meApi.exportFile, { id: signInId }, expiresAt), expiresAt };
}

/** The link names a sign-in, so that it dies with it. */
export async function exportOf(services: Services, signInId: string): Promise<object> {
  const { db, clock, subjects } = services;
  const account = await accountOf(db, signInId);
  await checkAccess(services, account, meApi.exportLink);
  const { createdAt, consentVersion, consentedAt } = await userRowOf(db, account.id);
  const profile = user.parse(await profileOf(db, account.id));
  const sections = {
    exportedAt: clock.now(),
    account: { ...profile, createdAt, consentVersion, consentedAt },
  };
  for (const subject of subjects)
    Object.assign(sections, await subject.exportData?.(services, account.id));
  return sections;
}
