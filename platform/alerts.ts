import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import type { Alerts } from '../src/types/platform';

const isAllowed = ({ authorizationStatus }: NotificationSettings): boolean =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Call it from the entry: Notifee wants its background handler before any screen exists. */
export function notifeeAlerts(): Alerts {
  let open: ((link: string) => void) | undefined;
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
    async show({ id, title, body, link, channel }) {
      await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
      await notifee.displayNotification({
        id,
        title,
        body,
        data: { link },
        android: {
          channelId: channel.id,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },
    clear: () => notifee.cancelAllNotifications(),
    onOpen(listener) {
      open = listener;
      void notifee.getInitialNotification().then(initial => follow(initial?.notification));
      return notifee.onForegroundEvent(onEvent);
    },
  };
}
