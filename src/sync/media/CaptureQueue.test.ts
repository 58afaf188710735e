import {discardDraft, updateDraft} from '../../database/drafts/writes';
import {capturesTable} from '../../database/media/tables';
import {updateAnswer} from '../../forms/content';
import {StorageFullError} from '../../services';
import {addExifBlock, createLabeledJpeg} from '../../testing/jpegFiles';
import {
  addShot,
  CAPTURE_DETAILS,
  createSessionWithDraft,
  holdNextCall,
  listDraftPhotos,
  listUserFiles,
  readPhotoLabels,
  takePhotos,
  writePickedFile,
} from '../../testing/photos';
import type {TestSession} from '../../testing/testSession';
import {MAX_PHOTO_BYTES} from './limits';
import {getMediaFile} from './mediaPaths';

let phone: Awaited<ReturnType<typeof createSessionWithDraft>>;

beforeEach(async () => {
  phone = await createSessionWithDraft();
});

async function listLabels(testSession: TestSession = phone) {
  return readPhotoLabels(
    testSession,
    await listDraftPhotos(testSession, phone.draftId),
  );
}

async function importFromLibrary(content: string | Uint8Array) {
  const file = writePickedFile(phone, content);
  await phone.session.media.captureQueue.addCapture(
    phone.target,
    {...CAPTURE_DETAILS, source: 'library'},
    destination => phone.services.files.move(file, destination),
  );
  await phone.session.media.flushCaptures(phone.draftId);
}

it('turns a sideways shot into an upright photo with its time and position', async () => {
  await takePhotos(phone, phone.target, 1);

  expect(await listDraftPhotos(phone, phone.draftId)).toMatchObject([
    {...CAPTURE_DETAILS, fieldId: 'guardrails', width: 24, height: 32},
  ]);
});

it('keeps only the photo and its thumbnail', async () => {
  await takePhotos(phone, phone.target, 1);

  const [photo] = await listDraftPhotos(phone, phone.draftId);
  const names = (await listUserFiles(phone)).map(entry => entry.name);
  expect(names.sort()).toEqual([
    `${photo!.id}.jpg`,
    `${photo!.id}.thumbnail.jpg`,
  ]);
});

it('keeps the order of the presses when a later shot is saved first', async () => {
  const releaseFirstShot = holdNextCall(phone.services.camera.capturePhoto);
  const firstShot = addShot(phone, phone.target);
  await addShot(phone, phone.target);

  releaseFirstShot();
  await Promise.all([
    firstShot,
    phone.session.media.flushCaptures(phone.draftId),
  ]);

  expect(await listLabels()).toEqual(['shot 1', 'shot 2']);
});

it('saves further shots while one is being resized, and resizes one at a time', async () => {
  const {resizeImage} = phone.services.images;
  const releaseResize = holdNextCall(resizeImage);

  for (let count = 0; count < 5; count++) {
    await addShot(phone, phone.target);
  }

  expect(await phone.database.countRows(capturesTable)).toBe(5);
  expect(resizeImage).toHaveBeenCalledTimes(1);
  releaseResize();
});

it('resumes unprocessed shots after a kill, with the note typed before them', async () => {
  await updateDraft(phone.session, phone.draftId, ({content}) => ({
    content: updateAnswer(content, 'guardrails', {note: 'Loose post'}),
  }));
  await phone.session.media.stop();
  await Promise.all([
    addShot(phone, phone.target),
    addShot(phone, phone.target),
  ]);
  expect(await listLabels()).toEqual([]);

  const restarted = await phone.restartApp();
  await restarted.session.media.flushCaptures(phone.draftId);

  const draft = await restarted.session.drafts.findDraft(phone.draftId);
  expect(draft?.content.answers.guardrails?.note).toBe('Loose post');
  expect(await listLabels(restarted)).toEqual(['shot 1', 'shot 2']);
});

it('deletes a capture whose process was killed before the camera delivered a file', async () => {
  await phone.session.media.stop();
  phone.services.camera.capturePhoto.mockResolvedValueOnce();
  await addShot(phone, phone.target);

  const {session} = await phone.restartApp();
  await session.media.flushCaptures(phone.draftId);

  expect(await session.database.countRows(capturesTable)).toBe(0);
});

it('leaves no trace of a shot that does not fit', async () => {
  await takePhotos(phone, phone.target, 5);
  phone.services.device.setStorageFull(true);

  await expect(addShot(phone, phone.target)).rejects.toThrow(StorageFullError);

  expect(await listLabels()).toHaveLength(5);
  expect(await phone.database.countRows(capturesTable)).toBe(0);
});

it('keeps a shot that cannot be resized yet, and refuses to flush until it is', async () => {
  const saving = addShot(phone, phone.target);
  phone.services.device.setStorageFull(true);
  await saving;
  await expect(
    phone.session.media.flushCaptures(phone.draftId),
  ).rejects.toThrow(StorageFullError);

  phone.services.device.setStorageFull(false);
  await phone.session.media.flushCaptures(phone.draftId);

  expect(await listLabels()).toEqual(['shot 1']);
});

