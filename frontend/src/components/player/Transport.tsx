import { poseAt } from '@respite/core/practice/poses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type NowPlaying, usePosition } from '../../services/playback/nowPlaying';
import { isRunning } from '../../services/playback/state';
import { type ColorName, useTheme } from '../../theme';
import { IconButton } from '../Button';
import { Row } from '../Stack';

export const SKIP_SEC = 15;

interface Look {
  size: number;
  color: ColorName;
  fill: ColorName;
}

export function PlayPause({ now, ...look }: Look & { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const running = isRunning(now);
  const loading = now.status === 'loading';
  return (
    <View>
      <IconButton
        {...look}
        color={loading ? look.fill : look.color}
        icon={running ? 'pause' : 'play'}
        label={t(running ? 'pause' : 'play')}
        onPress={() => (running ? now.playback.pause() : now.playback.play())}
      />
      {loading && (
        <ActivityIndicator
          color={colors[look.color]}
          aria-label={t('buffering')}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

function PoseButton({ now, to }: { now: NowPlaying; to: 'previous' | 'next' }): ReactNode {
  const { t } = useTranslation('player');
  const { session, playback } = now;
  const pose = poseAt(session, usePosition());
  if (session.chapters.length === 0) return null;
  // Before the second pose, "previous" is the start of the class.
  const next = pose ? pose.next : session.chapters[0];
  const startSec = to === 'next' ? next?.startSec : (pose?.previous?.startSec ?? 0);
  return (
    <IconButton
      icon={to === 'next' ? 'skip-next' : 'skip-previous'}
      label={t(`pose.${to}`)}
      size={48}
      disabled={startSec === undefined}
      onPress={() => playback.seek(startSec ?? 0)}
    />
  );
}

export function Transport({ now, compact }: { now: NowPlaying; compact?: boolean }): ReactNode {
  const { t } = useTranslation('player');
  const { playback, session } = now;
  const dim = session.category === 'sleep';
  const side = { size: compact ? 48 : 56, color: dim ? 'secondary' : 'text' } as const;
  return (
    <Row justify="center" gap={compact || session.chapters.length > 0 ? 'xs' : 'xxl'}>
      <PoseButton now={now} to="previous" />
      <IconButton
        {...side}
        icon="rewind-15"
        label={t('back15')}
        onPress={() => playback.skip(-SKIP_SEC)}
      />
      <PlayPause
        now={now}
        size={compact ? 48 : 72}
        color={dim ? 'brand' : 'onBrand'}
        fill={dim ? 'inset' : 'brand'}
      />
      <IconButton
        {...side}
        icon="fast-forward-15"
        label={t('forward15')}
        onPress={() => playback.skip(SKIP_SEC)}
      />
      <PoseButton now={now} to="next" />
    </Row>
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
