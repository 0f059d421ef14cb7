import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnline } from '../../hooks/useOnline';
import { navigate } from '../../navigation/navigate';
import { type NowPlaying, stopPlayback } from '../../services/playback/nowPlaying';
import type { Failure } from '../../services/playback/state';
import { EmptyState } from '../EmptyState';
import { Column } from '../Stack';
import { Page } from './Page';
import { TopBar } from './TopBar';

function seeDownloads(): void {
  navigate('Downloads');
  stopPlayback();
}

export function FailureView({ now, failure }: { now: NowPlaying; failure: Failure }): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const online = useOnline();
  const title = t(`failure.${failure}.title`);
  useAnnouncement(title);
  const action =
    failure === 'offline' && !online
      ? { label: t('failure.seeDownloads'), onPress: seeDownloads }
      : { label: t('common:retry'), onPress: () => now.playback.play() };
  return (
    <Page top={<TopBar now={now} />}>
      <Column grow role="alert">
        <EmptyState
          icon={failure === 'offline' ? 'cloud-off-outline' : 'weather-cloudy'}
          title={title}
          message={t(`failure.${failure}.message`)}
          action={failure === 'withdrawn' ? undefined : action}
        />
      </Column>
    </Page>
  );
}
