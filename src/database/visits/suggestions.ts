import {combineLatest, map, type Observable} from 'rxjs';
import {v4 as createUuid} from 'uuid';
import {copyFromLastVisit} from '../../forms/lastVisit';
import type {VisitContent} from '../../types';
import type {CustomerRow, SiteRow} from '../customers/table';
import {observeForm} from '../forms/queries';
import type {LocalDatabase} from '../LocalDatabase';
import type {VisitFilter} from './filter';
import {observeVisits, type VisitListItem} from './queries';

const RECENT_VISIT_COUNT = 50;

interface Author {
  companyId: string;
  userId: string;
}

export interface RecentCustomer {
  customer: CustomerRow;
  /** The site of the latest visit to the customer. */
  site: SiteRow | null;
}

export interface LastVisitCopy {
  source: VisitListItem;
  /** The content of a new visit that starts from `source`. */
  content: VisitContent;
}

/** Emits the customers of the author's latest visits, newest first. */
export function observeRecentCustomers(
  database: LocalDatabase,
  author: Author,
): Observable<RecentCustomer[]> {
  return observeVisits(database, author, RECENT_VISIT_COUNT).pipe(
    map(items => {
      const recentCustomers = new Map<string, RecentCustomer>();
      for (const {customer, site} of items) {
        if (customer && !recentCustomers.has(customer.id)) {
          recentCustomers.set(customer.id, {customer, site});
        }
      }
      return [...recentCustomers.values()];
    }),
  );
}

/** Emits the forms of the author's latest visits, newest first. */
export function observeRecentFormIds(
  database: LocalDatabase,
  author: Author,
): Observable<string[]> {
  return observeVisits(database, author, RECENT_VISIT_COUNT).pipe(
    map(items => [...new Set(items.map(({visit}) => visit.formId))]),
  );
}

/**
 * Emits what the author's last visit on the form carries over, or null when that is nothing.
 * With a `customerId`, only that customer's visits count, and one at `siteId` is preferred.
 */
export function observeLastVisitCopy(
  database: LocalDatabase,
  {
    siteId,
    ...filter
  }: Author & Pick<VisitFilter, 'customerId' | 'siteId'> & {formId: string},
): Observable<LastVisitCopy | null> {
  return combineLatest([
    observeForm(database, filter.formId),
    observeVisits(database, {...filter, siteId}, 1),
    observeVisits(database, filter, 1),
  ]).pipe(
    map(([form, siteVisits, customerVisits]) => {
      const source = siteVisits[0] ?? customerVisits[0];
      if (!form || !source) {
        return null;
      }
      const content = copyFromLastVisit(
        form.definition,
        source.visit.record.content,
        createUuid,
      );
      return Object.keys(content.answers).length > 0 ? {source, content} : null;
    }),
  );
}
