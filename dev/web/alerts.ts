import type { Alerts } from '../../src/types/platform';

export function browserAlerts(): Alerts {
  const shown: Notification[] = [];
  let open: ((link: string) => void) | undefined;
  return {
    allowed: () => Promise.resolve(Notification.permission === 'granted'),
    ask: async () => (await Notification.requestPermission()) === 'granted',
    show({ id, title, body, link }) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => open?.(link);
      shown.push(notification);
      return Promise.resolve();
    },
    clear: () => Promise.resolve(shown.splice(0).forEach(notification => notification.close())),
    onOpen(listener) {
      open = listener;
      return () => (open = undefined);
    },
  };
}
