import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from '../../navigation/navigate';
import { type NowPlaying, stopPlayback } from '../../services/playback/nowPlaying';
import { space } from '../../theme';
import { IconButton } from '../Button';
import { Row } from '../Stack';
import { Text } from '../Text';
import { toast } from '../toast';
import { TOP_BAR_HEIGHT } from './useStage';

export function MinimiseButton(): ReactNode {
  const { t } = useTranslation('player');
  return <IconButton icon="chevron-down" label={t('minimise')} onPress={goBack} />;
}

export function CloseButton({ now }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('player');
  function close(): void {
    stopPlayback();
    // Someone who leaves in the last tenth never sees the finish, so tell them that it counted.
    if (now.completed && now.status !== 'ended') toast.success(t('completed'));
  }
  return <IconButton icon="close" label={t('close')} onPress={close} />;
}

export function TopBar({ now, title }: { now: NowPlaying; title?: string }): ReactNode {
  const goesOn = now.status !== 'ended' && now.status !== 'failed';
  return (
    <Row justify={goesOn ? 'space-between' : 'flex-end'} gap="sm" style={styles.bar}>
      {goesOn && <MinimiseButton />}
      {title ? (
        <Text variant="label" heading={1} center numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <CloseButton now={now} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: TOP_BAR_HEIGHT, paddingHorizontal: space.sm },
  title: { flex: 1 },
});
