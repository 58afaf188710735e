import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {
  buildDocumentBody,
  IMPORT_TIMEOUT_MS,
  MAX_IMPORT_BYTES,
} from '../../api/documentUpload';
import {type PickedDocument, useServices} from '../../services';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import type {CustomerImportResult} from '../../types';

interface CustomerImport {
  /** What importing the chosen file would do. */
  preview?: {document: PickedDocument; result: CustomerImportResult};
  error: unknown;
  isBusy: boolean;
  chooseFile: () => void;
  importFile: (document: PickedDocument, onImported: () => void) => void;
}

export function useCustomerImport(): CustomerImport {
  const {documentPicker, files} = useServices();
  const session = useSession();
  const companyId = useCurrentCompanyId();

  async function uploadFile(
    document: PickedDocument,
    isDryRun: boolean,
  ): Promise<CustomerImportResult> {
    const body = await buildDocumentBody(files, document);
    const response = await session.api.http.postForm<CustomerImportResult>(
      `/companies/${companyId}/customer-imports`,
      body,
      {params: {isDryRun}, timeout: IMPORT_TIMEOUT_MS},
    );
    return response.data;
  }

  const submission = useMutation({
    mutationFn: (document: PickedDocument) => uploadFile(document, false),
    onSuccess: () => session.sync.runNow(),
  });
  const dryRun = useMutation({
    mutationFn: async (document: PickedDocument) => ({
      document,
      result: await uploadFile(document, true),
    }),
    onMutate: submission.reset,
  });
  const selection = useMutation({
    mutationFn: () =>
      documentPicker.pickDocument({
        kind: 'table',
        maxSizeBytes: MAX_IMPORT_BYTES,
      }),
    onSuccess: document => document && dryRun.mutate(document),
  });

  const pickedFile = dryRun.variables?.file;
  useEffect(
    () => () => {
      if (pickedFile) {
        files.remove(pickedFile).catch(console.warn);
      }
    },
    [files, pickedFile],
  );

  return {
    preview: dryRun.data,
    error: selection.error ?? dryRun.error ?? submission.error,
    isBusy: selection.isPending || dryRun.isPending || submission.isPending,
    chooseFile: selection.mutate,
    importFile: (document, onImported) =>
      submission.mutate(document, {onSuccess: onImported}),
  };
}
