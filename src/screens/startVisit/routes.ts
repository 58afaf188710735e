import type {DraftValues} from '../../database/drafts/table';

/** What is known so far about the visit that the user is starting. */
export interface VisitRequest {
  companyId: string;
  /** A member of several companies confirms the company of each visit. */
  isCompanyConfirmed?: boolean;
  formId?: string;
  /** The customer that the setup screen opens with. */
  customerId?: string;
  /** The result of the setup screen. */
  draftValues?: Partial<DraftValues>;
}

export type StartVisitRoutes = {
  ChooseCompany: {request: VisitRequest};
  ChooseForm: {request: VisitRequest};
  UpdateRequired: undefined;
  VisitSetup: {request: VisitRequest & {formId: string}};
  /** Changes the customer, site and work order of a draft. */
  VisitCustomer: {draftId: string};
};
