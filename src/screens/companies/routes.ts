export type CompanyRoutes = {
  Welcome: undefined;
  Companies: undefined;
  CreateCompany: undefined;
  JoinCompany: undefined;
  VerifyEmail: undefined;
};
