import { HOUR } from '../../../domain/core/time';
import { checkIn } from '../../../domain/rides/route';
import { uploadRide } from '../../../domain/rides/track';
import { backdated, newRoute, rideBy } from '../../support/rides';

export const access = {
  'rides.upload': 'rider',
  'rides.delete': 'rider',
  'rides.standings': 'rider',
  'rides.setListed': 'rider',
  'rides.checkIn': 'rider',
};

export async function useEverything({ server, call, read }, leaver, other) {
  const [landmark] = (await newRoute(server)).landmarks;
  for (const rider of [leaver, other]) {
    await call(await backdated(server, rider), uploadRide, rideBy(rider, 2, server.now() - HOUR));
    await call(rider, checkIn, {
      checkpointId: landmark.id,
      position: landmark,
      requestId: 'first',
    });
  }
  return async () => {
    expect(await read(`rideTotals/all_${other.uid}`)).toMatchObject({ rides: 1 });
    expect(await read(`checkpoints/${landmark.id}`)).toMatchObject({ checkInCount: 2 });
  };
}
