import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ListingRow } from '../../components/catalog/ListingRow';
import { formatSize } from '../../components/player/downloadActions';
import { StopRing } from '../../components/player/StopRing';
import { navigate } from '../../navigation/navigate';
import { cancelDownloads, startDownloads, type Transfer } from '../../services/downloads/transfers';

export function TransferRow({ transfer }: { transfer: Transfer }): ReactNode {
  const { t } = useTranslation('player', { keyPrefix: 'downloads' });
  const { session, receivedBytes, failure } = transfer;
  const { id, title, sizeBytes } = session;
  const cancel = { label: t('cancelTitled', { title }), onPress: () => cancelDownloads([session]) };

  if (failure) {
    return (
      <ListingRow
        item={session}
        overline={t(`cause.${failure}`)}
        facts={t('tapToRetry')}
        onPress={() => startDownloads([session])}
        right={<IconButton icon="close" color="secondary" {...cancel} />}
      />
    );
  }
  const progress = { received: formatSize(receivedBytes), size: formatSize(sizeBytes) };
  return (
    <ListingRow
      item={session}
      facts={receivedBytes > 0 ? t('progress', progress) : t('waiting')}
      onPress={() => navigate('Session', { sessionId: id })}
      right={<StopRing value={receivedBytes / sizeBytes} {...cancel} />}
    />
  );
}
