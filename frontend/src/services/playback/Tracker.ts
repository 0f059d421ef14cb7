import type { Session } from '@respite/core/catalog/entities';
import type { Playthrough } from '@respite/core/practice/api';
import {
  isComplete,
  minutesPlayed,
  playedSeconds,
  secondsToComplete,
} from '@respite/core/practice/played-time';
import {
  afterLaps,
  afterReport,
  afterSeek,
  type Playhead,
  playheadAt,
  withSpeed,
} from '@respite/core/practice/playhead';
import type { QueuedCompletion } from '../../store/player';
import { completionOf, queueCompletion, savePlaythrough, sendPractice } from '../practiceQueue';

const SAVE_EVERY_MS = 5000;
const SEND_EVERY_MS = 30_000;
const SITTING_OVER_MS = 30 * 60_000;

export type Start = Pick<Playthrough, 'positionSec' | 'played'>;

/** Turns one playthrough's reports into a saved position and, once, a completion. */
export class Tracker {
  private readonly session: Session;
  private readonly onCompleted: () => void;
  private head: Playhead;
  private completion: QueuedCompletion | undefined;
  private movingSince = Date.now();
  private overAt = Infinity;
  private savedAt = Date.now();
  private sentAt = Date.now();
  private moved = false;
  private stored = Promise.resolve();

  constructor(session: Session, start: Start, onCompleted: () => void) {
    this.session = session;
    this.onCompleted = onCompleted;
    this.head = playheadAt(start.positionSec, start.played);
  }

  private get minutes(): number {
    return minutesPlayed(this.head.played, this.session.durationSec);
  }

  /** Where the first stretch that was skipped begins. */
  get firstGapSec(): number {
    const [first] = this.head.played;
    return first && first.from < 1 ? first.to : 0;
  }

  /** Completed, and then played out or left alone. Whatever is played next is a new playthrough. */
  get isOver(): boolean {
    return Boolean(this.completion) && Date.now() >= this.overAt;
  }

  setSpeed(speed: number): void {
    // Nothing is saved for a moment, in which newer progress from another device can arrive.
    if (speed > 0 && this.head.speed === 0) this.savedAt = this.movingSince = Date.now();
    this.overAt = speed > 0 ? Infinity : Math.min(this.overAt, Date.now() + SITTING_OVER_MS);
    this.head = withSpeed(this.head, speed, Date.now());
  }

  seek(positionSec: number): void {
    this.movingSince = Date.now();
    this.head = afterSeek(this.head, positionSec, this.movingSince);
    this.moved = true;
  }

  /** With `repeats`, the player starts again at each end. */
  report(positionSec: number, repeats = false): void {
    const now = Date.now();
    const { durationSec } = this.session;
    const lackedSec = secondsToComplete(durationSec) - playedSeconds(this.head.played);
    this.moved ||= positionSec !== this.head.positionSec;
    if (repeats) this.head = afterLaps(this.head, durationSec, now);
    this.head = afterReport(this.head, positionSec, now);
    if (!this.completion && isComplete(this.head.played, durationSec)) {
      // A locked phone may report only next morning. The class still belongs to last night.
      this.complete(new Date(Math.min(now, this.movingSince + lackedSec * 1000)));
    }
    this.movingSince = now;
    if (now - this.savedAt >= SAVE_EVERY_MS) this.save(now - this.sentAt >= SEND_EVERY_MS);
  }

  /** Writes what has changed to disk and, unless told not to, to the server. */
  save(send = true): void {
    this.savedAt = Date.now();
    if (this.completion && this.minutes > this.completion.minutes && send) {
      this.completion = { ...this.completion, minutes: this.minutes, playedOn: true };
      void queueCompletion(this.completion);
    } else if (!this.completion && this.moved) {
      // Only after a move: a player left paused must not outrank later progress on another device.
      this.moved = false;
      savePlaythrough(this.session.id, this.head);
    }
    if (!send) return;
    this.sentAt = this.savedAt;
    void sendPractice();
  }

  /** Leaves an unfinished playthrough at what was skipped. Settles once any completion is on disk. */
  end(): Promise<void> {
    this.setSpeed(0);
    this.overAt = Date.now();
    this.seek(this.firstGapSec);
    this.save();
    return this.stored;
  }

  private complete(at: Date): void {
    this.completion = completionOf(this.session, at, this.minutes);
    this.stored = queueCompletion(this.completion).then(this.onCompleted);
    void this.stored.then(sendPractice);
  }
}
