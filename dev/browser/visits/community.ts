import type { CommunityRoutes } from '../../../src/types/routes/community';
import type { Visits } from './visit';

const GROUP = '/circles/west-hills';

export const communityVisits: Visits<CommunityRoutes> = {
  Circles: { path: '/circles' },
  'Circles.joined': { path: '/circles?tab=joined', as: 'rider' },
  'Circles.noneJoined': { path: '/circles?tab=joined' },
  'Circles.directory': { path: '/circles?tab=circles', as: 'rider' },
  'Circles.groups': { path: '/circles?tab=groups', as: 'rider' },
  Circle: { path: '/circles/cfmoto-450sr' },
  'Circle.rides': {
    path: GROUP,
    as: 'rider',
    steps: (page, words) => page.getByRole('tab', { name: words.community.tabs.rides }).click(),
  },
  'Circle.members': {
    path: GROUP,
    steps: (page, words) => page.getByRole('tab', { name: words.community.tabs.members }).click(),
  },
  EditGroup: { path: '/groups/edit', as: 'rider' },
  WritePost: { path: '/circles/beginners/write', as: 'rider' },
  Post: { path: '/posts/demo-0', as: 'seller' },
  'Post.hidden': { path: '/posts/demo-hidden', as: 'pedlar' },
  'Post.report': {
    path: '/posts/demo-1',
    as: 'rider',
    async steps(page, words) {
      await page.getByRole('button', { name: words.safety.menu }).first().click();
      await page.getByRole('button', { name: words.safety.report.post }).click();
    },
  },
  Rider: { path: '/riders/alan' },
  BlockedRiders: { path: '/settings/blocked', as: 'rider' },
  GroupRides: { path: '/group-rides', as: 'rider' },
  JoinedRides: { path: '/me/group-rides', as: 'rider' },
  GroupRide: { path: '/group-rides/demo-open', as: 'rider' },
  'GroupRide.full': { path: '/group-rides/demo-full' },
  GroupRideChat: { path: '/group-rides/demo-open/chat', as: 'rider' },
  PlanRide: { path: '/organise', as: 'rider' },
  'PlanRide.time': {
    path: '/organise?eventId=demo-open',
    as: 'rider',
    steps: (page, words) =>
      page.getByRole('button', { name: `${words.groupRides.form.time}:` }).click(),
  },
  'StaffQueue.reports': { path: '/staff?tab=reports', as: 'staff' },
  'EditEntry.circle': { path: '/staff/entries/circle/edit?id=cfmoto-450sr', as: 'staff' },
};
