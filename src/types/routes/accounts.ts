export type AccountsRoutes = {
  Me: undefined;
  SignIn: undefined;
  EditProfile: undefined;
  Security: undefined;
  VerifyEmail: undefined;
  AddPhone: undefined;
  SetPassword: undefined;
  DeleteAccount: undefined;
  Garage: undefined;
  EditBike: { bikeId?: string } | undefined;
  Favourites: undefined;
  Drafts: undefined;
  Settings: undefined;
  Terms: undefined;
  Privacy: undefined;
  Inbox: undefined;
};
