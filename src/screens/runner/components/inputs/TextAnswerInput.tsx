import type {ReactElement} from 'react';
import {TextField} from '../../../../components/ui';
import {MAX_ANSWER_TEXT_LENGTH} from '../../../../forms/content';
import {changeValue} from '../../draftChanges';
import {useRunnerActions} from '../../RunnerContext';
import type {InputProps} from './inputProps';

export function TextAnswerInput({question, frame}: InputProps): ReactElement {
  const {saveChange, setFocus} = useRunnerActions();
  const isMultiline = question.field.type === 'note';
  return (
    <TextField
      {...frame}
      multiline={isMultiline}
      scrollEnabled={!isMultiline}
      returnKeyType={isMultiline ? 'default' : 'done'}
      maxLength={MAX_ANSWER_TEXT_LENGTH}
      value={question.typedText ?? ''}
      onChangeText={text => saveChange(changeValue(question.key, text))}
      onFocus={() => setFocus(null)}
    />
  );
}
