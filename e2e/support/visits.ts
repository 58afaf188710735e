// Arranges and reads customers and visits through the real API.
import {randomUUID} from 'node:crypto';
import {createEmptyContent} from '../../src/forms/content';
import type {
  ChangePage,
  VisitContent,
  VisitRecord,
  VisitSubmitPayload,
} from '../../src/types';
import {
  applyOperation,
  type Company,
  type PublishedForm,
  type User,
} from './accounts';

export async function createCustomerSite(
  company: Company,
  customerName: string,
  siteName: string,
) {
  const customerId = randomUUID();
  const siteId = randomUUID();
  await applyOperation(company.admin, company, 'customer.create', {
    customerId,
    name: customerName,
    contactName: null,
    phone: null,
    email: null,
  });
  await applyOperation(company.admin, company, 'site.create', {
    siteId,
    customerId,
    name: siteName,
    address: null,
    lat: 30.2672,
    lng: -97.7431,
  });
  return {customerId, siteId};
}

type VisitValues = Partial<Omit<VisitSubmitPayload, 'content'>> & {
  content?: Partial<VisitContent>;
};

export function buildVisitPayload(
  form: PublishedForm,
  {content, ...header}: VisitValues = {},
): VisitSubmitPayload {
  const now = new Date().toISOString();
  return {
    visitId: randomUUID(),
    formVersionId: form.formVersionId,
    customerId: null,
    siteId: null,
    workOrder: null,
    startedAt: now,
    submittedAt: now,
    lat: 30.2672,
    lng: -97.7431,
    gpsAccuracyM: 5,
    ...header,
    content: {...createEmptyContent(), ...content},
  };
}

/** Submits a visit as `author` and returns its id. */
export async function submitVisit(
  author: User,
  company: Company,
  form: PublishedForm,
  values?: VisitValues,
): Promise<string> {
  const payload = buildVisitPayload(form, values);
  await applyOperation(author, company, 'visit.submit', payload);
  return payload.visitId;
}

/** Returns every visit that the server holds for `company`. */
export async function listServerVisits(
  company: Company,
): Promise<VisitRecord[]> {
  const visitsById = new Map<string, VisitRecord>();
  let page: ChangePage | undefined;
  do {
    page = (
      await company.admin.client.pullChanges(company.id, {cursor: page?.cursor})
    ).data;
    page.visits.forEach(visit => visitsById.set(visit.id, visit));
  } while (page.hasMore);
  return [...visitsById.values()];
}
