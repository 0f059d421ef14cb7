import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Video } from '../../device/video';
import { navigate } from '../../navigation/navigate';
import { type NowPlaying, useNowPlaying } from '../../services/playback/nowPlaying';
import { themes } from '../../theme';
import { ThemeScope } from '../../theme/ThemeProvider';
import { expanded } from './expanded';
import { FullPlayer } from './FullPlayer';
import { usePlaybackUpkeep, usePracticeSync } from './upkeep';
import { useOpening } from './useOpening';
import { useStage } from './useStage';

function Surface({ now }: { now: NowPlaying }): ReactNode {
  const isExpanded = expanded.useValue();
  const showsControls = !useOpening(now) && isExpanded;
  useEffect(() => {
    if (showsControls) navigate('Player');
  }, [showsControls]);
  const { frame } = useStage();
  const { first, playback, session, status, sleepAt } = now;
  const showsPicture =
    isExpanded && session.mediaType === 'video' && status !== 'ended' && status !== 'failed';
  usePlaybackUpkeep(now);
  return (
    // Never flattened: that would move the native view, and Android stops a detached player's service.
    <View collapsable={false} style={isExpanded ? styles.full : styles.away}>
      <View collapsable={false} style={showsPicture ? [styles.stage, frame] : styles.away}>
        {first && (
          <Video
            first={first}
            repeat={sleepAt !== null}
            listener={playback.listener}
            ref={playback.attach}
          />
        )}
      </View>
      {showsControls && (
        <ThemeScope scheme="dark">
          <View role="main" style={StyleSheet.absoluteFill}>
            <FullPlayer now={now} />
          </View>
        </ThemeScope>
      )}
    </View>
  );
}

/** The app's one player. It sits above the navigator, so that a class outlasts any screen. */
export function PlayerHost(): ReactNode {
  const now = useNowPlaying();
  usePracticeSync();
  return now && <Surface key={now.serial} now={now} />;
}

const styles = StyleSheet.create({
  full: { position: 'absolute', inset: 0, backgroundColor: themes.dark.colors.page },
  away: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
  stage: { position: 'absolute', overflow: 'hidden', backgroundColor: themes.dark.colors.black },
});
