export type CompanySettingsRoutes = {
  CompanySettings: undefined;
};
