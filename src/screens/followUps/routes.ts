/** Narrows a list of follow-ups beyond the reach of its filter chips. */
export interface FollowUpScope {
  /** Defaults to the current company. */
  companyId?: string;
  visitId?: string;
  siteId?: string;
}

export type FollowUpRoutes = {
  FollowUpDetail: {followUpId: string};
  FollowUpList: FollowUpScope;
};
