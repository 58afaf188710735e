import {
  buildMembership,
  buildPublishedForm,
  COMPANY_ID,
} from '../../testing/records';
import {createTestSession} from '../../testing/testSession';
import {findWorkingCopy} from './queries';
import {formDraftsTable} from './table';
import {createFormDraft, saveFormDraft} from './writes';

it('keeps only unpublished form drafts after a removal from the company', async () => {
  const {form, records} = buildPublishedForm();
  const {session, server, syncNow} = await createTestSession({
    role: 'admin',
    records,
  });
  const {draft} = (await findWorkingCopy(
    session.database,
    COMPANY_ID,
    form.id,
  ))!;
  await saveFormDraft(session, draft);
  const unpublishedId = await createFormDraft(session, COMPANY_ID, draft);
  server.account = {
    ...server.account,
    memberships: [buildMembership({status: 'removed'})],
  };

  await syncNow();

  expect(await session.database.fetchIds(formDraftsTable)).toEqual([
    unpublishedId,
  ]);
});
