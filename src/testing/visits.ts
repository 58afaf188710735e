import type {DraftValues} from '../database/drafts/table';
import {startVisitDraft, submitDraft} from '../database/drafts/writes';
import type {FormDefinition} from '../types';
import {buildPublishedForm} from './records';
import {createTestSession} from './testSession';
import type {TestSessionOptions} from './testSession';

/** Opens a test session whose company has one published form. */
export async function createSessionWithForm(
  options: TestSessionOptions & {definition?: FormDefinition} = {},
) {
  const {form, formVersion, records} = buildPublishedForm(options.definition);
  const testSession = await createTestSession({
    ...options,
    records: {...records, ...options.records},
  });
  const {session} = testSession;

  function startVisit(values: Partial<DraftValues> = {}) {
    return startVisitDraft(session, {formVersionId: formVersion.id, ...values});
  }

  async function submitVisit(values?: Partial<DraftValues>) {
    return submitDraft(session, await startVisit(values));
  }

  return {
    ...testSession,
    database: session.database,
    form,
    formVersion,
    startVisit,
    submitVisit,
  };
}
