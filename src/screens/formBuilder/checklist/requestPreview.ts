import type {Files, MultipartBody, PickedDocument} from '../../../services';
import {Session} from '../../../session/Session';
import type {ChecklistOptions, ChecklistPreview} from '../../../types';

export const MAX_CHECKLIST_BYTES = 5 * 1024 * 1024;

const UPLOAD_TIMEOUT_MS = 120_000;

export type ChecklistSource = {text: string} | PickedDocument;

interface PreviewRequest {
  companyId: string;
  source: ChecklistSource;
  options: ChecklistOptions;
}

export async function requestPreview(
  {api}: Session,
  files: Files,
  {companyId, source, options}: PreviewRequest,
): Promise<ChecklistPreview> {
  const config = {timeout: UPLOAD_TIMEOUT_MS};
  if ('text' in source) {
    return (
      await api.client.previewChecklistText(
        companyId,
        {text: source.text, options},
        config,
      )
    ).data;
  }
  // The generated client takes a Blob, which React Native cannot upload from a file.
  const body: MultipartBody = new FormData();
  body.append('options', JSON.stringify(options));
  body.append(
    'file',
    await files.createUploadPart(source.file, {
      fileName: source.fileName,
      mimeType: 'application/octet-stream',
    }),
  );
  const path = `/companies/${companyId}/checklist-previews/file`;
  return (await api.http.postForm<ChecklistPreview>(path, body, config)).data;
}
