import type {ReactElement} from 'react';
import {TextField} from '../../../../components/ui';
import {MAX_ANSWER_TEXT_LENGTH} from '../../../../forms/content';
import {changeValue} from '../../draftChanges';
import {useOptimisticInput} from '../../hooks/useOptimisticInput';
import {useRunnerActions} from '../../RunnerContext';
import type {InputProps} from './inputProps';

export function TextAnswerInput({question, frame}: InputProps): ReactElement {
  const {saveChange, setFocus} = useRunnerActions();
  const isMultiline = question.field.type === 'note';
  const [text, changeText] = useOptimisticInput(
    question.typedText ?? '',
    nextText => saveChange(changeValue(question.key, nextText)),
  );
  return (
    <TextField
      {...frame}
      multiline={isMultiline}
      scrollEnabled={!isMultiline}
      returnKeyType={isMultiline ? 'default' : 'done'}
      maxLength={MAX_ANSWER_TEXT_LENGTH}
      value={text}
      onChangeText={changeText}
      onFocus={() => setFocus({key: question.key, target: 'input'})}
    />
  );
}
