import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { escape } from 'es-toolkit/string/escape';
import { Platform } from 'react-native';
import { createSerialQueue } from '../domain/core/serialQueue';
import type { Alerts, LocalAlert, TimedAlert } from '../src/types/platform';

const isAllowed = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android, Notifee reads a title and a body as HTML, and riders write some of their words. */
const asText = (words: string): string => (Platform.OS === 'android' ? escape(words) : words);

async function prepared({ id, title, body, link, channel }: LocalAlert): Promise<Notification> {
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { link },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  };
}

async function reschedule(prefix: string, alerts: readonly TimedAlert[]): Promise<void> {
  const wanted = alerts.map(alert => ({ ...alert, id: prefix + alert.id }));
  // Android may hold an alarm back for some minutes, so one whose time is unchanged is left waiting.
  for (const {
    notification: { id = '' },
    trigger,
  } of await notifee.getTriggerNotifications()) {
    const at = 'timestamp' in trigger && Number(trigger.timestamp);
    if (id.startsWith(prefix) && !wanted.some(alert => alert.id === id && alert.at === at))
      await notifee.cancelTriggerNotification(id);
  }
  for (const alert of wanted) {
    const notification = await prepared(alert);
    if (alert.at > Date.now())
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: alert.at,
        // It wakes a dozing phone, and needs no permission for exact alarms.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
  }
}

/** Call it from the entry: Notifee wants its background handler before any screen exists. */
export function notifeeAlerts(): Alerts {
  let open: ((link: string) => void) | undefined;
  const enqueue = createSerialQueue();
  const follow = (notification: Notification | undefined): void => {
    const link = notification?.data?.link;
    if (typeof link === 'string') open?.(link);
  };
  const onEvent = ({ type, detail }: Event): void => {
    if (type === EventType.PRESS) follow(detail.notification);
  };
  notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));

  return {
    allowed: async () => isAllowed(await notifee.getNotificationSettings()),
    ask: async () => isAllowed(await notifee.requestPermission()),
    show: async alert => void (await notifee.displayNotification(await prepared(alert))),
    schedule: (group, alerts) => enqueue(() => reschedule(`${group}/`, alerts)),
    clear: () => notifee.cancelAllNotifications(),
    onOpen(listener) {
      open = listener;
      void notifee.getInitialNotification().then(initial => follow(initial?.notification));
      return notifee.onForegroundEvent(onEvent);
    },
  };
}
