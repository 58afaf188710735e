import {firstValueFrom} from 'rxjs';
import {v4 as createUuid} from 'uuid';
import {updateAnswer} from '../../forms/content';
import {
  buildContent,
  buildDefinition,
  buildFollowUp,
  buildVisit,
  COMPANY_ID,
} from '../../testing/records';
import {listQueuedOperations} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import {followUpsTable} from '../followUps/table';
import {visitsTable} from '../visits/table';
import {observeVisitDrafts} from './queries';
import {draftsTable} from './table';
import {
  discardDraft,
  saveEditDraft,
  startEditDraft,
  startTryOutDraft,
  submitDraft,
  updateDraft,
} from './writes';

function setAnswer(session, draftId, key, answer) {
  return updateDraft(session, draftId, draft => ({
    content: updateAnswer(draft.content, key, answer),
  }));
}

describe('a draft of a new visit', () => {
  it('reopens on the same step with its note after a restart', async () => {
    const {session, startVisit, restartApp} = await createSessionWithForm();
    const draftId = await startVisit();
    await updateDraft(session, draftId, () => ({stepId: 'site'}));
    await setAnswer(session, draftId, 'guardrails', {note: 'Loose post'});

    const restarted = await restartApp();

    expect(await restarted.session.drafts.findDraft(draftId)).toMatchObject({
      stepId: 'site',
      content: {answers: {guardrails: {note: 'Loose post'}}},
    });
  });

  it('keeps both of two concurrent updates', async () => {
    const {session, database, startVisit} = await createSessionWithForm();
    const draftId = await startVisit();

    await Promise.all([
      setAnswer(session, draftId, 'guardrails', {value: 'pass'}),
      setAnswer(session, draftId, 'remarks', {value: 'Dry'}),
    ]);

    const {content} = await database.requireRow(draftsTable, draftId);
    expect(content.answers).toMatchObject({
      guardrails: {value: 'pass'},
      remarks: {value: 'Dry'},
    });
  });

  it('shows a change to its observers before the save has finished', async () => {
    const {session, startVisit} = await createSessionWithForm();
    const draftId = await startVisit();
    await session.drafts.findDraft(draftId);
    const workOrders = [];
    session.drafts
      .observeDraft(draftId)
      .subscribe(draft => workOrders.push(draft.workOrder));

    const save = updateDraft(session, draftId, () => ({workOrder: 'WO-1'}));

    expect(workOrders).toEqual([null, 'WO-1']);
    await save;
  });

  it('reports a failed save and writes that change with the next one', async () => {
    const {session, database, services, startVisit} =
      await createSessionWithForm();
    const draftId = await startVisit();
    services.device.setDatabaseFull(true);
    await expect(
      updateDraft(session, draftId, () => ({workOrder: 'WO-1'})),
    ).rejects.toThrow('full');

    services.device.setDatabaseFull(false);
    await updateDraft(session, draftId, () => ({stepId: 'site'}));

    expect(await database.requireRow(draftsTable, draftId)).toMatchObject({
      workOrder: 'WO-1',
      stepId: 'site',
    });
  });

  it('is not brought back by an update that follows its deletion', async () => {
    const {session, database, startVisit} = await createSessionWithForm();
    const draftId = await startVisit();
    await session.drafts.findDraft(draftId);

    const [, isUpdated] = await Promise.all([
      discardDraft(session, draftId),
      updateDraft(session, draftId, () => ({lat: 30})),
    ]);

    expect(isUpdated).toBe(false);
    expect(await database.countRows(draftsTable)).toBe(0);
  });
});

