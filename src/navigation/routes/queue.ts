import { StaffQueueScreen } from '../../screens/queue/StaffQueueScreen';
import type { QueueRoutes } from '../../types/routes/queue';
import type { RouteTable } from '../routeTable';

export const queueRoutes: RouteTable<QueueRoutes> = {
  StaffQueue: { screen: StaffQueueScreen, path: 'staff', access: 'staff' },
};
