import type { Session } from '@respite/core/catalog/entities';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadOf } from '../../services/downloads/stored';
import { cancelDownloads, startDownloads, useTransfers } from '../../services/downloads/transfers';
import { useAppSelector } from '../../store';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { MenuGroup, MenuRow } from '../Menu';
import { askToRemove, bytesOf, formatSize } from './downloadActions';
import { StopRing } from './StopRing';

function DownloadRow({ sessions }: { sessions: Session[] }): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'downloads' });
  const downloads = useAppSelector((state) => state.player.downloads);
  const missing = sessions.filter((session) => !downloadOf(downloads, session));
  const transfers = useTransfers().filter(({ session }) =>
    missing.some(({ id }) => id === session.id),
  );
  const failure = transfers.find((transfer) => transfer.failure)?.failure;
  const total = bytesOf(sessions);

  if (missing.length === 0) {
    return (
      <MenuRow
        icon="check"
        tone="success"
        title={t('downloaded')}
        detail={t('onDevice', { size: formatSize(total) })}
        right={
          <IconButton
            icon="delete-outline"
            color="secondary"
            label={t('remove')}
            onPress={() => askToRemove(sessions)}
          />
        }
      />
    );
  }
  if (transfers.some((transfer) => !transfer.failure)) {
    const received = transfers.reduce(
      (sum, one) => sum + one.receivedBytes,
      total - bytesOf(missing),
    );
    return (
      <MenuRow
        icon="tray-arrow-down"
        title={t('downloading')}
        detail={t('progress', { received: formatSize(received), size: formatSize(total) })}
        right={
          <StopRing
            value={received / total}
            label={t('cancel')}
            onPress={() => cancelDownloads(sessions)}
          />
        }
      />
    );
  }
  return (
    <MenuRow
      icon={failure ? 'refresh' : 'tray-arrow-down'}
      tone={failure && 'warning'}
      title={failure ? t('retry') : t('download', { count: sessions.length })}
      detail={failure ? t(failure) : t('forOffline', { size: formatSize(bytesOf(missing)) })}
      right={<Icon name="arrow-down-circle-outline" color="brand" />}
      onPress={() => startDownloads(missing)}
    />
  );
}

/** For one session or a whole program. */
export function DownloadButton({ sessions }: { sessions: Session[] }): ReactNode {
  if (sessions.length === 0) return null;
  return (
    <MenuGroup>
      <DownloadRow sessions={sessions} />
    </MenuGroup>
  );
}
