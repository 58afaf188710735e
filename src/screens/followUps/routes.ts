/** Narrows a list of follow-ups beyond the reach of its filter chips. */
export interface FollowUpScope {
  /** Defaults to the current company. */
  companyId?: string;
  visitId?: string;
  siteId?: string;
  /** Only turns the Mine chip on at first. */
  isMine?: boolean;
}

export type FollowUpRoutes = {
  FollowUpDetail: {followUpId: string};
  FollowUpList: FollowUpScope;
};
