import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { askToRemove, bytesOf, formatSize } from '../../components/player/downloadActions';
import { Screen } from '../../components/Screen';
import { navigate } from '../../navigation/navigate';
import { useTransfers } from '../../services/downloads/transfers';
import { useAppSelector } from '../../store';
import { StoredRow } from './StoredRow';
import { TransferRow } from './TransferRow';

export default function Downloads(): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'downloads' });
  const transfers = useTransfers();
  const downloads = Object.values(useAppSelector((state) => state.player.downloads));
  const sessions = downloads.map(({ session }) => session);
  const summary = t('summary', { count: sessions.length, size: formatSize(bytesOf(sessions)) });
  return (
    <Screen title={t('title')} subtitle={sessions.length > 0 ? summary : undefined}>
      {transfers.map((transfer) => (
        <TransferRow key={transfer.session.id} transfer={transfer} />
      ))}
      {downloads.map((download) => (
        <StoredRow key={download.sessionId} download={download} />
      ))}
      {sessions.length > 1 && (
        <Button variant="dangerText" label={t('removeAll')} onPress={() => askToRemove(sessions)} />
      )}
      {transfers.length + sessions.length === 0 && (
        <EmptyState
          icon="tray-arrow-down"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('explore'), onPress: () => navigate('Explore') }}
        />
      )}
    </Screen>
  );
}
