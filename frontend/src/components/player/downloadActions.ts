import type { Session } from '@respite/core/catalog/entities';
import { t } from 'i18next';
import { removeStored } from '../../services/downloads/stored';
import { confirm } from '../confirm';
import { toast } from '../toast';

export const bytesOf = (sessions: Session[]): number =>
  sessions.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** In the decimal units that phones use for their own storage. */
export function formatSize(bytes: number): string {
  if (bytes >= 1e9) return t('player:downloads.gigabytes', { amount: (bytes / 1e9).toFixed(1) });
  // Rounded up, so that a small file is never called nothing.
  const amount = (Math.ceil(bytes / 1e5) / 10).toFixed(bytes < 1e8 ? 1 : 0);
  return t('player:downloads.megabytes', { amount });
}

export async function askToRemove(sessions: Session[]): Promise<void> {
  const agreed = await confirm({
    icon: 'delete-outline',
    title: t('player:downloads.removeQuestion', { count: sessions.length }),
    message: t('player:downloads.removeMessage', { size: formatSize(bytesOf(sessions)) }),
    confirmLabel: t('player:downloads.removeConfirm'),
    destructive: true,
  });
  if (!agreed) return;
  await removeStored(sessions.map(({ id }) => id)).catch(() =>
    toast.error(t('player:downloads.removeFailed')),
  );
}
