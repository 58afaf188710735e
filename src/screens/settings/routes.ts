export type SettingsRoutes = {
  Settings: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
