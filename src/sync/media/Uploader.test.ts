import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {waitFor} from '@testing-library/react-native';
import {editCompany} from '../../database/companies/writes';
import {submitDraft} from '../../database/drafts/writes';
import {addFollowUpNote} from '../../database/followUps/writes';
import {
  fetchNotePhotos,
  fetchUploadSummary,
} from '../../database/media/queries';
import {editVisit} from '../../database/visits/writes';
import {FileTooLargeError} from '../../services';
import {createLabeledJpeg} from '../../testing/jpegFiles';
import {
  createSessionWithDraft,
  listDraftPhotos,
  takePhotos,
  writePickedFile,
} from '../../testing/photos';
import {buildFollowUp, buildVisit, COMPANY_ID} from '../../testing/records';
import {buildErrorResponse, throwNetworkError} from '../../testing/testServer';
import type {TestRequest} from '../../testing/testServer';
import type {TestSession} from '../../testing/testSession';
import {MAX_ATTACHMENT_BYTES} from './limits';
import {UnsupportedFileError} from './originals';

const UPLOAD_ROUTE = 'POST /media';

let phone: Awaited<ReturnType<typeof createSessionWithDraft>>;
/** The SHA-256 of the content that the server received, by media id. */
let storedDigests: Map<string, string>;

async function storeUpload({body}: TestRequest) {
  const content = Buffer.from(await body.get('file').arrayBuffer());
  storedDigests.set(
    body.get('mediaId'),
    createHash('sha256').update(content).digest('hex'),
  );
  return {data: {remoteKey: body.get('mediaId')}};
}

beforeEach(async () => {
  phone = await createSessionWithDraft();
  storedDigests = new Map();
  phone.server.setRoute(UPLOAD_ROUTE, storeUpload);
});

/** Returns the digests that the server should end up with. */
async function submitPhotos(count: number) {
  await takePhotos(phone, phone.target, count);
  const photos = await listDraftPhotos(phone, phone.draftId);
  await submitDraft(phone.session, phone.draftId);
  return new Map(photos.map(photo => [photo.id, photo.sha256]));
}

async function syncWithUploads({services}: TestSession = phone) {
  services.device.setOnline(true);
  await services.device.runBackgroundFetch();
}

it('counts 12 of 30 after a lost connection and a restart, then sends the rest', async () => {
  const expectedDigests = await submitPhotos(30);
  let requestCount = 0;
  phone.server.setRoute(UPLOAD_ROUTE, request =>
    ++requestCount <= 12 ? storeUpload(request) : throwNetworkError(),
  );
  await syncWithUploads();

  const restarted = await phone.restartApp();
  const {byOwnerId} = await fetchUploadSummary(restarted.session.database);
  expect(byOwnerId.get(phone.draftId)).toMatchObject({
    sentPhotoCount: 12,
    photoCount: 30,
  });
  phone.server.requests.length = 0;
  phone.server.setRoute(UPLOAD_ROUTE, storeUpload);
  await syncWithUploads(restarted);

  expect(phone.server.listRequests(UPLOAD_ROUTE)).toHaveLength(18);
  expect(storedDigests).toEqual(expectedDigests);
});

it('shows and sends photos after the cache is emptied and the base directory moves', async () => {
  const expectedDigests = await submitPhotos(3);
  await phone.session.stopWork();
  const {device} = phone.services;
  const directory = path.join(device.directory, 'updated');
  const entryNames = fs
    .readdirSync(device.directory)
    .filter(name => name !== 'cache');
  fs.mkdirSync(directory);
  entryNames.forEach(name =>
    fs.renameSync(
      path.join(device.directory, name),
      path.join(directory, name),
    ),
  );
  const state = {...device.getPersistentState(), directory};
  jest.spyOn(device, 'getPersistentState').mockReturnValue(state);

  const restarted = await phone.restartApp();
  await syncWithUploads(restarted);

  expect(storedDigests).toEqual(expectedDigests);
  for (const mediaId of expectedDigests.keys()) {
    expect(
      await restarted.session.media.findLocalFile(mediaId, 'thumbnail'),
    ).not.toBeNull();
  }
});

it('sends the answers first, then three photos at a time', async () => {
  await submitPhotos(5);
  phone.server.setRoute(UPLOAD_ROUTE, () => new Promise(() => {}));

  phone.services.device.setOnline(true);
  await phone.session.sync.runNow();

  expect(phone.server.appliedOperations).toMatchObject([
    {type: 'visit.submit'},
  ]);
  await waitFor(() =>
    expect(phone.server.listRequests(UPLOAD_ROUTE)).toHaveLength(3),
  );
});

it('aborts a stalled upload when the signal returns', async () => {
  const expectedDigests = await submitPhotos(1);
  phone.server.setRoute(UPLOAD_ROUTE, () => new Promise(() => {}));
  phone.services.device.setOnline(true);
  await waitFor(() =>
    expect(phone.server.listRequests(UPLOAD_ROUTE)).toHaveLength(1),
  );

  phone.services.device.setOnline(false);
  phone.server.setRoute(UPLOAD_ROUTE, storeUpload);
  await syncWithUploads();

  expect(storedDigests).toEqual(expectedDigests);
});

