import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from 'react-native';
import type { NowPlaying } from '../../services/playback/nowPlaying';
import { makeStyles, radius, space } from '../../theme';
import { Column, Row } from '../Stack';
import { Captions } from './Captions';
import { Options } from './Options';
import { CurrentPose, NextPose } from './Poses';
import { Timeline } from './Timeline';
import { CloseButton, MinimiseButton } from './TopBar';
import { Transport } from './Transport';
import { useStage } from './useStage';

const HIDE_AFTER_MS = 4000;

/** The controls step aside while a class plays, and any touch, pointer or focus brings them back. */
function useControlsShown(playing: boolean): { shown: boolean; wake: () => void } {
  const [touches, setTouches] = useState(0);
  const [hiddenAt, setHiddenAt] = useState(-1);
  useEffect(() => {
    if (!playing) return;
    const timer = setTimeout(async () => {
      // A browser cannot tell, but there hidden controls can still be read and focused.
      const isRead = Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());
      if (!isRead) setHiddenAt(touches);
    }, HIDE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [playing, touches]);
  return { shown: !playing || hiddenAt !== touches, wake: () => setTouches((count) => count + 1) };
}

export function WideClassView({ now }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('player');
  const styles = useStyles();
  const { session } = now;
  const { shown, wake } = useControlsShown(now.status === 'playing');
  const waking = { onTouchStart: wake, onTouchMove: wake, onPointerMove: wake, onFocus: wake };
  return (
    <View {...waking} style={[styles.fill, useStage().safeArea]}>
      <Pressable
        role="button"
        aria-label={t('showControls')}
        onPress={wake}
        style={StyleSheet.absoluteFill}
      />
      <Column gap="sm" grow style={[styles.overlay, styles.open]}>
        <Row grow align="flex-start" style={styles.open}>
          <CurrentPose session={session} over brief={now.status !== 'paused'} />
          <Column grow gap="sm" align="flex-end" style={styles.open}>
            <NextPose session={session} over />
            <Row gap="none" style={[styles.panel, !shown && styles.hidden]}>
              <MinimiseButton />
              <CloseButton now={now} />
            </Row>
          </Column>
        </Row>
        <Captions session={session} plate />
        <Row gap="sm" style={[styles.panel, !shown && styles.hidden]}>
          <Transport now={now} compact />
          <Column grow>
            <Timeline now={now} />
          </Column>
          <Options now={now} compact />
        </Row>
      </Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  overlay: { padding: space.sm },
  open: { pointerEvents: 'box-none' },
  panel: {
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
}));
