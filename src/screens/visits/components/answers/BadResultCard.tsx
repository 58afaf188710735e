import type {ReactElement} from 'react';
import {FollowUpLink} from '../../../../components/followUps/FollowUpLink';
import {PhotoStrip} from '../../../../components/photos/PhotoGrid';
import {Card, Column, Pill, Row, Text} from '../../../../components/ui';
import {parseAnswerKey} from '../../../../forms/answerKeys';
import type {EvaluatedAnswer} from '../../../../forms/evaluationTypes';
import {getLabel, joinLabels} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {describeFollowUp} from '../../../followUps/describeFollowUp';
import type {VisitView} from '../../visitView';
import {AnswerNote} from './AnswerNote';

interface Props {
  view: VisitView;
  answer: EvaluatedAnswer;
}

export function BadResultCard({view, answer}: Props): ReactElement {
  const language = useLanguage();
  const {visit} = view;
  const description = describeFollowUp(
    parseAnswerKey(answer.key),
    view,
    language,
  );
  const {title, details} = description;

  return (
    <Card isAlert role="group" aria-label={title}>
      <Row justify="space-between" isWrapping>
        <Pill tone="red" icon="flag" label={description.answer} />
        <Text variant="caption">
          {answer.instance
            ? description.question
            : getLabel(answer.step, language)}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="card">{title}</Text>
        {details.length > 0 && (
          <Text variant="paragraph">
            {joinLabels(...details.map(({value}) => value))}
          </Text>
        )}
      </Column>
      <AnswerNote note={description.note} />
      <PhotoStrip
        title={title}
        columnCount={4}
        photos={description.photos}
        receivedMediaIds={visit.record.receivedMediaIds}
      />
      <FollowUpLink visitId={visit.id} answerKey={answer.key} />
    </Card>
  );
}
