export interface Notice {
  at: Date;
  /** Shows on the lock screen, so it must be discreet. */
  title: string;
  body: string;
  /** The link that a tap opens, as the navigator's linking knows it: `/appointments/ID`. */
  path: string;
}

interface Alarm extends Notice {
  onTime: () => Promise<void>;
}

/** One of Android's channels, which people can silence one by one under `name`. */
export interface Channel {
  id: 'practice' | 'appointments' | 'call' | 'sleep';
  name: string;
}

export interface Notifications {
  /** False in a browser, where the rest does nothing. */
  available: boolean;
  /** Replaces all that is scheduled on the channel. Times already past are left out. */
  schedule: (channel: Channel, notices: Notice[]) => Promise<void>;
  /**
   * Wakes the app on a locked Android phone, with a silent notice. Android may be some minutes late.
   * There is one alarm, which this replaces.
   */
  setAlarm: (channel: Channel, alarm: Alarm | null) => Promise<void>;
  /** For sign-out: removes everything, scheduled or shown. */
  cancelAll: () => Promise<void>;
  /** Reports taps, including one that started the app. Returns a function that stops listening. */
  onOpen: (listener: (path: string) => void) => () => void;
  /**
   * Keeps the microphone live while Android has the app in the background. Call it in the
   * foreground, once the microphone is granted. Resolves to a function that lets go.
   */
  holdMicrophone: (channel: Channel, notice: Omit<Notice, 'at'>) => Promise<() => Promise<void>>;
}
