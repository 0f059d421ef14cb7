import { addDays, addMinutes } from 'date-fns';
import { meApi } from '@respite/core/accounts/me-api';
import { user } from '@respite/core/accounts/user';
import { readClip } from '../chat/clips';
import { checkAccess } from '../infra/access';
import type { Account } from '../infra/account';
import type { Bytes } from '../infra/http/send-bytes';
import type { Services } from '../infra/services';
import { accountOf } from './gate';
import { profileOf, userRowOf } from './profile';

const LINK_MINUTES = 5;
const VOICE_LINK_DAYS = 7;

export function exportLink(
  { clock, links }: Services,
  signInId: string,
): { url: string; expiresAt: Date } {
  const expiresAt = addMinutes(clock.now(), LINK_MINUTES);
  return { url: links.to(meApi.exportFile, { id: signInId }, expiresAt), expiresAt };
}

/** A link names a sign-in, so that it dies with it, and is held to the rules of asking for it. */
async function exporterOf(services: Services, signInId: string): Promise<Account> {
  const account = await accountOf(services.db, signInId);
  await checkAccess(services, account, meApi.exportLink);
  return account;
}

export async function exportedVoice(
  services: Services,
  { id, messageId }: { id: string; messageId: string },
): Promise<Bytes> {
  return readClip(services, await exporterOf(services, id), messageId);
}

export async function exportOf(services: Services, signInId: string): Promise<object> {
  const { db, clock, links, subjects } = services;
  const account = await exporterOf(services, signInId);
  const voiceLinksExpireAt = addDays(clock.now(), VOICE_LINK_DAYS);
  const voiceLink = (messageId: string): string =>
    links.to(meApi.exportVoice, { id: signInId, messageId }, voiceLinksExpireAt);
  const { createdAt, consentVersion, consentedAt } = await userRowOf(db, account.id);
  const profile = user.parse(await profileOf(db, account.id));
  const sections = {
    exportedAt: clock.now(),
    voiceLinksExpireAt,
    account: { ...profile, createdAt, consentVersion, consentedAt },
  };
  for (const subject of subjects)
    Object.assign(sections, await subject.exportData?.(services, account.id, voiceLink));
  return sections;
}
