import { FinishRideScreen } from '../../screens/rides/FinishRideScreen';
import { LeaderboardScreen } from '../../screens/rides/LeaderboardScreen';
import { MyRidesScreen } from '../../screens/rides/MyRidesScreen';
import { RecorderScreen } from '../../screens/rides/RecorderScreen';
import { RideScreen } from '../../screens/rides/RideScreen';
import { RidesScreen } from '../../screens/rides/RidesScreen';
import { RidingRouteScreen } from '../../screens/rides/RidingRouteScreen';
import { RidingRoutesScreen } from '../../screens/rides/RidingRoutesScreen';
import type { RidesRoutes } from '../../types/routes/rides';
import type { RouteTable } from '../routeTable';

export const ridesRoutes: RouteTable<RidesRoutes> = {
  Rides: { screen: RidesScreen, path: 'rides' },
  Recorder: { screen: RecorderScreen, path: 'record', access: 'rider' },
  FinishRide: { screen: FinishRideScreen, path: 'record/summary', access: 'rider' },
  MyRides: { screen: MyRidesScreen, path: 'me/rides', access: 'rider' },
  Ride: { screen: RideScreen, path: 'me/rides/:rideId', access: 'rider' },
  RidingRoutes: { screen: RidingRoutesScreen, path: 'routes' },
  RidingRoute: { screen: RidingRouteScreen, path: 'routes/:routeId' },
  Leaderboard: { screen: LeaderboardScreen, path: 'leaderboard' },
};
