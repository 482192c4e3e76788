import { AddPhoneScreen } from '../../screens/accounts/AddPhoneScreen';
import { DeleteAccountScreen } from '../../screens/accounts/DeleteAccountScreen';
import { DraftsScreen } from '../../screens/accounts/DraftsScreen';
import { EditBikeScreen } from '../../screens/accounts/EditBikeScreen';
import { EditProfileScreen } from '../../screens/accounts/EditProfileScreen';
import { FavouritesScreen } from '../../screens/accounts/FavouritesScreen';
import { GarageScreen } from '../../screens/accounts/GarageScreen';
import { PrivacyScreen, TermsScreen } from '../../screens/accounts/LegalScreens';
import { MeScreen } from '../../screens/accounts/MeScreen';
import { SecurityScreen } from '../../screens/accounts/SecurityScreen';
import { SetPasswordScreen } from '../../screens/accounts/SetPasswordScreen';
import { SettingsScreen } from '../../screens/accounts/SettingsScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { VerifyEmailScreen } from '../../screens/accounts/VerifyEmailScreen';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import type { AccountsRoutes } from '../../types/routes/accounts';
import type { RouteTable } from '../routeTable';

export const accountsRoutes: RouteTable<AccountsRoutes> = {
  Me: { screen: MeScreen, path: 'me' },
  SignIn: { screen: SignInScreen, path: 'sign-in' },
  EditProfile: { screen: EditProfileScreen, path: 'me/profile', access: 'rider' },
  Security: { screen: SecurityScreen, path: 'me/security', access: 'rider' },
  VerifyEmail: { screen: VerifyEmailScreen, path: 'me/security/email', access: 'rider' },
  AddPhone: { screen: AddPhoneScreen, path: 'me/security/phone', access: 'verified' },
  SetPassword: { screen: SetPasswordScreen, path: 'password' },
  DeleteAccount: { screen: DeleteAccountScreen, path: 'me/delete', access: 'signedIn' },
  Garage: { screen: GarageScreen, path: 'me/bikes', access: 'rider' },
  EditBike: { screen: EditBikeScreen, path: 'me/bikes/edit', access: 'rider' },
  Favourites: { screen: FavouritesScreen, path: 'me/favourites', access: 'rider' },
  Drafts: { screen: DraftsScreen, path: 'me/drafts', access: 'rider' },
  Settings: { screen: SettingsScreen, path: 'settings' },
  Terms: { screen: TermsScreen, path: 'terms' },
  Privacy: { screen: PrivacyScreen, path: 'privacy' },
  Inbox: { screen: InboxScreen, path: 'inbox', access: 'rider' },
};
