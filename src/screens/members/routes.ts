export type MemberRoutes = {
  Members: undefined;
  MemberDetail: {membershipId: string};
  InviteMember: undefined;
};
