import { type Ref, useEffect, useImperativeHandle, useState } from 'react';
import { Platform } from 'react-native';
import type { ReactVideoProps, ReactVideoSource } from 'react-native-video';

/** The native player, as the library's Swift and Java drive it. Tests move it with `run`. */
export class FakePlayer {
  static mounted: FakePlayer | undefined;
  props: ReactVideoProps;
  source!: ReactVideoSource;
  positionSec = 0;
  playing = false;
  volume = 1;
  /** The library's own flag, which the lock screen does not change. */
  private paused = false;

  constructor(props: ReactVideoProps) {
    this.props = props;
  }

  readonly commands = {
    pause: () => this.setPlaying(!(this.paused = true)),
    resume: () => this.setPlaying(!(this.paused = false)),
    setVolume: (volume: number) => {
      this.volume = volume;
      this.applyFlag();
    },
    getCurrentPosition: async () => this.positionSec,
    seek: (seekTime: number) => {
      const [left, wasPlaying] = [this.positionSec, this.playing];
      this.setPlaying(false);
      this.positionSec = seekTime;
      // A report made before the seek is still on its way.
      this.later(() => this.reportProgress(left));
      this.later(() => this.props.onSeek?.({ currentTime: seekTime, seekTime }));
      this.setPlaying(wasPlaying);
    },
    setSource: (source: ReactVideoSource) => {
      this.source = source;
      this.positionSec = (source.startPosition ?? 0) / 1000;
      if (!source.uri) return;
      this.setPlaying(!this.paused);
      this.later(() => this.props.onBuffer?.({ isBuffering: false }));
    },
  };

  /** One step of time. With `silent`, no event reaches JavaScript. */
  run(seconds: number, durationSec: number, silent = false): void {
    if (!this.playing) return;
    this.positionSec = Math.min(this.positionSec + seconds, durationSec);
    if (!silent) this.reportProgress(this.positionSec);
    if (this.positionSec < durationSec) return;
    if (this.props.repeat) this.positionSec = 0;
    else if (silent) this.playing = false;
    else this.setPlaying(false);
    if (!silent) this.props.onEnd?.();
  }

  /** iOS announces no seek for these. */
  lockScreenSkip(bySec: number): void {
    this.reportProgress((this.positionSec += bySec));
  }

  lockScreenPause(): void {
    this.setPlaying(false);
  }

  /** iOS does this on return to the app, and with each change of volume. */
  applyFlag(): void {
    if (Platform.OS === 'ios') this.setPlaying(!this.paused);
  }

  setStalled(isBuffering: boolean): void {
    this.later(() => this.props.onBuffer?.({ isBuffering }));
    this.setPlaying(!isBuffering && !this.paused);
  }

  fail(): void {
    this.props.onError?.({ error: { errorString: 'Response code: 403' } });
    this.setPlaying(false);
  }

  private reportProgress(currentTime: number): void {
    this.props.onProgress?.({ currentTime, playableDuration: 0, seekableDuration: 0 });
  }

  private setPlaying(isPlaying: boolean): void {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.later(() => this.props.onPlaybackStateChanged?.({ isPlaying, isSeeking: false }));
  }

  private later(emit: () => void): void {
    void Promise.resolve().then(emit);
  }
}

export default function Video({ ref, ...props }: ReactVideoProps & { ref: Ref<unknown> }): null {
  const [player] = useState(() => new FakePlayer(props));
  player.props = props;
  useImperativeHandle(ref, () => player.commands);
  useEffect(() => {
    FakePlayer.mounted = player;
    player.commands.setSource(player.props.source as ReactVideoSource);
    return () => (FakePlayer.mounted = undefined);
  }, [player]);
  return null;
}
