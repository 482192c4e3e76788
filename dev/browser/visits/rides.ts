import type { RidesRoutes } from '../../../src/types/routes/rides';
import { DEMO_ROUTES } from '../../seed/rides/routes';
import { shifted } from '../../seed/rides/tracks';
import { rideAlong, setLocation } from '../riding';
import type { Visit, Visits } from './visit';

const [MIAOFENG] = DEMO_ROUTES;

const recordRide: NonNullable<Visit['steps']> = async (page, { rides }) => {
  await setLocation(page, { signal: false });
  await page.getByRole('button', { name: rides.recorder.start }).click();
  await page.getByRole('button', { name: rides.recorder.pause }).waitFor();
  await rideAlong(page, MIAOFENG?.line ?? [], { kmh: 48, swing: 0.4 });
  await page.getByText(/^0:[1-9]\d:\d\d$/).waitFor();
};

// A visit that leaves something on the phone has an account to itself, since each account's visits share one.
export const ridesVisits: Visits<RidesRoutes> = {
  Rides: { path: '/rides', as: 'rider' },
  Recorder: { path: '/record', as: 'rider' },
  'Recorder.riding': { path: '/record', as: 'azhe', steps: recordRide },
  'Recorder.foregroundOnly': {
    path: '/record',
    as: 'qiqi',
    async steps(page, { rides }) {
      await setLocation(page, { access: 'foreground' });
      await page.getByRole('button', { name: rides.recorder.start }).click();
    },
  },
  FinishRide: {
    path: '/record',
    as: 'haitao',
    async steps(page, words) {
      await recordRide(page, words);
      await page.getByRole('button', { name: words.rides.recorder.stop }).click();
      await page.getByText(words.rides.report.moving).waitFor();
    },
  },
  MyRides: { path: '/me/rides', as: 'rider' },
  Ride: { path: '/me/rides/demo-1', as: 'rider' },
  RidingRoutes: { path: '/routes' },
  'RidingRoutes.nearby': {
    path: '/routes',
    steps: (page, { rides }) => page.getByRole('tab', { name: rides.routes.nearby }).click(),
  },
  RidingRoute: { path: '/routes/miaofeng', as: 'rider' },
  'RidingRoute.atLandmark': {
    path: '/routes/miaofeng',
    as: 'tiezi',
    steps: page =>
      setLocation(page, { position: MIAOFENG?.line.map(point => shifted(point, 150, 0))[0] }),
  },
  Leaderboard: { path: '/leaderboard', as: 'rider' },
};
