import {waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {
  discardDraft,
  startEditDraft,
  startTryOutDraft,
  submitDraft,
} from '../../database/drafts/writes';
import {deletePhotos} from '../../database/media/writes';
import {
  addShot,
  createSessionWithDraft,
  listDraftPhotos,
  listUserFiles,
  readPhotoLabels,
  takePhotos,
} from '../../testing/photos';
import {buildDefinition, buildVisit, COMPANY_ID} from '../../testing/records';

const FILES_PER_PHOTO = 2;

let phone: Awaited<ReturnType<typeof createSessionWithDraft>>;

beforeEach(async () => {
  phone = await createSessionWithDraft();
});

async function addPhotoToNewDraft() {
  const draftId = await phone.startVisit();
  await takePhotos(phone, {...phone.target, draftId}, 1);
  const [photo] = await listDraftPhotos(phone, draftId);
  return {draftId, mediaId: photo!.id};
}

async function submitPhoto({isSent}: {isSent: boolean}) {
  const {draftId, mediaId} = await addPhotoToNewDraft();
  await submitDraft(phone.session, draftId);
  phone.services.device.setOnline(isSent);
  await phone.services.device.runBackgroundFetch();
  phone.services.device.setOnline(false);
  return mediaId;
}

async function advanceServerClock(dayCount: number) {
  const {server, services, syncNow} = phone;
  const serverTime = addDays(server.account.serverTime, dayCount).toISOString();
  server.account = {...server.account, serverTime};
  await syncNow();
  services.device.setOnline(false);
}

async function downloadPhoto(mediaId: string) {
  phone.services.device.fetchDownload.mockResolvedValue('jpeg');
  await phone.session.media.loadFile(mediaId, 'photo');
}

async function listStoredMediaIds() {
  return new Set(
    (await listUserFiles(phone)).map(({name}) => name.split('.')[0]),
  );
}

describe('Free up space', () => {
  it('removes only downloads and photos confirmed over 14 days ago', async () => {
    const {mediaId: draftPhotoId} = await addPhotoToNewDraft();
    await submitPhoto({isSent: true});
    await advanceServerClock(2);
    const recentPhotoId = await submitPhoto({isSent: true});
    await advanceServerClock(13);
    const unsentPhotoId = await submitPhoto({isSent: false});
    await downloadPhoto('downloaded');

    await phone.session.media.freeUpSpace();

    expect(await listStoredMediaIds()).toEqual(
      new Set([draftPhotoId, recentPhotoId, unsentPhotoId]),
    );
  });

  it("keeps a confirmed photo when only the phone's clock jumps ahead", async () => {
    const mediaId = await submitPhoto({isSent: true});
    phone.session.clock.now = () => addDays(Date.now(), 100).getTime();

    await phone.session.media.freeUpSpace();

    expect(await listStoredMediaIds()).toEqual(new Set([mediaId]));
  });

  it('frees the bytes that it announced', async () => {
    await submitPhoto({isSent: true});
    await advanceServerClock(15);
    await submitPhoto({isSent: false});
    const usage = await phone.session.media.measureStorage();

    await phone.session.media.freeUpSpace();

    expect(usage.expiredBytes).toBeGreaterThan(0);
    expect(await phone.session.media.measureStorage()).toEqual({
      ...usage,
      expiredBytes: 0,
    });
  });
});

it('removes the downloads of a visit that the user may no longer see', async () => {
  const visit = buildVisit(phone.formVersion, {receivedMediaIds: ['revoked']});
  await phone.receiveChanges({visits: [visit]});
  await downloadPhoto('revoked');
  await downloadPhoto('other');
  phone.server.addPages({removals: [{entity: 'visit', id: visit.id}]});

  await phone.syncNow();

  expect(await listStoredMediaIds()).toEqual(new Set(['other']));
});

it("removes the downloads, and no draft's photo, when the user's access changes", async () => {
  const {mediaId} = await addPhotoToNewDraft();
  await downloadPhoto('downloaded');
  phone.server.addPages({isReset: true});

  await phone.syncNow();

  expect(await listStoredMediaIds()).toEqual(new Set([mediaId]));
});

it('keeps only the unsent photos of a company that removed the user', async () => {
  await submitPhoto({isSent: true});
  const unsentPhotoId = await submitPhoto({isSent: false});

  await phone.session.media.dropCompany(COMPANY_ID);

  expect(await listStoredMediaIds()).toEqual(new Set([unsentPhotoId]));
});

it('removes the photos of a discarded draft and of no other', async () => {
  const kept = await addPhotoToNewDraft();
  const discarded = await addPhotoToNewDraft();

  await discardDraft(phone.session, discarded.draftId);

  await waitFor(async () =>
    expect(await listStoredMediaIds()).toEqual(new Set([kept.mediaId])),
  );
});

it('keeps the photos of a visit when an edit of it is cancelled', async () => {
  const {draftId: visitId, mediaId} = await addPhotoToNewDraft();
  await submitDraft(phone.session, visitId);
  const draftId = await startEditDraft(phone.session, visitId);
  await takePhotos(phone, {...phone.target, draftId}, 1);
  await deletePhotos(phone.session, {draftId}, [mediaId]);

  await discardDraft(phone.session, draftId);

  await waitFor(async () =>
    expect(await listStoredMediaIds()).toEqual(new Set([mediaId])),
  );
});

it('keeps the waiting shot of an edit that is reopened after its visit changed', async () => {
  const {session, services} = phone;
  const visit = buildVisit(phone.formVersion);
  await phone.receiveChanges({visits: [visit]});
  const draftId = await startEditDraft(session, visit.id);
  const saving = addShot(phone, {...phone.target, draftId});
  services.device.setStorageFull(true);
  await saving;
  await phone.receiveChanges({visits: [{...visit, revision: 2}]});

  const resumedId = await startEditDraft(session, visit.id);

  services.device.setStorageFull(false);
  await session.media.flushCaptures(resumedId);
  expect(await listDraftPhotos(phone, resumedId)).toHaveLength(1);
});

it('removes the photos of a try-out at the next start', async () => {
  const draftId = await startTryOutDraft(phone.session, {
    companyId: COMPANY_ID,
    definition: buildDefinition(),
  });
  await takePhotos(phone, {...phone.target, draftId}, 1);
  expect(await listUserFiles(phone)).toHaveLength(FILES_PER_PHOTO);

  const restarted = await phone.restartApp();

  await waitFor(async () => expect(await listUserFiles(restarted)).toEqual([]));
});

it('puts deleted photos back in their positions on Undo', async () => {
  await takePhotos(phone, phone.target, 4);
  const [first, , third] = await listDraftPhotos(phone, phone.draftId);
  const undoDeletion = await deletePhotos(phone.session, phone.target, [
    first!.id,
    third!.id,
  ]);

  await undoDeletion();

  const photos = await listDraftPhotos(phone, phone.draftId);
  expect(readPhotoLabels(phone, photos)).toEqual([
    'shot 1',
    'shot 2',
    'shot 3',
    'shot 4',
  ]);
});

it('downloads a photo once and keeps it when the cache is emptied', async () => {
  const {media} = phone.session;
  const {fetchDownload} = phone.services.device;
  fetchDownload.mockResolvedValue('jpeg');
  await Promise.all([
    media.loadFile('remote', 'photo'),
    media.loadFile('remote', 'photo'),
  ]);

  await phone.services.files.remove({root: 'cache', path: ''});
  const file = await media.loadFile('remote', 'photo');

  expect(phone.services.device.readFile(file).toString()).toBe('jpeg');
  expect(fetchDownload.mock.calls).toMatchObject([
    [{headers: {Authorization: 'Bearer token-1'}}],
  ]);
});
