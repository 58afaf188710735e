export type FollowUpRoutes = {
  FollowUpDetail: {followUpId: string};
  /** Without `visitId`, it lists the company's. */
  FollowUpList: {visitId?: string};
};
