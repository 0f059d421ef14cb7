import { formatClock } from '@respite/core/plain/format-clock';
import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type NowPlaying, usePosition } from '../../services/playback/nowPlaying';
import { alpha, layout, makeStyles, useTheme } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { SKIP_SEC } from './Transport';

const THUMB_SIZE = 16;
const STEPS: Record<string, number> = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

/** The slider, with a mark where each pose begins. */
export function Timeline({ now: { session, playback } }: { now: NowPlaying }): ReactNode {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const styles = useStyles();
  const { durationSec, chapters } = session;
  const positionSec = Math.floor(usePosition());
  const [drag, setDrag] = useState<{ fromSec: number; toSec: number } | null>(null);
  const shownSec = drag?.toSec ?? positionSec;
  const step = (name: string): void => playback.skip((STEPS[name] ?? 0) * SKIP_SEC);
  const times = { position: formatClock(shownSec), length: formatClock(durationSec) };

  return (
    <View>
      {/* The library's slider reads out a percentage, and in a browser nothing at all. */}
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={t('positionOf', times)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
      >
        <View aria-hidden>
          <Slider
            style={styles.slider}
            value={drag?.fromSec ?? positionSec}
            maximumValue={durationSec}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={session.category === 'sleep' ? colors.brand : colors.text}
            minimumTrackTintColor={colors.brand}
            maximumTrackTintColor={alpha(colors.text, 0.28)}
            onSlidingStart={() => setDrag({ fromSec: positionSec, toSec: positionSec })}
            onValueChange={(toSec) => setDrag((held) => held && { ...held, toSec })}
            onSlidingComplete={(toSec) => {
              playback.seek(toSec);
              setDrag(null);
            }}
          />
        </View>
        <View style={styles.marks}>
          {chapters.slice(1).map(({ startSec }) => (
            <View
              key={startSec}
              style={[styles.mark, { left: `${(100 * startSec) / durationSec}%` }]}
            />
          ))}
        </View>
      </View>
      <Row justify="space-between" aria-hidden style={styles.times}>
        <Text variant="caption" color="secondary" style={styles.figures}>
          {times.position}
        </Text>
        <Text variant="caption" color="secondary" style={styles.figures}>
          {t('left', { time: formatClock(durationSec - Math.floor(shownSec)) })}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slider: { height: layout.touch },
  marks: {
    position: 'absolute',
    top: 12,
    left: THUMB_SIZE / 2,
    right: THUMB_SIZE / 2,
    pointerEvents: 'none',
  },
  mark: {
    position: 'absolute',
    width: 2,
    height: 5,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.outline,
  },
  times: { marginTop: -8, pointerEvents: 'none' },
  figures: { fontVariant: ['tabular-nums'] },
}));
