import {
  observeCustomer,
  observeSite,
} from '../../../database/customers/queries';
import type {VisitDraft} from '../../../database/drafts/table';
import {useLiveQuery} from '../../../hooks/useLiveQuery';

interface VisitSubject {
  customerName: string | undefined;
  siteName: string | undefined;
}

export function useVisitSubject({
  customerId,
  siteId,
}: VisitDraft): VisitSubject {
  return {
    customerName: useLiveQuery(observeCustomer, customerId)?.record.name,
    siteName: useLiveQuery(observeSite, siteId)?.record.name,
  };
}
