import {
  buildDocumentBody,
  IMPORT_TIMEOUT_MS,
} from '../../../api/documentUpload';
import type {Files, PickedDocument} from '../../../services';
import {Session} from '../../../session/Session';
import type {ChecklistOptions, ChecklistPreview} from '../../../types';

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
  const config = {timeout: IMPORT_TIMEOUT_MS};
  if ('text' in source) {
    return (
      await api.client.previewChecklistText(
        companyId,
        {text: source.text, options},
        config,
      )
    ).data;
  }
  const body = await buildDocumentBody(files, source);
  body.append('options', JSON.stringify(options));
  const path = `/companies/${companyId}/checklist-previews/file`;
  return (await api.http.postForm<ChecklistPreview>(path, body, config)).data;
}
