import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ListingRow } from '../../components/catalog/ListingRow';
import { dotted, lengthOf } from '../../components/catalog/wording';
import { askToRemove, formatSize } from '../../components/player/downloadActions';
import { usePlay } from '../../hooks/usePlay';
import { withStoredPictures } from '../../services/downloads/stored';
import type { Download } from '../../store/player';

export function StoredRow({ download }: { download: Download }): ReactNode {
  const { t } = useTranslation('player');
  const { t: catalogWords } = useTranslation('catalog');
  const play = usePlay();
  const { session, sizeBytes, downloadedAt } = download;
  const pictured = useQuery({
    queryKey: ['download', session.id, downloadedAt],
    queryFn: () => withStoredPictures(download),
    networkMode: 'always',
  });
  return (
    <ListingRow
      item={pictured.data ?? session}
      facts={dotted(lengthOf(catalogWords, session), formatSize(sizeBytes))}
      onPress={() => play(session)}
      right={
        <IconButton
          icon="delete-outline"
          color="secondary"
          label={t('downloads.removeTitled', { title: session.title })}
          onPress={() => askToRemove([session])}
        />
      }
    />
  );
}
