import type { QueueRoutes } from '../../../src/types/routes/queue';
import type { Visits } from './visit';

export const queueVisits: Visits<QueueRoutes> = {
  StaffQueue: { path: '/staff', as: 'staff' },
  'StaffQueue.disputes': { path: '/staff?tab=disputes', as: 'staff' },
};
