import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AttachButton} from '../../../../components/attachments/AttachButton';
import {AttachmentRow} from '../../../../components/attachments/AttachmentRow';
import {useAttachPdf} from '../../../../components/attachments/useAttachPdf';
import {FieldFrame, showToast} from '../../../../components/ui';
import {applyVisitChanges} from '../../../../database/visits/changes';
import {useSession} from '../../../../session/hooks';
import type {Attachment} from '../../../../types';
import {useRunnerActions} from '../../RunnerContext';
import type {InputProps} from './inputProps';

export function AttachmentInput({question, frame}: InputProps): ReactElement {
  const {t} = useTranslation();
  const {drafts} = useSession();
  const {draftId, saveChange} = useRunnerActions();

  function setAttachment(key: string, value: Attachment | null): void {
    saveChange(draft => ({
      content: applyVisitChanges(draft, [{kind: 'attachment', key, value}])
        .content,
    }));
  }

  function removeAttachment(attachment: Attachment): void {
    setAttachment(attachment.id, null);
    showToast({
      message: t('attachments.removed', {fileName: attachment.fileName}),
      onUndo: () => setAttachment(attachment.id, attachment),
    });
  }

  const attaching = useAttachPdf({
    draftId,
    countAttachments: async () =>
      (await drafts.findDraft(draftId))?.content.attachments.length ?? 0,
    savePdf: pdf =>
      setAttachment(pdf.id, {
        ...pdf,
        fieldId: question.field.id,
        instanceId: question.instance?.id ?? null,
      }),
  });

  return (
    <FieldFrame {...frame}>
      {question.attachments.map(attachment => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          onRemove={removeAttachment}
        />
      ))}
      <AttachButton {...attaching} />
    </FieldFrame>
  );
}
