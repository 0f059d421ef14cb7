import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';
import { Platform } from 'react-native';

// The library's own enums and validators, so that a wrong option or a past time throws here too.
const real = (path: string) => jest.requireActual(`@notifee/react-native/dist/${path}`);
export const { AlarmType, TriggerType } = real('types/Trigger');
export const { EventType } = real('types/Notification');
export const { AndroidForegroundServiceType, AndroidImportance } = real(
  'types/NotificationAndroid',
);
const validateTrigger = real('validators/validateTrigger').default;
const validateNotification = real('validators/validateNotification').default;
const validateChannel = real('validators/validateAndroidChannel').default;

type Listener = (event: Event) => unknown;
const INEXACT = [AlarmType.SET, AlarmType.SET_AND_ALLOW_WHILE_IDLE];

const pending = new Map<string, { notification: Notification; timestamp: number }>();
const channels = new Set<string>();
const listeners: { foreground?: Listener; background?: Listener } = {};
let launchedBy: Notification | undefined;
let service: Notification | undefined;

/** The phone's side, for tests. Like Android, it never moves a trigger when the zone changes. */
export const notificationCentre = {
  scheduled: () => [...pending.values()].sort((a, b) => a.timestamp - b.timestamp),
  foregroundService: () => service,
  /** What is due comes up, with the app in the background. */
  async deliver() {
    for (const [id, { notification, timestamp }] of pending) {
      if (timestamp > Date.now()) continue;
      pending.delete(id);
      await listeners.background?.({ type: EventType.DELIVERED, detail: { notification } });
    }
  },
  async tap(notification: Notification, app: 'foreground' | 'background' | 'closed') {
    if (app === 'closed' && Platform.OS === 'android') launchedBy = notification;
    else
      await listeners[app === 'closed' ? 'foreground' : app]?.({
        type: EventType.PRESS,
        detail: { notification },
      });
  },
};

/** Android drops what it has no channel for, and says nothing. */
const hasChannel = ({ android }: Notification) =>
  Platform.OS === 'ios' || channels.has(android?.channelId ?? '');

export default {
  async createChannel(channel: unknown) {
    channels.add(validateChannel(channel).id);
  },
  async createTriggerNotification(input: Notification, trigger: TimestampTrigger) {
    const notification = validateNotification(input);
    const { timestamp, alarmManager } = validateTrigger(trigger);
    // So does it drop an exact alarm, for which we hold no permission.
    const allowed = Platform.OS === 'ios' || INEXACT.includes(alarmManager?.type);
    if (allowed && hasChannel(notification))
      pending.set(notification.id, { notification, timestamp });
  },
  getTriggerNotificationIds: async () => [...pending.keys()],
  cancelTriggerNotifications: async (ids: string[]) => ids.forEach((id) => pending.delete(id)),
  cancelAllNotifications: async () => pending.clear(),
  async displayNotification(input: Notification) {
    const notification = validateNotification(input);
    if (notification.android?.asForegroundService && hasChannel(notification))
      service = notification;
  },
  async stopForegroundService() {
    service = undefined;
  },
  registerForegroundService: jest.fn(),
  onForegroundEvent: (listener: Listener) => (listeners.foreground = listener),
  onBackgroundEvent: (listener: Listener) => (listeners.background = listener),
  async getInitialNotification() {
    const notification = launchedBy;
    launchedBy = undefined;
    return notification ? { notification } : null;
  },
};
