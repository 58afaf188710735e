// Fills in and finishes drafts, with the calls that the runner and the camera make.
import {randomUUID} from 'node:crypto';
import {draftsTable} from '../../../src/database/drafts/table';
import {
  saveEditDraft,
  submitDraft,
  updateDraft,
} from '../../../src/database/drafts/writes';
import type {PhotoTarget} from '../../../src/database/media/tables';
import {diffVisits} from '../../../src/database/visits/changes';
import {visitsTable} from '../../../src/database/visits/table';
import {buildAnswerKey} from '../../../src/forms/answerKeys';
import {updateAnswer} from '../../../src/forms/content';
import {addInstance, removeInstance} from '../../../src/forms/instances';
import type {FileRef} from '../../../src/services';
import {createLabeledJpeg} from '../../../src/testing/jpegFiles';
import type {VisitContent} from '../../../src/types';
import {ITEMS_STEP} from '../company';
import type {Random} from '../Random';
import type {ActionContext} from './context';
import {trackVisitEdit} from './corrections';

const RESULTS = ['pass', 'fail'] as const;

/** Resolves once the shot is durable. */
export function takePhoto(
  {expectations, phone}: ActionContext,
  target: PhotoTarget,
  marker: string,
): Promise<void> {
  const {clock, media} = phone.session;
  const jpeg = expectations.registerFile(marker, createLabeledJpeg(marker));
  const takenAt = new Date(clock.now()).toISOString();
  return media.captureQueue.addCapture(
    target,
    {source: 'camera', takenAt, lat: null, lng: null},
    phone.process.addCheckpoints(async (destination: FileRef) => {
      phone.storage.disk.assertFreeSpace();
      phone.storage.disk.writeFile(destination, jpeg);
    }),
  );
}

function changeItems(content: VisitContent, random: Random): VisitContent {
  const instance = random.drawItem(content.instances);
  if (instance && random.drawBoolean(0.3)) {
    return removeInstance(content, instance.id);
  }
  const isNew = !instance || random.drawBoolean();
  const instanceId = isNew ? randomUUID() : instance.id;
  return updateAnswer(
    isNew ? addInstance(content, ITEMS_STEP, instanceId) : content,
    buildAnswerKey('finish', instanceId),
    {value: random.drawOption(RESULTS)},
  );
}

/** Every draft writes `remarks`, so that any two concurrent edits of a visit conflict. */
export async function fillDraft(context: ActionContext, draftId: string) {
  const {expectations, phone, random} = context;
  const changeContent = (getContent: (content: VisitContent) => VisitContent) =>
    updateDraft(phone.session, draftId, ({content}) => ({
      content: getContent(content),
    }));
  const setValue = (key: string, value: string) =>
    changeContent(content => updateAnswer(content, key, {value}));

  while (random.drawBoolean(0.35)) {
    const target = {draftId, fieldId: 'guardrails', instanceId: null};
    await expectations.trackWork('photo', marker =>
      takePhoto(context, target, marker),
    );
  }
  await setValue('remarks', expectations.createMarker('answer'));
  await setValue('guardrails', random.drawOption(RESULTS));
  if (random.drawBoolean(0.4)) {
    await changeContent(content => changeItems(content, random));
  }
}

/** Presses Submit or Save changes. */
export async function finishDraft(context: ActionContext, draftId: string) {
  const {expectations} = context;
  const {session} = context.phone;
  await session.media.flushCaptures(draftId);
  const draft = (await session.drafts.findDraft(draftId))!;
  if (!draft.editBase) {
    expectations.submittedContents.set(draft.visitId, draft.content);
    await submitDraft(session, draftId);
    return;
  }

  const change = diffVisits(draft.editBase, draft).find(
    ({key}) => key === 'remarks',
  );
  const visit = await session.database.findRow(visitsTable, draft.visitId);
  if (change && (!visit || visit.syncState === 'failed')) {
    // A kill can follow the correction's commit, so the replaced value is released before it.
    const {remarks} = draft.editBase.content.answers;
    expectations.savedMarkers.delete(String(remarks?.value));
  }
  await trackVisitEdit(context, draft.visitId, async () => {
    await saveEditDraft(session, draftId);
    if (change) {
      expectations.savedMarkers.add(String(change.value));
    }
  });
}

export async function finishOpenDrafts(context: ActionContext) {
  const drafts = await context.phone.session.database.fetchRows(draftsTable);
  for (const {id} of drafts) {
    await finishDraft(context, id);
  }
}
