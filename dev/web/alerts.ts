import { partition } from 'es-toolkit/array';
import { SECOND } from '../../domain/core/time';
import type { Alerts, TimedAlert } from '../../src/types/platform';

/** By group. They last as long as the page does. */
const waiting = new Map<string, TimedAlert[]>();

export const waitingAlerts = (): TimedAlert[] => [...waiting.values()].flat();

export function browserAlerts(): Alerts {
  const shown: Notification[] = [];
  let open: ((link: string) => void) | undefined;
  const alerts: Alerts = {
    allowed: () => Promise.resolve(Notification.permission === 'granted'),
    ask: async () => (await Notification.requestPermission()) === 'granted',
    show({ id, title, body, link }) {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => open?.(link);
      shown.push(notification);
      return Promise.resolve();
    },
    schedule(group, timed) {
      waiting.set(
        group,
        timed.filter(({ at }) => at > Date.now()),
      );
      return Promise.resolve();
    },
    clear() {
      waiting.clear();
      return Promise.resolve(shown.splice(0).forEach(notification => notification.close()));
    },
    onOpen(listener) {
      open = listener;
      return () => (open = undefined);
    },
  };
  setInterval(() => {
    for (const [group, timed] of waiting) {
      const [due, later] = partition(timed, ({ at }) => at <= Date.now());
      waiting.set(group, later);
      due.forEach(alert => void alerts.show(alert));
    }
  }, SECOND);
  return alerts;
}
