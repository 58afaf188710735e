import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {FileTooLargeError, useServices} from '../../services';
import {useSession} from '../../session/hooks';
import {MAX_ATTACHMENT_BYTES} from '../../sync/media/limits';
import {UnsupportedFileError} from '../../sync/media/originals';
import type {Attachment} from '../../types';
import {showToast, useErrorToast} from '../ui';

/** The server enforces the same limits. */
export const ATTACHMENT_LIMITS = {
  maxCount: 10,
  maxMegabytes: MAX_ATTACHMENT_BYTES / 1024 ** 2,
};

export type PickedPdf = Omit<Attachment, 'fieldId' | 'instanceId'>;

interface Options {
  /** Null for a file that goes straight into a submitted visit. */
  draftId: string | null;
  /** Counts the attachments of the whole visit. */
  countAttachments: () => number | Promise<number>;
  savePdf: (pdf: PickedPdf) => void | Promise<void>;
}

export interface PdfAttaching {
  attachPdf: () => void;
  isAttaching: boolean;
}

/** Lets the user pick a PDF, stores it, and says why when it is refused. */
export function useAttachPdf({
  draftId,
  countAttachments,
  savePdf,
}: Options): PdfAttaching {
  const {t} = useTranslation();
  const {documentPicker, files} = useServices();
  const {media} = useSession();
  const showError = useErrorToast();

  function showRefusal(reason: 'tooMany' | 'tooLarge' | 'notPdf'): void {
    showToast({
      message: t(`attachments.refusals.${reason}`, ATTACHMENT_LIMITS),
      tone: 'error',
    });
  }

  async function pickAndSave(): Promise<void> {
    if ((await countAttachments()) >= ATTACHMENT_LIMITS.maxCount) {
      showRefusal('tooMany');
      return;
    }
    const document = await documentPicker.pickDocument({
      kind: 'pdf',
      maxSizeBytes: MAX_ATTACHMENT_BYTES,
    });
    if (!document) {
      return;
    }
    const {file, fileName} = document;
    try {
      await savePdf({...(await media.importPdf(file, draftId)), fileName});
    } catch (error) {
      await files.remove(file);
      throw error;
    }
    showToast({message: t('attachments.attached', {fileName})});
  }

  function reportError(error: unknown): void {
    if (error instanceof FileTooLargeError) {
      showRefusal('tooLarge');
    } else if (error instanceof UnsupportedFileError) {
      showRefusal('notPdf');
    } else {
      showError(error);
    }
  }

  const {mutate, isPending} = useMutation({
    mutationFn: pickAndSave,
    onError: reportError,
  });
  return {attachPdf: () => mutate(), isAttaching: isPending};
}
