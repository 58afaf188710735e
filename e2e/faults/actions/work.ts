import {
  createCustomer,
  createSite,
  editCustomer,
  mergeCustomers,
} from '../../../src/database/customers/writes';
import {
  startEditDraft,
  startVisitDraft,
} from '../../../src/database/drafts/writes';
import {
  addFollowUpNote,
  editFollowUps,
} from '../../../src/database/followUps/writes';
import {formsTable} from '../../../src/database/forms/table';
import {fetchNotePhotos} from '../../../src/database/media/queries';
import {editVisit} from '../../../src/database/visits/writes';
import type {FileRef} from '../../../src/services';
import {drawCustomer, drawFollowUp, drawMember, drawVisit} from './context';
import type {Action, ActionContext} from './context';
import {trackVisitEdit} from './corrections';
import {fillDraft, finishDraft, finishOpenDrafts, takePhoto} from './drafts';

async function chooseCustomerAndSite(context: ActionContext) {
  const {company, expectations, phone, random} = context;
  if (random.drawBoolean(0.7)) {
    return {customerId: (await drawCustomer(context))?.id ?? null};
  }
  const customerId = await expectations.trackWork('customer', name =>
    createCustomer(phone.session, company.id, {name}),
  );
  const siteId = await expectations.trackWork('site', name =>
    createSite(phone.session, company.id, {customerId, name}),
  );
  return {customerId, siteId};
}

async function logVisit(context: ActionContext) {
  const {company, expectations, phone, random} = context;
  const form = await phone.session.database.findRow(formsTable, company.formId);
  if (!form) {
    return;
  }
  const references = await chooseCustomerAndSite(context);
  const draftId = await expectations.trackWork('visit', workOrder =>
    startVisitDraft(phone.session, {
      ...references,
      formVersionId: form.record.currentVersionId,
      workOrder,
    }),
  );
  await fillDraft(context, draftId);
  if (random.drawBoolean(0.85)) {
    await finishDraft(context, draftId);
  }
}

async function correctVisit(context: ActionContext) {
  const visit = await drawVisit(context);
  if (!visit) {
    return;
  }
  const draftId = await startEditDraft(context.phone.session, visit.id);
  await fillDraft(context, draftId);
  if (context.random.drawBoolean(0.85)) {
    await finishDraft(context, draftId);
  }
}

async function attachPdf(context: ActionContext) {
  const {expectations, phone} = context;
  const visit = await drawVisit(context);
  if (!visit) {
    return;
  }
  await expectations.trackWork('pdf', async marker => {
    const fileName = `${marker}.pdf`;
    const pickedFile: FileRef = {root: 'cache', path: `picked/${fileName}`};
    phone.storage.disk.writeFile(
      pickedFile,
      expectations.registerFile(marker, Buffer.from(`%PDF-1.7\n% ${marker}`)),
    );
    const file = await phone.session.media.importPdf(pickedFile, null);
    const value = {...file, fileName, fieldId: null, instanceId: null};
    await trackVisitEdit(context, visit.id, () =>
      editVisit(phone.session, visit.id, [
        {kind: 'attachment', key: file.id, value},
      ]),
    );
  });
}

async function toggleVoid(context: ActionContext) {
  const visit = await drawVisit(context);
  if (visit) {
    const value = visit.isVoid ? null : 'Duplicate';
    await trackVisitEdit(context, visit.id, () =>
      editVisit(context.phone.session, visit.id, [
        {kind: 'header', key: 'voidReason', value},
      ]),
    );
  }
}

async function openFiles(context: ActionContext) {
  const visit = await drawVisit(context, {mustBeEditable: false});
  for (const id of visit?.record.receivedMediaIds ?? []) {
    await context.phone.session.media.loadFile(id, 'photo');
  }
}

async function addNote(context: ActionContext) {
  const {expectations, phone, random} = context;
  const followUpId = (await drawFollowUp(context))?.id;
  if (!followUpId) {
    return;
  }
  if (random.drawBoolean(0.3)) {
    await takePhoto(context, {followUpId}, expectations.createMarker('photo'));
  }
  await phone.session.media.flushCaptures(followUpId);
  const photos = await fetchNotePhotos(phone.session.database, followUpId);
  await expectations.trackWork('note', text =>
    addFollowUpNote(phone.session, followUpId, {text, photos}),
  );
  for (const {sha256} of photos) {
    expectations.savedMarkers.add(expectations.markersBySha256.get(sha256)!);
  }
}

async function changeFollowUpState(context: ActionContext) {
  const followUp = await drawFollowUp(context);
  const state = context.random.drawOption([
    'open',
    'in_progress',
    'closed',
  ] as const);
  if (followUp) {
    await editFollowUps(context.phone.session, [followUp.id], {state});
  }
}

async function assignFollowUp(context: ActionContext) {
  const followUp = await drawFollowUp(context);
  const member = await drawMember(context);
  if (followUp && member && member.record.role !== 'viewer') {
    await editFollowUps(context.phone.session, [followUp.id], {
      assigneeId: member.record.userId,
    });
  }
}

async function changeContact(context: ActionContext) {
  const customer = await drawCustomer(context);
  if (customer) {
    await editCustomer(context.phone.session, customer.id, {
      contactName: context.expectations.createMarker('contact'),
    });
  }
}

async function mergeTwoCustomers(context: ActionContext) {
  const sourceId = (await drawCustomer(context))?.id;
  const targetId = (await drawCustomer(context))?.id;
  if (sourceId && targetId && sourceId !== targetId) {
    await mergeCustomers(context.phone.session, {sourceId, targetId});
  }
}

/** Also stands for the event stream, the poll and the end of a backoff. */
function requestSync({phone}: ActionContext) {
  phone.session.requestSync();
}

export const LOG_VISIT: Action = {
  perform: logVisit,
  weight: 8,
  permission: 'logVisits',
};

export const WORK_ACTIONS: Action[] = [
  LOG_VISIT,
  {perform: correctVisit, weight: 12},
  {perform: finishOpenDrafts, weight: 2},
  {perform: attachPdf, weight: 1},
  {perform: toggleVoid, weight: 1, permission: 'editAnyVisit'},
  {perform: openFiles, weight: 3},
  {perform: addNote, weight: 7, permission: 'viewFollowUps'},
  {perform: changeFollowUpState, weight: 3, permission: 'viewFollowUps'},
  {perform: assignFollowUp, weight: 6, permission: 'manageFollowUps'},
  {perform: changeContact, weight: 2, permission: 'editCustomers'},
  {perform: mergeTwoCustomers, weight: 2, permission: 'mergeCustomers'},
  {perform: requestSync, weight: 6},
];
