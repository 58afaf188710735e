import {v4 as createUuid} from 'uuid';
import {getHolderId} from '../database/media/tables';
import type {PhotoTarget} from '../database/media/tables';
import type {FileRef} from '../services';
import {getMediaFile, getUserDirectory} from '../sync/media/mediaPaths';
import type {Photo, VisitPhoto} from '../types';
import {readJpegLabel} from './jpegFiles';
import type {TestSession} from './testSession';
import {createSessionWithForm} from './visits';

export const CAPTURE_DETAILS = {
  source: 'camera',
  takenAt: '2027-01-08T15:41:00.000Z',
  lat: 30.2672,
  lng: -97.7431,
} as const;

export function buildPhoto(overrides: Partial<VisitPhoto> = {}): VisitPhoto {
  return {
    ...CAPTURE_DETAILS,
    id: createUuid(),
    fieldId: 'guardrails',
    instanceId: null,
    sha256: 'a'.repeat(64),
    sizeBytes: 600_000,
    width: 1536,
    height: 2048,
    caption: '',
    markup: [],
    ...overrides,
  };
}

/** Opens a test session with one draft; `target` is its `guardrails` question. */
export async function createSessionWithDraft(
  options?: Parameters<typeof createSessionWithForm>[0],
) {
  const phone = await createSessionWithForm(options);
  const draftId = await phone.startVisit();
  return {
    ...phone,
    draftId,
    target: {draftId, fieldId: 'guardrails', instanceId: null},
  };
}

/** Resolves once the shot is durable. */
export function addShot({session, services}: TestSession, target: PhotoTarget) {
  return session.media.captureQueue.addCapture(
    target,
    CAPTURE_DETAILS,
    services.camera.capturePhoto,
  );
}

/** Resolves once the shots are photos. */
export async function takePhotos(
  phone: TestSession,
  target: PhotoTarget,
  count: number,
) {
  await Promise.all(Array.from({length: count}, () => addShot(phone, target)));
  await phone.session.media.flushCaptures(getHolderId(target));
}

/** Writes `content` where a picker leaves its copy. */
export function writePickedFile(
  {services}: TestSession,
  content: string | Uint8Array,
) {
  const file: FileRef = {root: 'cache', path: `picked/${createUuid()}`};
  services.device.writeFile(file, content);
  return file;
}

/** Makes the next call of `mock` wait, and returns the function that lets it proceed. */
export function holdNextCall(mock: jest.Mock) {
  const implementation = mock.getMockImplementation();
  let releaseCall = () => {};
  const release = new Promise<void>(resolve => (releaseCall = resolve));
  mock.mockImplementationOnce(async (...args) => {
    const result = await implementation?.(...args);
    await release;
    return result;
  });
  return releaseCall;
}

export async function listDraftPhotos({session}: TestSession, draftId: string) {
  return (await session.drafts.findDraft(draftId))?.content.photos ?? [];
}

/** Returns the label inside each photo's stored file, such as `shot 1`. */
export function readPhotoLabels(
  {session, services}: TestSession,
  photos: Photo[],
) {
  return photos.map(({id}) =>
    readJpegLabel(
      services.device.readFile(
        getMediaFile(session.userId, 'originals', id, 'photo'),
      ),
    ),
  );
}

export function listUserFiles({session, services}: TestSession) {
  return services.files.list(getUserDirectory(session.userId));
}
