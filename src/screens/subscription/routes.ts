import type {VisitRequest} from '../startVisit/routes';

export type SubscriptionRoutes = {
  /** With `visitRequest`, that visit opens as soon as the user has a trial or a plan. */
  Subscription: {visitRequest: VisitRequest} | undefined;
};