describe('submitDraft', () => {
  it('replaces the draft with a waiting visit and its follow-up', async () => {
    const {database, submitVisit} = await createSessionWithForm();

    const visitId = await submitVisit({
      content: buildContent({guardrails: 'fail'}),
    });

    const visit = await database.requireRow(visitsTable, visitId);
    expect(visit).toMatchObject({syncState: 'waiting', hasBadResult: true});
    expect(await database.fetchRows(followUpsTable)).toMatchObject([
      {id: buildFollowUp(visit.record).id, state: 'open', formId: visit.formId},
    ]);
    expect(await database.countRows(draftsTable)).toBe(0);
  });

  it('queues one visit after a double tap', async () => {
    const {session, startVisit} = await createSessionWithForm();
    const draftId = await startVisit();

    await Promise.all([
      submitDraft(session, draftId),
      submitDraft(session, draftId),
    ]);

    expect(await listQueuedOperations(session)).toHaveLength(1);
  });

  it('leaves only the draft when the disk is full, and succeeds later', async () => {
    const {session, database, services, startVisit} =
      await createSessionWithForm();
    const draftId = await startVisit({workOrder: 'WO-1'});
    services.device.setDatabaseFull(true);
    await expect(submitDraft(session, draftId)).rejects.toThrow('full');
    expect(await database.countRows(visitsTable)).toBe(0);

    services.device.setDatabaseFull(false);
    await submitDraft(session, draftId);

    expect(await listQueuedOperations(session)).toMatchObject([
      {payload: {workOrder: 'WO-1'}},
    ]);
  });

  it('submits on version 1 after the form was republished and archived', async () => {
    const {session, form, formVersion, startVisit, receiveChanges} =
      await createSessionWithForm();
    const draftId = await startVisit();
    const newVersion = {...formVersion, id: createUuid(), version: 2};
    await receiveChanges({
      formVersions: [newVersion],
      forms: [
        {
          ...form,
          currentVersion: 2,
          currentVersionId: newVersion.id,
          isArchived: true,
        },
      ],
    });

    await submitDraft(session, draftId);

    expect(await listQueuedOperations(session)).toMatchObject([
      {payload: {formVersionId: formVersion.id}},
    ]);
  });
});

describe('an edit draft', () => {
  async function startEdit() {
    const context = await createSessionWithForm();
    const visit = buildVisit(context.formVersion, {
      revision: 3,
      content: buildContent({guardrails: 'pass', remarks: 'Dry'}),
    });
    await context.receiveChanges({visits: [visit]});
    return {
      ...context,
      visit,
      draftId: await startEditDraft(context.session, visit.id),
    };
  }

  it('sends only what the user changed, with the revision that the user saw', async () => {
    const {session, visit, draftId, receiveChanges} = await startEdit();
    await setAnswer(session, draftId, 'remarks', {value: 'Wet'});
    await receiveChanges({
      visits: [{...visit, revision: 4, workOrder: 'WO-9'}],
    });

    await saveEditDraft(session, draftId);

    expect(await listQueuedOperations(session)).toMatchObject([
      {
        type: 'visit.edit',
        payload: {
          baseRevision: 3,
          changes: [{kind: 'value', key: 'remarks', value: 'Wet'}],
        },
      },
    ]);
  });

  it('makes no revision when a note was typed and erased', async () => {
    const {session, draftId} = await startEdit();
    await setAnswer(session, draftId, 'remarks', {note: 'x'});
    await setAnswer(session, draftId, 'remarks', {note: ''});

    expect(await saveEditDraft(session, draftId)).toBe(false);
    expect(await listQueuedOperations(session)).toEqual([]);
  });

  it('is resumed while it has unsaved changes', async () => {
    const {session, visit, draftId} = await startEdit();
    await setAnswer(session, draftId, 'remarks', {value: 'Wet'});

    const resumedId = await startEditDraft(session, visit.id);

    const {content} = await session.drafts.findDraft(resumedId);
    expect(content.answers.remarks.value).toBe('Wet');
  });

  it('shows what others changed since it was left open', async () => {
    const {session, visit, draftId, receiveChanges} = await startEdit();
    await session.drafts.findDraft(draftId);
    await receiveChanges({
      visits: [{...visit, revision: 4, workOrder: 'WO-9'}],
    });

    const resumedId = await startEditDraft(session, visit.id);

    expect(await session.drafts.findDraft(resumedId)).toMatchObject({
      workOrder: 'WO-9',
      editBase: {revision: 4},
    });
  });
});

describe('a try-out draft', () => {
  async function startTryOut() {
    const context = await createSessionWithForm();
    const draftId = await startTryOutDraft(context.session, {
      companyId: COMPANY_ID,
      definition: buildDefinition(),
    });
    return {...context, draftId};
  }

  it('appears in no list', async () => {
    const {database} = await startTryOut();

    expect(
      await firstValueFrom(observeVisitDrafts(database, COMPANY_ID)),
    ).toEqual([]);
  });

  it('cannot be submitted', async () => {
    const {session, draftId} = await startTryOut();

    await expect(submitDraft(session, draftId)).rejects.toThrow(
      'purpose tryOut',
    );
  });

  it('is deleted at the next start', async () => {
    const {draftId, restartApp} = await startTryOut();

    const {session} = await restartApp();

    expect(await session.drafts.findDraft(draftId)).toBeNull();
  });
});
