import type {Files, MultipartBody, PickedDocument} from '../services';

/** The server's limit for an imported checklist or customer list. */
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const IMPORT_TIMEOUT_MS = 120_000;

/** The generated client takes a Blob, which React Native cannot upload from a file. */
export async function buildDocumentBody(
  files: Files,
  {file, fileName}: PickedDocument,
): Promise<MultipartBody> {
  const body: MultipartBody = new FormData();
  body.append(
    'file',
    await files.createUploadPart(file, {
      fileName,
      mimeType: 'application/octet-stream',
    }),
  );
  return body;
}
