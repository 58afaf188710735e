import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AttachButton} from '../../../components/attachments/AttachButton';
import {AttachmentRow} from '../../../components/attachments/AttachmentRow';
import {isUnsent} from '../../../components/sync/SyncStatePill';
import {Column, EmptyState, Pill, RowGroup} from '../../../components/ui';
import {buildAnswerKey} from '../../../forms/answerKeys';
import {useLanguage} from '../../../i18n';
import type {Attachment} from '../../../types';
import {createQuestionTitles} from '../questionTitles';
import type {VisitActions} from '../useVisitActions';
import type {VisitView} from '../visitView';

interface Props {
  view: VisitView;
  actions: VisitActions;
}

export function FileList({view, actions}: Props): ReactElement {
  const {t} = useTranslation();
  const {getQuestionTitle} = createQuestionTitles(view, useLanguage());
  const {syncState, record} = view.visit;
  const {attachments} = record.content;
  if (attachments.length === 0 && !actions.canEdit) {
    return (
      <EmptyState
        icon="paperclip"
        tone="gray"
        title={t('visits.files.emptyTitle')}
      />
    );
  }

  /** The file of a visible question is removed in the runner, which checks that it is not required. */
  function isRemovable({fieldId, instanceId}: Attachment): boolean {
    const isAnswer =
      fieldId !== null &&
      view.evaluation.answers.has(buildAnswerKey(fieldId, instanceId));
    return actions.canEdit && !isAnswer;
  }

  const pendingPill = (
    <Pill
      tone="amber"
      icon="cloudUpload"
      label={t(
        isUnsent(syncState) ? 'common.waitingToSend' : 'visits.files.onTheWay',
      )}
    />
  );
  return (
    <Column gap="md">
      {attachments.length > 0 && (
        <RowGroup>
          {attachments.map(attachment => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              detail={getQuestionTitle(attachment)}
              badge={
                !record.receivedMediaIds.includes(attachment.id) && pendingPill
              }
              onRemove={
                isRemovable(attachment) ? actions.removeAttachment : undefined
              }
            />
          ))}
        </RowGroup>
      )}
      {actions.canEdit && (
        <AttachButton
          attachPdf={actions.attachPdf}
          isAttaching={actions.isAttaching}
        />
      )}
    </Column>
  );
}