it('adds a photo once when its first save fails', async () => {
  const releaseResize = holdNextCall(phone.services.images.resizeImage);
  await addShot(phone, phone.target);
  phone.services.device.setDatabaseFull(true);
  releaseResize();
  await expect(
    phone.session.media.flushCaptures(phone.draftId),
  ).rejects.toThrow();

  phone.services.device.setDatabaseFull(false);
  await phone.session.media.flushCaptures(phone.draftId);

  expect(await listLabels(await phone.restartApp())).toEqual(['shot 1']);
});

it('takes a discarded shot out of the draft whose save failed', async () => {
  const {captureQueue} = phone.session.media;
  const releaseResize = holdNextCall(phone.services.images.resizeImage);
  await addShot(phone, phone.target);
  phone.services.device.setDatabaseFull(true);
  releaseResize();
  await captureQueue.retryCaptures();
  phone.services.device.setDatabaseFull(false);

  await captureQueue.discardCapture(captureQueue.captures.get()[0]!.id);

  expect(await listDraftPhotos(phone, phone.draftId)).toEqual([]);
});

it('removes a shot that a kill left behind after its resize', async () => {
  const file = getMediaFile(phone.session.userId, 'captures', 'old', 'photo');
  phone.services.device.writeFile(file, createLabeledJpeg('shot 1'));

  const restarted = await phone.restartApp();
  await restarted.session.media.flushCaptures(phone.draftId);

  expect(await listUserFiles(restarted)).toEqual([]);
});

it('compresses harder until a photo fits 2 MB', async () => {
  phone.services.images.resizeImage.mockImplementationOnce(
    async ({destination}) => {
      phone.services.device.writeFile(
        destination,
        new Uint8Array(MAX_PHOTO_BYTES + 1),
      );
      return {width: 1536, height: 2048};
    },
  );

  await takePhotos(phone, phone.target, 1);

  const [photo] = await listDraftPhotos(phone, phone.draftId);
  expect(photo!.sizeBytes).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});

it('removes the files of a shot whose draft was discarded meanwhile', async () => {
  const releaseResize = holdNextCall(phone.services.images.resizeImage);
  await addShot(phone, phone.target);
  await discardDraft(phone.session, phone.draftId);

  releaseResize();
  await phone.session.media.flushCaptures(phone.draftId);

  expect(await listUserFiles(phone)).toEqual([]);
});

describe('a library photo', () => {
  it('keeps its own time, position and orientation', async () => {
    const position = {lat: -33.5, lng: -70.25};
    const exif = {
      orientation: 5,
      dateTime: '2026:03:02 09:41:00',
      utcOffset: '-03:00',
      position,
    };

    await importFromLibrary(addExifBlock(createLabeledJpeg('porch'), exif));

    expect(await listDraftPhotos(phone, phone.draftId)).toMatchObject([
      {source: 'library', takenAt: '2026-03-02T12:41:00.000Z', ...position},
    ]);
    expect(phone.services.images.resizeImage.mock.calls[0]).toMatchObject([
      {orientation: 5},
    ]);
  });

  it('reads a time without an offset in the zone of the phone', async () => {
    await importFromLibrary(
      addExifBlock(createLabeledJpeg('porch'), {
        dateTime: '2026:03:02 09:41:00',
      }),
    );

    const [photo] = await listDraftPhotos(phone, phone.draftId);
    expect(photo!.takenAt).toBe(new Date(2026, 2, 2, 9, 41).toISOString());
  });

  it.each([
    ['no metadata', {}],
    [
      'zeroed metadata',
      {dateTime: '0000:00:00 00:00:00', position: {lat: 0, lng: 0}},
    ],
    [
      'impossible metadata',
      {dateTime: '9999:01:01 00:00:00', position: {lat: 95, lng: 10}},
    ],
  ])(
    'with %s gets the time of the import and no position',
    async (_name, exif) => {
      await importFromLibrary(addExifBlock(createLabeledJpeg('porch'), exif));

      expect(await listDraftPhotos(phone, phone.draftId)).toMatchObject([
        {takenAt: CAPTURE_DETAILS.takenAt, lat: null, lng: null},
      ]);
    },
  );

  it('of 400 megapixels is refused without being decoded', async () => {
    const jpeg = Buffer.from(createLabeledJpeg('panorama'));
    const sizeOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    jpeg.writeUInt16BE(20_000, sizeOffset);
    jpeg.writeUInt16BE(20_000, sizeOffset + 2);

    await importFromLibrary(jpeg);

    expect(phone.services.images.resizeImage).not.toHaveBeenCalled();
  });

  it('that is no picture holds back no other', async () => {
    await importFromLibrary('plain text');
    await importFromLibrary(createLabeledJpeg('porch'));

    expect(await listLabels()).toEqual(['porch']);
  });
});
