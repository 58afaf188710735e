// Run by `npm run store:release`, under Jest because the app's database needs its set-up.
import {version} from '../../../package.json';
import {createCustomer} from '../../database/customers/writes';
import {submitDraft} from '../../database/drafts/writes';
import {followUpsTable} from '../../database/followUps/table';
import {addFollowUpNote} from '../../database/followUps/writes';
import {createFormDraft} from '../../database/formDrafts/writes';
import {editVisit} from '../../database/visits/writes';
import {listDraftPhotos, takePhotos, writePickedFile} from '../photos';
import {buildContent, buildDefinition, COMPANY_ID} from '../records';
import {listQueuedOperations} from '../testSession';
import {createSessionWithForm} from '../visits';
import {storePhone} from './storedPhone';

let phone: Awaited<ReturnType<typeof createSessionWithForm>>;

async function submitRefusedVisit() {
  await phone.submitVisit({workOrder: 'Refused'});
  phone.server.getOperationError = () => 'invalidRequest';
  await phone.syncNow();
  phone.services.device.setOnline(false);
}

async function startDraftWithPhotos() {
  const draftId = await phone.startVisit({
    customerId: await createCustomer(phone.session, COMPANY_ID, {
      name: 'Pisos Peña',
    }),
    stepId: phone.formVersion.definition.steps[0]!.id,
    content: buildContent({guardrails: 'fail', remarks: 'Falta 12\' 6" aquí'}),
  });
  await takePhotos(
    phone,
    {draftId, fieldId: 'guardrails', instanceId: null},
    2,
  );
  return draftId;
}

/** Returns the files that the visit and its edit name. */
async function submitAndEditVisit() {
  const {session, database} = phone;
  const visitId = await startDraftWithPhotos();
  const photos = await listDraftPhotos(phone, visitId);
  await submitDraft(session, visitId);

  const pickedFile = writePickedFile(phone, '%PDF-1.7 plan');
  const pdf = await session.media.importPdf(pickedFile, null);
  const value = {...pdf, fileName: 'plan.pdf', fieldId: null, instanceId: null};
  await editVisit(session, visitId, [{kind: 'attachment', key: pdf.id, value}]);

  const [followUp] = await database.fetchRows(followUpsTable);
  await addFollowUpNote(session, followUp!.id, {text: 'Fixed', photos: []});
  return [...photos, pdf];
}

it(`stores a phone with unsent work as release ${version}`, async () => {
  phone = await createSessionWithForm();
  const {session} = phone;
  const definition = buildDefinition();
  await submitRefusedVisit();
  const files = await submitAndEditVisit();
  const draft = await session.drafts.findDraft(await startDraftWithPhotos());
  const formDraftId = await createFormDraft(session, COMPANY_ID, {
    templateKey: null,
    definition,
  });
  const [refusedOperation, ...pendingOperations] =
    await listQueuedOperations(session);
  await session.stopWork();
  expect(pendingOperations).toHaveLength(5);

  await storePhone(version, phone, {
    pendingOperations,
    refusedOperation: refusedOperation!,
    digests: Object.fromEntries(files.map(({id, sha256}) => [id, sha256])),
    draft: {id: draft!.id, stepId: draft!.stepId, content: draft!.content},
    formDraft: {id: formDraftId, definition},
  });
});
