import { t } from 'i18next';
import { reportCrash } from '../../device/crashReports';
import { notifications } from '../../device/notifications';

export const SLEEP_TIMER_MINUTES = [5, 10, 15, 30, 45, 60] as const;

const FADE_MS = 30_000;
/** Late enough that a timer which ran out by itself has cancelled the alarm. */
const ALARM_LATE_MS = 5000;

interface Player {
  setVolume: (volume: number) => void;
  onChange: (deadline: number | null) => void;
  onDue: () => void;
  /** Asks the player for a report, which leads to `check`. */
  reconcile: () => Promise<void>;
}

/**
 * A deadline checked at each report, because timers stop on a locked Android phone. Reports may
 * stop too, so an alarm asks for one.
 */
export class SleepTimer {
  minutes: number | null = null;
  private readonly player: Player;
  private deadline: number | null = null;

  constructor(player: Player) {
    this.player = player;
  }

  set(minutes: number | null): void {
    if (!minutes && !this.deadline) return;
    this.minutes = minutes;
    this.deadline = minutes && Date.now() + minutes * 60_000;
    this.player.setVolume(1);
    this.player.onChange(this.deadline);
    const alarm = this.deadline && {
      at: new Date(this.deadline + ALARM_LATE_MS),
      title: t('player:sleep.ended'),
      body: t('player:sleep.goodNight'),
      path: '/home',
      onTime: this.player.reconcile,
    };
    notifications
      .setAlarm({ id: 'sleep', name: t('player:sleep.timer') }, alarm || null)
      .catch(reportCrash);
  }

  /** If it ran out during a pause, it must not stop whoever now presses play. */
  resumeAfter(pausedAt: number): void {
    if (this.deadline && this.deadline >= pausedAt && this.deadline <= Date.now()) this.set(null);
  }

  check(): void {
    if (!this.deadline) return;
    const left = (this.deadline - Date.now()) / FADE_MS;
    // On iOS, each change of volume sets up the audio session again.
    if (left >= 1) return;
    // Along a curve, because the ear hears a straight fade as a sudden drop at its end.
    if (left > 0) return this.player.setVolume(left ** 2);
    this.player.onDue();
    this.set(null);
  }
}
