import type {ReactElement} from 'react';
import {FieldFrame} from '../../../../components/ui';
import {getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {useQuestionError} from '../../hooks/useQuestionError';
import type {Question} from '../../questions';
import {QuestionPhotos} from '../questions/QuestionPhotos';
import {AttachmentInput} from './AttachmentInput';
import {BinaryInput} from './BinaryInput';
import {CalculatedValue} from './CalculatedValue';
import {ChoiceInput} from './ChoiceInput';
import {DateTimeInput} from './DateTimeInput';
import {LengthInput} from './LengthInput';
import {NumberInput} from './NumberInput';
import {TextAnswerInput} from './TextAnswerInput';

interface Props {
  question: Question;
}

/** Renders the control of any field type. */
export function FieldInput({question}: Props): ReactElement {
  const {field} = question;
  const frame = {
    label: getLabel(field, useLanguage()),
    isLabelHidden: field.type !== 'measure',
    isRequired: field.required,
    error: useQuestionError(question),
  };
  const inputProps = {question, frame};
  switch (field.type) {
    case 'text':
    case 'note':
      return <TextAnswerInput {...inputProps} />;
    case 'number':
      return <NumberInput {...inputProps} field={field} />;
    case 'measure':
      return <LengthInput {...inputProps} unit={field.unit} />;
    case 'passFail':
    case 'yesNo':
      return <BinaryInput {...inputProps} field={field} />;
    case 'choice':
    case 'multipleChoice':
      return <ChoiceInput {...inputProps} field={field} />;
    case 'date':
    case 'time':
      return <DateTimeInput {...inputProps} />;
    case 'calculated':
      return <CalculatedValue {...inputProps} />;
    case 'photos':
      return (
        <FieldFrame {...frame}>
          <QuestionPhotos question={question} />
        </FieldFrame>
      );
    case 'attachment':
      return <AttachmentInput {...inputProps} />;
  }
}
