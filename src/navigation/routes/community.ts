import { BlockedRidersScreen } from '../../screens/community/BlockedRidersScreen';
import { CircleScreen } from '../../screens/community/CircleScreen';
import { CirclesScreen } from '../../screens/community/CirclesScreen';
import { EditGroupScreen } from '../../screens/community/EditGroupScreen';
import { GroupRideChatScreen } from '../../screens/community/GroupRideChatScreen';
import { GroupRideScreen } from '../../screens/community/GroupRideScreen';
import { GroupRidesScreen } from '../../screens/community/GroupRidesScreen';
import { JoinedRidesScreen } from '../../screens/community/JoinedRidesScreen';
import { PlanRideScreen } from '../../screens/community/PlanRideScreen';
import { PostScreen } from '../../screens/community/PostScreen';
import { RiderScreen } from '../../screens/community/RiderScreen';
import { WritePostScreen } from '../../screens/community/WritePostScreen';
import type { CommunityRoutes } from '../../types/routes/community';
import type { RouteTable } from '../routeTable';

export const communityRoutes: RouteTable<CommunityRoutes> = {
  Circles: { screen: CirclesScreen, path: 'circles' },
  Circle: { screen: CircleScreen, path: 'circles/:circleId' },
  EditGroup: { screen: EditGroupScreen, path: 'groups/edit', access: 'verified' },
  WritePost: { screen: WritePostScreen, path: 'circles/:circleId/write', access: 'verified' },
  Post: { screen: PostScreen, path: 'posts/:postId' },
  Rider: { screen: RiderScreen, path: 'riders/:uid' },
  BlockedRiders: { screen: BlockedRidersScreen, path: 'settings/blocked', access: 'rider' },
  GroupRides: { screen: GroupRidesScreen, path: 'group-rides' },
  JoinedRides: { screen: JoinedRidesScreen, path: 'me/group-rides', access: 'rider' },
  GroupRide: { screen: GroupRideScreen, path: 'group-rides/:eventId' },
  GroupRideChat: {
    screen: GroupRideChatScreen,
    path: 'group-rides/:eventId/chat',
    access: 'rider',
  },
  PlanRide: { screen: PlanRideScreen, path: 'organise', access: 'verified' },
};
