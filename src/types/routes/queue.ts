export type QueueRoutes = {
  StaffQueue: { tab?: string } | undefined;
};
