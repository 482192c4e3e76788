export type RidesRoutes = {
  Rides: undefined;
  Recorder: undefined;
  FinishRide: undefined;
  MyRides: undefined;
  Ride: { rideId: string };
  RidingRoutes: undefined;
  RidingRoute: { routeId: string };
  Leaderboard: undefined;
};
