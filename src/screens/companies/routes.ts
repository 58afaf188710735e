import type {MembershipSummary} from '../../types';

export type CompanyRoutes = {
  Welcome: undefined;
  Companies: undefined;
  CreateCompany: undefined;
  JoinCompany: undefined;
  AcceptInvitation: {invitation: MembershipSummary};
};
