import type {EntitlementRecord, PaidPlan} from '../types';

/** Each method needs the server, and rejects as any other API call does. */
export interface Billing {
  getStatus(): Promise<EntitlementRecord>;
  startTrial(): Promise<EntitlementRecord>;
  purchase(plan: PaidPlan): Promise<EntitlementRecord>;
  restore(): Promise<EntitlementRecord>;
}
