import {getErrorCode} from '../../api/errors';
import type {MediaFile, MediaKind} from '../../database/media/tables';
import type {UploadOutcome} from '../../database/media/uploads';
import type {MultipartBody} from '../../services';
import type {ErrorCode, UploadResponse} from '../../types';
import type {MediaContext} from './mediaContext';
import {getMediaFile, getMediaFileName} from './mediaPaths';
import {fetchServerTime} from './retention';

const MIME_TYPES: Record<MediaKind, string> = {
  photo: 'image/jpeg',
  pdf: 'application/pdf',
  logo: 'image/png',
};

/** Sending the same bytes again would get the same answer. */
const REFUSAL_CODES: ErrorCode[] = [
  'checksumMismatch',
  'fileTooLarge',
  'limitExceeded',
  'unsupportedFile',
];

const BASE_TIMEOUT_MS = 30_000;
const MIN_BYTES_PER_MS = 4;

/** `retry` concerns this file alone; `pause` means that no other would get through. */
export type UploadResult = UploadOutcome | 'retry' | 'pause';

function buildRefusal(errorCode: ErrorCode): UploadOutcome {
  return {uploadState: 'failed', errorCode, confirmedAt: null};
}

export async function uploadFile(
  {userId, database, services, api}: MediaContext,
  {id, kind, sha256, sizeBytes}: MediaFile,
  signal: AbortSignal,
): Promise<UploadResult> {
  const file = getMediaFile(userId, 'originals', id, kind);
  // React Native reports a missing file as a network error.
  if (!(await services.files.exists(file))) {
    return buildRefusal('notFound');
  }
  const metadata = {
    fileName: getMediaFileName(id, kind),
    mimeType: MIME_TYPES[kind],
  };
  const body: MultipartBody = new FormData();
  body.append('mediaId', id);
  body.append('sha256', sha256);
  body.append('file', await services.files.createUploadPart(file, metadata));

  try {
    const {data} = await api.http.postForm<Partial<UploadResponse> | null>(
      '/media',
      body,
      {
        signal,
        timeout: BASE_TIMEOUT_MS + Math.round(sizeBytes / MIN_BYTES_PER_MS),
      },
    );
    // A captive portal also answers 200.
    return data?.remoteKey
      ? {
          uploadState: 'done',
          errorCode: null,
          confirmedAt: await fetchServerTime(database),
        }
      : 'pause';
  } catch (error) {
    const code = getErrorCode(error);
    const refusalCode = REFUSAL_CODES.find(candidate => candidate === code);
    if (refusalCode) {
      return buildRefusal(refusalCode);
    }
    return code === 'noConnection' || code === 'unauthenticated'
      ? 'pause'
      : 'retry';
  }
}
