import type {FormDefinition} from '../../types';
import {defineTable} from '../table';

/**
 * An admin's working copy of a form, which stays on this phone. It outlives a
 * publication, so that a refused one loses nothing.
 */
export interface FormDraft {
  /** The id of the form. */
  id: string;
  companyId: string;
  templateKey: string | null;
  /** The version that the draft started from; 0 for a new form. */
  baseVersion: number;
  /** The version last queued from this draft. Once pulled, it is the draft's base. */
  queuedVersionId: string | null;
  definition: FormDefinition;
}

export const formDraftsTable = defineTable<FormDraft>({
  name: 'formDrafts',
  columns: {
    companyId: 'string',
    templateKey: 'nullableString',
    baseVersion: 'number',
    queuedVersionId: 'nullableString',
    definition: 'json',
  },
});
