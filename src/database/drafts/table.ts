import type {FormDefinition, VisitContent} from '../../types';
import {defineTable} from '../table';
import type {EditableVisit} from '../visits/changes';

/** A new visit, an edit of a submitted one, or a try-out of an unpublished form. */
export type DraftPurpose = 'visit' | 'edit' | 'tryOut';

/** The part of a draft that the runner and the camera change. */
export interface DraftValues {
  customerId: string | null;
  siteId: string | null;
  workOrder: string | null;
  lat: number | null;
  lng: number | null;
  gpsAccuracyM: number | null;
  /** The open step. Null until the user leaves the first one. */
  stepId: string | null;
  /** The open instance of a repeating step. */
  instanceId: string | null;
  /** Typed text that does not parse yet, by answer key. */
  inputTexts: Record<string, string>;
  content: VisitContent;
}

export interface DraftRow extends DraftValues {
  id: string;
  companyId: string;
  purpose: DraftPurpose;
  /** The visit under edit. Otherwise equal to `id`. */
  visitId: string;
  /** Null for a try-out, as is `formVersionId`. */
  formId: string | null;
  formVersionId: string | null;
  startedAt: number;
  updatedAt: number;
  /** The visit as it was when its edit began. */
  editBase: (EditableVisit & {revision: number}) | null;
  tryOutDefinition: FormDefinition | null;
}

export interface VisitDraft extends DraftRow {
  definition: FormDefinition;
}

export const draftsTable = defineTable<DraftRow>({
  name: 'drafts',
  columns: {
    companyId: 'string',
    purpose: 'string',
    visitId: 'string',
    formId: 'nullableString',
    formVersionId: 'nullableString',
    customerId: 'nullableString',
    siteId: 'nullableString',
    workOrder: 'nullableString',
    lat: 'nullableNumber',
    lng: 'nullableNumber',
    gpsAccuracyM: 'nullableNumber',
    stepId: 'nullableString',
    instanceId: 'nullableString',
    startedAt: 'number',
    updatedAt: 'number',
    inputTexts: 'json',
    content: 'json',
    editBase: 'json',
    tryOutDefinition: 'json',
  },
});
