import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeVideo, {
  type OnAudioFocusChangedData,
  type OnPlaybackStateChangedData,
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';
import type { Recording, VideoProps } from './video.types';

function sourceOf({ uri, startSec, title, artist, artworkUri }: Recording): ReactVideoSource {
  // Up to Android 12, the library fetches a cover on the main thread, and does not catch a failure.
  const wouldBlock =
    Platform.OS === 'android' && Platform.Version < 33 && !artworkUri?.startsWith('file:');
  return {
    uri,
    // Whole milliseconds, or none: Android reads an integer, and iOS never finishes a seek to where it is.
    startPosition: Math.round(startSec * 1000) || undefined,
    metadata: { title, artist, imageUri: wouldBlock ? undefined : artworkUri },
  };
}

export function Video({ first, repeat, listener, ref }: VideoProps): ReactElement {
  const player = useRef<VideoRef>(null);
  const [source] = useState(() => sourceOf(first));
  const seeking = useRef(false);
  const wantsToPlay = useRef(true);
  const running = useRef(false);
  const interrupted = useRef(false);

  const setPlaying = (playing: boolean): void => {
    wantsToPlay.current = playing;
    interrupted.current = false;
    if (playing) player.current?.resume();
    else player.current?.pause();
  };

  useImperativeHandle(ref, () => ({
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seek(positionSec) {
      seeking.current = true;
      player.current?.seek(positionSec);
    },
    setVolume: (volume) => player.current?.setVolume(volume),
    load(recording) {
      // Android ignores a source equal to the failed one, so empty the player first.
      if (Platform.OS === 'android') player.current?.setSource({ uri: '' });
      player.current?.setSource(sourceOf(recording));
    },
    position: async () => (await player.current?.getCurrentPosition().catch(() => null)) ?? null,
  }));

  const onPlaybackStateChanged = ({ isPlaying, isSeeking }: OnPlaybackStateChangedData): void => {
    // The iOS lock screen drives AVPlayer behind the library's back, and on return to the app the
    // library applies its own stale pause flag. It also pauses for a moment during each seek.
    const bySeek = isSeeking || seeking.current;
    if (Platform.OS === 'ios' && !bySeek && isPlaying !== wantsToPlay.current)
      setPlaying(isPlaying);
    running.current = isPlaying;
    if (isPlaying) interrupted.current = false;
    listener.onSpeed(isPlaying ? 1 : 0);
  };

  // Android only. The library plays on through a phone call, which would count as practice.
  const onAudioFocusChanged = ({ hasAudioFocus }: OnAudioFocusChangedData): void => {
    if (hasAudioFocus && interrupted.current) setPlaying(true);
    if (hasAudioFocus || !running.current) return;
    setPlaying(false);
    interrupted.current = true;
  };

  return (
    <NativeVideo
      ref={player}
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      repeat={repeat}
      playInBackground
      playWhenInactive
      showNotificationControls
      ignoreSilentSwitch="ignore"
      preventsDisplaySleepDuringVideoPlayback={false}
      progressUpdateInterval={250}
      onProgress={({ currentTime }) => listener.onPosition(currentTime)}
      onSeek={() => (seeking.current = false)}
      onPlaybackStateChanged={onPlaybackStateChanged}
      onBuffer={({ isBuffering }) => listener.onBuffering(isBuffering)}
      // Neither platform's library pauses by itself when headphones are pulled out.
      onAudioBecomingNoisy={() => setPlaying(false)}
      onAudioFocusChanged={onAudioFocusChanged}
      onEnd={() => {
        if (!repeat) setPlaying(false);
        listener.onEnd();
      }}
      onError={listener.onError}
    />
  );
}
