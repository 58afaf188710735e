export type CompanyRoutes = {
  Companies: undefined;
  CreateCompany: undefined;
  JoinCompany: undefined;
  AcceptInvitation: {membershipId: string};
};
