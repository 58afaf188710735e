export type RunnerRoutes = {
  /** Fills in a draft of any purpose: a new visit, an edit or a try-out. */
  Runner: {draftId: string};
  VisitSubmitted: {visitId: string};
};
