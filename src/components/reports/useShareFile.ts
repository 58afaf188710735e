import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useServices} from '../../services';
import type {GeneratedFile} from '../../sync/reports/jobs';

const MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

/** Returns a function that opens the share sheet. Receiving apps go by the name's extension. */
export function useShareFile(
  extension: keyof typeof MIME_TYPES,
): (generatedFile: GeneratedFile) => void {
  const {share} = useServices();
  return useExclusiveAction(({file, fileName}: GeneratedFile) => {
    const stem = fileName.replace(new RegExp(`\\.${extension}$`, 'i'), '');
    return share.shareFile({
      file,
      fileName: `${stem}.${extension}`,
      mimeType: MIME_TYPES[extension],
      subject: stem,
    });
  });
}
