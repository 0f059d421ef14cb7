import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Channel, Notice, Notifications } from './notifications.types';
import { takingTurns } from './turns';

/** Notifee throws on a time that is past when it gets to it. */
const MIN_LEAD_MS = 2000;

const AUDIBLE = { sound: 'default' };
const SILENT = { importance: AndroidImportance.LOW, vibration: false };

let listener: ((path: string) => void) | undefined;
let unopenedPath: string | undefined;
let alarm: { channel: Channel; onTime: () => Promise<void> } | null = null;

/** A change takes many native calls, and two changes must not interleave theirs. */
const inTurn = takingTurns('notifications');

function open(notification: Notification | undefined): void {
  const path = notification?.data?.path;
  if (typeof path !== 'string') return;
  if (listener) listener(path);
  else unopenedPath = path;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) open(detail.notification);
  const channelId = detail.notification?.android?.channelId;
  // Sent even when the member has turned notifications off.
  if (type === EventType.DELIVERED && channelId === alarm?.channel.id) await alarm?.onTime();
}

function notificationOf(channel: Channel, { title, body, path }: Omit<Notice, 'at'>): Notification {
  return {
    title,
    body,
    data: { path },
    // Without a press action, a tap on Android does nothing.
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function replace(
  channel: Channel,
  notices: Notice[],
  manner: object = AUDIBLE,
): Promise<void> {
  const scheduled = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(scheduled.filter((id) => id.startsWith(channel.id)));
  await notifee.createChannel({ ...channel, ...manner });
  for (const [index, notice] of notices.entries()) {
    if (+notice.at < Date.now() + MIN_LEAD_MS) continue;
    await notifee.createTriggerNotification(
      { id: `${channel.id}-${index}`, ...notificationOf(channel, notice) },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: +notice.at,
        // The default is an exact alarm, which Notifee drops silently without a special permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
}

async function startMicrophoneService(channel: Channel, notice: Omit<Notice, 'at'>): Promise<void> {
  const notification = notificationOf(channel, notice);
  await notifee.createChannel({ ...channel, ...SILENT });
  await notifee.displayNotification({
    ...notification,
    id: channel.id,
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      ongoing: true,
      autoCancel: false,
    },
  });
}

// Android may start the app with no screen to deliver these, so index.js loads this module.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
// The service lives until this promise settles or it is stopped, and we always stop it.
notifee.registerForegroundService(() => new Promise(() => undefined));

export const notifications: Notifications = {
  available: true,

  schedule: (channel, notices) => inTurn(() => replace(channel, notices)),

  async setAlarm(channel, next) {
    // iOS runs the timers of an app that is playing sound.
    if (Platform.OS !== 'android') return;
    alarm = next && { channel, onTime: next.onTime };
    await inTurn(() => replace(channel, next ? [next] : [], SILENT));
  },

  cancelAll: () => inTurn(() => notifee.cancelAllNotifications()),

  onOpen(next) {
    listener = next;
    if (unopenedPath) next(unopenedPath);
    unopenedPath = undefined;
    // iOS reports the tap that started the app as an ordinary event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => open(initial?.notification));
    }
    return () => {
      listener = undefined;
    };
  },

  async holdMicrophone(channel, notice) {
    // On iOS the `audio` background mode does this.
    if (Platform.OS !== 'android') return async () => undefined;
    await startMicrophoneService(channel, notice);
    return () => notifee.stopForegroundService();
  },
};
