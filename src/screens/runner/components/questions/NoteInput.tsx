import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../../components/ui';
import {MAX_ANSWER_TEXT_LENGTH} from '../../../../forms/content';
import {getLabel} from '../../../../forms/labels';
import {useLanguage} from '../../../../i18n';
import {changeNote} from '../../draftChanges';
import {useOptimisticInput} from '../../hooks/useOptimisticInput';
import type {Question} from '../../questions';
import {useRunnerActions} from '../../RunnerContext';

interface Props {
  question: Question;
  isLabelHidden?: boolean;
}

export function NoteInput({question, isLabelHidden}: Props): ReactElement {
  const {t} = useTranslation();
  const {saveChange, setFocus} = useRunnerActions();
  const {key, field, isBad, noteText, focus} = question;
  const label = getLabel(field, useLanguage());
  const [text, changeText] = useOptimisticInput(noteText, nextText =>
    saveChange(changeNote(key, nextText)),
  );
  return (
    <TextField
      multiline
      scrollEnabled={false}
      autoFocus={focus?.target === 'note'}
      label={t('runner.question.noteLabel', {label})}
      isLabelHidden={isLabelHidden}
      placeholder={t(
        `runner.question.${isBad ? 'badNotePlaceholder' : 'notePlaceholder'}`,
      )}
      maxLength={MAX_ANSWER_TEXT_LENGTH}
      value={text}
      onChangeText={changeText}
      onFocus={() => setFocus({key, target: 'note'})}
    />
  );
}
