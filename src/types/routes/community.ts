export type CommunityRoutes = {
  Circles: { tab?: string } | undefined;
  Circle: { circleId: string };
  EditGroup: { circleId?: string } | undefined;
  WritePost: { circleId: string };
  Post: { postId: string };
  Rider: { uid: string };
  BlockedRiders: undefined;
  GroupRides: undefined;
  JoinedRides: undefined;
  GroupRide: { eventId: string };
  GroupRideChat: { eventId: string };
  PlanRide: { eventId?: string; circleId?: string } | undefined;
};
