import type {ReactElement} from 'react';
import {DraftPhotoStrip} from '../../../../components/photos/DraftPhotoStrip';
import type {Question} from '../../questions';
import {useRunnerActions} from '../../RunnerContext';

interface Props {
  question: Question;
}

export function QuestionPhotos({question}: Props): ReactElement {
  const {draftId} = useRunnerActions();
  return (
    <DraftPhotoStrip
      draftId={draftId}
      fieldId={question.field.id}
      instanceId={question.instance?.id ?? null}
      photos={question.photos}
    />
  );
}
