import notifee from '@notifee/react-native';
import { notifeeAlerts } from '../alerts';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
// A stand-in built from Notifee's declared types. It refuses a time that has passed, as the library does.
jest.mock('@notifee/react-native', () => {
  const waiting = new Map();
  return {
    __esModule: true,
    AlarmType: { SET_AND_ALLOW_WHILE_IDLE: 1 },
    AndroidImportance: { HIGH: 4 },
    TriggerType: { TIMESTAMP: 0 },
    default: {
      onBackgroundEvent() {},
      async createChannel() {},
      getTriggerNotifications: async () => [...waiting.values()],
      cancelTriggerNotification: async id => waiting.delete(id),
      cancelAllNotifications: async () => waiting.clear(),
      async createTriggerNotification(notification, trigger) {
        if (trigger.timestamp <= Date.now()) throw new Error('The date must be in the future');
        waiting.set(notification.id, { notification, trigger });
      },
    },
  };
});

const alerts = notifeeAlerts();
const SOON = Date.now() + 3_600_000;
const alert = (id, at, title = id) => ({
  id,
  at,
  title,
  body: '',
  link: '/',
  channel: { id: 'c', name: 'C' },
});
const waiting = async () =>
  (await notifee.getTriggerNotifications())
    .map(({ notification, trigger }) => [notification.id, trigger.timestamp])
    .sort();

beforeEach(() => alerts.clear());

test('the last schedule of a group wins, and leaves other groups alone', async () => {
  await Promise.all([
    alerts.schedule('other', [alert('a', SOON)]),
    alerts.schedule('rides', [alert('a', SOON), alert('b', SOON), alert('c', SOON)]),
    alerts.schedule('rides', [alert('a', SOON + 1), alert('c', Date.now() - 1)]),
  ]);
  expect(await waiting()).toEqual([
    ['other/a', SOON],
    ['rides/a', SOON + 1],
  ]);
});

test('riders’ words reach Android as text', async () => {
  await alerts.schedule('rides', [alert('a', SOON, '<b>Tea & hills</b>')]);
  const [{ notification }] = await notifee.getTriggerNotifications();
  expect(notification.title).toBe('&lt;b&gt;Tea &amp; hills&lt;/b&gt;');
});
