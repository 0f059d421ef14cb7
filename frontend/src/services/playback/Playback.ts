import type { Session } from '@respite/core/catalog/entities';
import type { VideoControls, VideoListener } from '../../device/video.types';
import { Position } from './Position';
import { SleepTimer } from './SleepTimer';
import { forgetStream, recordingOf, sourceOf, startElsewhere, startOf, streamOf } from './sources';
import { failedWith, isRunning, type Observer, openingState, type PlaybackState } from './state';
import { type Start, Tracker } from './Tracker';

const MAX_RELOADS = 2;
/** Long enough to have gone on with the session on another device. */
const LONG_PAUSE_MS = 30_000;

/** One session in the player. It lives outside React, which stops on a locked Android phone. */
export class Playback {
  private state: PlaybackState;
  private readonly observer: Observer;
  private video: VideoControls | null = null;
  private tracker: Tracker | undefined;
  private readonly position = new Position((sec) => this.observer.onPosition(sec));
  private statusSince = Date.now();
  private speed = 0;
  private buffering = true;
  private wanted = true;
  private reloads = 0;
  private failedSec = 0;
  private atEnd = false;
  private closed = false;

  constructor(session: Session, observer: Observer) {
    this.observer = observer;
    this.state = openingState(session);
  }

  readonly attach = (video: VideoControls | null): void => void (this.video = video);

  readonly listener: VideoListener = {
    onPosition: (positionSec) => this.report(positionSec),
    onSpeed: (speed) => {
      this.speed = speed;
      // The lock screen can start the player too.
      if (speed > 0) this.goOn();
      this.tracker?.setSpeed(speed);
      if (speed === 0) void this.catchUp();
      this.settle();
    },
    onBuffering: (buffering) => {
      this.buffering = buffering;
      this.settle();
    },
    onEnd: () => this.end(),
    onError: () => void this.recover(),
  };

  readonly sleepTimer = new SleepTimer({
    setVolume: (volume) => this.video?.setVolume(volume),
    onChange: (sleepAt) => this.update({ sleepAt }),
    onDue: () => this.pause(),
    reconcile: () => this.catchUp(),
  });

  async open(): Promise<void> {
    this.position.move(0);
    this.update({ status: 'loading', failure: null });
    try {
      const asked = this.state.session;
      const [{ uri, session }, start] = await Promise.all([sourceOf(asked), startOf(asked)]);
      if (this.closed) return;
      this.track(session, start);
      this.position.move(start.positionSec);
      this.update({ session, first: recordingOf(session, uri, start.positionSec) });
    } catch (error) {
      this.update(failedWith(error));
    }
  }

  canGoOn({ id }: Session): boolean {
    return id === this.state.session.id && !this.atEnd;
  }

  play(): void {
    this.goOn();
    if (this.state.status !== 'failed') return this.video?.play();
    this.reloads = 0;
    void (this.state.first ? this.reload() : this.open());
  }

  pause(): void {
    if (!this.video) return;
    this.wanted = false;
    this.video.pause();
    this.settle();
  }

  seek(toSec: number): void {
    const target = Math.max(0, Math.min(toSec, this.state.session.durationSec));
    if (!this.video || target === this.position.sec) return;
    // Both phones stop for a moment during a seek, which should not look like a pause.
    this.buffering ||= this.speed > 0;
    this.tracker?.seek(target);
    this.video.seek(target);
    this.position.move(target);
  }

  skip(bySec: number): void {
    this.seek(this.position.sec + bySec);
  }

  /** Asks the player where it is, since progress events may stop in the background. */
  async reconcile(): Promise<void> {
    const positionSec = await this.video?.position();
    if (positionSec != null) this.report(positionSec);
  }

  async catchUp(): Promise<void> {
    await this.reconcile();
    this.tracker?.save();
  }

  close(): void {
    this.video?.pause();
    this.tracker?.save();
    this.tracker = undefined;
    this.closed = true;
    this.sleepTimer.set(null);
  }

  private track(session: Session, start: Start): void {
    this.tracker = new Tracker(session, start, () => this.update({ completed: true }));
  }

  private async followOtherDevice(): Promise<void> {
    const start = await startElsewhere(this.state.session);
    if (!start || !this.tracker) return;
    this.track(this.state.session, start);
    this.tracker.setSpeed(this.speed);
    this.update({ completed: false });
    this.seek(start.positionSec);
  }

  private goOn(): void {
    this.wanted = true;
    if (!isRunning(this.state)) {
      this.sleepTimer.resumeAfter(this.statusSince);
      if (Date.now() - this.statusSince >= LONG_PAUSE_MS) void this.followOtherDevice();
    }
    if (this.tracker?.isOver) {
      this.tracker.save();
      this.track(this.state.session, { positionSec: this.position.sec, played: [] });
      this.update({ completed: false });
    } else if (!this.atEnd) return;
    if (this.atEnd) this.update({ status: 'paused' });
    this.atEnd = false;
    this.seek(this.tracker?.firstGapSec ?? 0);
  }

  private report(positionSec: number): void {
    if (this.closed || this.atEnd || this.state.status === 'failed') return;
    const repeats = this.state.sleepAt !== null;
    this.sleepTimer.check();
    if (this.position.isStale(positionSec)) return;
    if (positionSec > this.position.sec && this.speed > 0) {
      // Only past the fault, or a broken spot in a file would reload for ever.
      if (positionSec > this.failedSec + 1) this.reloads = 0;
      this.listener.onBuffering(false);
    }
    this.tracker?.report(positionSec, repeats);
    this.position.accept(positionSec);
  }

  private end(): void {
    const repeats = this.state.sleepAt !== null;
    this.report(this.state.session.durationSec);
    if (repeats) return;
    this.atEnd = true;
    // The finish waits for the completion to reach the disk, or it would first say "skipped".
    void this.tracker?.end().then(() => this.update({ status: 'ended' }));
  }

  /** An expired link and a dropped connection look alike, and a fresh link mends both. */
  private async recover(): Promise<void> {
    const wasRunning = isRunning(this.state);
    await this.catchUp();
    this.tracker?.setSpeed((this.speed = 0));
    this.failedSec = this.position.sec;
    // Loading again would start a paused player by itself.
    if (wasRunning && this.reloads++ < MAX_RELOADS) return this.reload();
    this.update({ status: 'failed', failure: wasRunning ? 'unplayable' : 'interrupted' });
  }

  private async reload(): Promise<void> {
    this.buffering = true;
    this.update({ status: 'loading', failure: null });
    try {
      const { session } = this.state;
      forgetStream(session);
      // The second try passes over a download, which may be what is broken.
      const uri = this.reloads > 1 ? await streamOf(session) : (await sourceOf(session)).uri;
      if (this.closed) return;
      this.position.move(this.position.sec, 0);
      this.video?.load(recordingOf(session, uri, this.position.sec));
      this.video?.[this.wanted ? 'play' : 'pause']();
    } catch (error) {
      this.update(failedWith(error));
    }
  }

  private settle(): void {
    if (this.atEnd || this.state.status === 'failed') return;
    const moving = this.speed > 0 ? 'playing' : 'paused';
    const status = this.buffering && this.wanted ? 'loading' : moving;
    if (status !== this.state.status) this.update({ status });
  }

  private update(change: Partial<PlaybackState>): void {
    if (change.status) this.statusSince = Date.now();
    if (!this.closed) this.observer.onState((this.state = { ...this.state, ...change }));
  }
}
