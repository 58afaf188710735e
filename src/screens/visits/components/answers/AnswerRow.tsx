import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AttachmentRow} from '../../../../components/attachments/AttachmentRow';
import {PhotoStrip} from '../../../../components/photos/PhotoGrid';
import {Column, Pill, Row} from '../../../../components/ui';
import type {EvaluatedAnswer} from '../../../../forms/evaluationTypes';
import {getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import type {VisitView} from '../../visitView';
import {AnswerNote} from './AnswerNote';
import {LabeledAnswer} from './LabeledAnswer';

interface Props {
  view: VisitView;
  answer: EvaluatedAnswer;
}

export const AnswerRow = memo(function AnswerRowContent({
  view,
  answer,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {key, field, note} = answer;
  const label = getLabel(field, useLanguage());
  return (
    <Column gap="sm">
      <LabeledAnswer label={label} answer={answer} />
      <AnswerNote note={note} />
      <PhotoStrip
        title={label}
        columnCount={4}
        photos={view.photosByKey.get(key) ?? []}
        receivedMediaIds={view.visit.record.receivedMediaIds}
      />
      {view.attachmentsByKey.get(key)?.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      {field.officeOnly && (
        <Row>
          <Pill icon="lock" label={t('visits.answers.officeOnly')} />
        </Row>
      )}
    </Column>
  );
});
