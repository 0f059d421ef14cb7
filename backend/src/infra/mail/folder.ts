import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import PostalMime from 'postal-mime';
import type { Settings } from '../settings';
import { mailFolderOf } from './transport';

export interface SavedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The newest `limit` mails that were saved as files, newest first. */
export async function savedMails(settings: Settings, limit = Infinity): Promise<SavedMail[]> {
  const folder = mailFolderOf(settings);
  const names = existsSync(folder) ? await readdir(folder) : [];
  const newest = names
    .filter((name) => name.endsWith('.eml'))
    .sort()
    .reverse()
    .slice(0, limit);
  const mails: SavedMail[] = [];
  for (const name of newest) {
    const {
      to,
      subject = '',
      text = '',
      html = '',
    } = await PostalMime.parse(await readFile(join(folder, name)));
    mails.push({ to: to?.[0]?.address ?? '', subject, text, html });
  }
  return mails;
}
