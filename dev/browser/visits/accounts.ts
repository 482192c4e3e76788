import type { AccountsRoutes } from '../../../src/types/routes/accounts';
import type { Visits } from './visit';

export const accountsVisits: Visits<AccountsRoutes> = {
  Me: { path: '/me', as: 'rider' },
  'Me.staff': { path: '/me', as: 'staff' },
  'Me.signedOut': { path: '/me' },
  SignIn: { path: '/sign-in' },
  'SignIn.password': { path: '/sign-in', steps: page => page.getByRole('tab').last().click() },
  EditProfile: { path: '/me/profile', as: 'rider' },
  Security: { path: '/me/security', as: 'rider' },
  VerifyEmail: { path: '/me/security/email', as: 'rider' },
  AddPhone: { path: '/me/security/phone', as: 'rider' },
  SetPassword: { path: '/password' },
  DeleteAccount: { path: '/me/delete', as: 'rider' },
  Garage: { path: '/me/bikes', as: 'rider' },
  EditBike: { path: '/me/bikes/edit?bikeId=demo-0', as: 'rider' },
  Favourites: { path: '/me/favourites', as: 'rider' },
  Drafts: { path: '/me/drafts', as: 'rider' },
  Settings: { path: '/settings', as: 'rider' },
  Terms: { path: '/terms' },
  Privacy: { path: '/privacy' },
  Inbox: { path: '/inbox', as: 'rider' },
};