it('sends nothing of a draft or of a refused visit', async () => {
  await submitPhotos(1);
  await takePhotos(
    phone,
    {...phone.target, draftId: await phone.startVisit()},
    1,
  );
  phone.server.getOperationError = () => 'subscriptionRequired';

  await syncWithUploads();

  expect(phone.server.listRequests(UPLOAD_ROUTE)).toEqual([]);
  expect(await fetchUploadSummary(phone.database)).toMatchObject({
    remainingFileCount: 1,
  });
});

it.each([
  ['a captive portal', {data: '<html>Sign in to Wi-Fi</html>'}],
  ['an empty answer', {data: {}}],
  ['a proxy error', {status: 413, data: '<html>Too large</html>'}],
  ['a server fault', buildErrorResponse(500, 'serverError')],
  ['a missing dependency', buildErrorResponse(409, 'missingDependency')],
])('keeps a photo waiting after %s, and backs off', async (_name, response) => {
  await submitPhotos(1);
  phone.server.setRoute(UPLOAD_ROUTE, () => response);
  await syncWithUploads();
  phone.server.requests.length = 0;

  await phone.session.media.sendUploads();

  expect(phone.server.listRequests(UPLOAD_ROUTE)).toEqual([]);
  expect(await fetchUploadSummary(phone.database)).toMatchObject({
    remainingFileCount: 1,
    errorCode: null,
  });
});

it('reports a refused photo, sends the others, and retries on request', async () => {
  const expectedDigests = await submitPhotos(5);
  const [refusedId] = expectedDigests.keys();
  phone.server.setRoute(UPLOAD_ROUTE, request =>
    request.body.get('mediaId') === refusedId
      ? buildErrorResponse(422, 'checksumMismatch')
      : storeUpload(request),
  );
  await syncWithUploads();
  expect(await fetchUploadSummary(phone.database)).toMatchObject({
    sentPhotoCount: 4,
    errorCode: 'checksumMismatch',
  });

  phone.server.setRoute(UPLOAD_ROUTE, storeUpload);
  await phone.session.media.retryFailedUploads();

  await waitFor(() => expect(storedDigests).toEqual(expectedDigests));
});

it('sends confirmed photos again after the server is restored', async () => {
  const expectedDigests = await submitPhotos(2);
  await syncWithUploads();
  storedDigests.clear();

  phone.server.account = {...phone.server.account, epoch: 'restored-epoch'};
  await syncWithUploads();

  expect(storedDigests).toEqual(expectedDigests);
});

it('keeps the photos of an unsent note across a restart, and sends them with it', async () => {
  const visit = buildVisit(phone.formVersion);
  const followUp = buildFollowUp(visit);
  await phone.receiveChanges({visits: [visit], followUps: [followUp]});
  await takePhotos(phone, {followUpId: followUp.id}, 2);
  const restarted = await phone.restartApp();
  const {session} = restarted;

  const photos = await fetchNotePhotos(session.database, followUp.id);
  await addFollowUpNote(session, followUp.id, {text: 'Fixed', photos});

  expect(await fetchNotePhotos(session.database, followUp.id)).toEqual([]);
  await syncWithUploads(restarted);
  expect(storedDigests.size).toBe(2);
});

it('sends a PDF that was attached offline byte for byte', async () => {
  await submitPhotos(0);
  const file = await phone.session.media.importPdf(
    writePickedFile(phone, '%PDF-1.7 plan'),
    null,
  );
  const value = {
    ...file,
    fileName: 'plan.pdf',
    fieldId: null,
    instanceId: null,
  };
  await editVisit(phone.session, phone.draftId, [
    {kind: 'attachment', key: file.id, value},
  ]);

  await syncWithUploads(await phone.restartApp());

  expect(storedDigests.get(file.id)).toBe(
    createHash('sha256').update('%PDF-1.7 plan').digest('hex'),
  );
});

it.each([
  ['is no PDF', 'PK zip archive', UnsupportedFileError],
  [
    'is over 20 MB',
    '%PDF-1.7'.padEnd(MAX_ATTACHMENT_BYTES + 1),
    FileTooLargeError,
  ],
])('refuses an attachment that %s', async (_name, content, expectedError) => {
  const file = writePickedFile(phone, content);

  await expect(phone.session.media.importPdf(file, null)).rejects.toThrow(
    expectedError,
  );
});

it('sends a logo once the company names it', async () => {
  const logoMediaId = await phone.session.media.importLogo(
    writePickedFile(phone, createLabeledJpeg('logo')),
  );
  await editCompany(phone.session, COMPANY_ID, {logoMediaId});

  await syncWithUploads();

  expect([...storedDigests.keys()]).toEqual([logoMediaId]);
});
