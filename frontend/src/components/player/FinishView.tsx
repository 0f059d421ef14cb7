import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, useWindowDimensions } from 'react-native';
import { haptics } from '../../device/haptics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnline } from '../../hooks/useOnline';
import { useToday } from '../../hooks/useToday';
import { useUser } from '../../services/account';
import { type NowPlaying, startPlayback, stopPlayback } from '../../services/playback/nowPlaying';
import { useProgress } from '../../services/progress';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { AfterClass } from '../catalog/AfterClass';
import { EmptyState } from '../EmptyState';
import { Icon, IconTile } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Halo } from './Halo';
import { Page } from './Page';
import { TopBar } from './TopBar';

function Streak(): ReactNode {
  const { t } = useTranslation('player');
  const count = useProgress(useToday().slice(0, 7)).data?.currentStreak;
  if (useUser().hideStreak || !count) return null;
  return (
    <Row gap="xs">
      <Icon name="fire" color="flame" size={26} />
      <Text variant="h4">{t('finish.streak', { count })}</Text>
    </Row>
  );
}

function WellDone({ now }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation(['player', 'common']);
  const { colors, tints } = useTheme();
  const online = useOnline();
  const disc = useWindowDimensions().height < 750 ? 64 : 96;
  useAnnouncement(t('finish.title'));
  useEffect(() => {
    if (AppState.currentState === 'active') haptics.success();
  }, []);
  return (
    <Page
      top={<TopBar now={now} />}
      backdrop={[tints.brand, colors.page]}
      footer={<Button label={t('common:done')} onPress={stopPlayback} />}
    >
      <Column grow align="center" justify="center" gap="lg" style={{ flexBasis: 'auto' }}>
        <Halo size={disc} breathing>
          <IconTile name="check" size={disc} round />
        </Halo>
        <Column gap="xs">
          <Text variant="h1" heading={1} center>
            {t('finish.title')}
          </Text>
          <Text color="secondary" center>
            {t(online ? 'finish.message' : 'finish.savedHere')}
          </Text>
        </Column>
        <Streak />
      </Column>
      <AfterClass session={now.session} onPlay={startPlayback} />
    </Page>
  );
}

export function FinishView({ now }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('player');
  const { black } = useTheme().colors;
  if (now.session.category === 'sleep') {
    return (
      <Page top={<TopBar now={now} />} backdrop={[black, black]}>
        <EmptyState icon="weather-night" tone="secondary" title={t('sleep.goodNight')} />
      </Page>
    );
  }
  if (now.completed) return <WellDone now={now} />;
  return (
    <Page top={<TopBar now={now} />}>
      <EmptyState
        icon="flag-checkered"
        title={t('finish.skippedTitle')}
        message={t('finish.skippedMessage')}
        action={{ label: t('finish.playRest'), onPress: () => now.playback.play() }}
      />
    </Page>
  );
}
