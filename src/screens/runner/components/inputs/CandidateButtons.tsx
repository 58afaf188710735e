import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {useLanguage} from '../../../../i18n';
import {changeValue} from '../../draftChanges';
import type {Question} from '../../questions';
import {useRunnerActions} from '../../RunnerContext';
import {SuggestionPanel} from './SuggestionPanel';

interface Props {
  question: Question;
  /** The values that the typed text can mean. */
  candidates: number[];
}

export function CandidateButtons({question, candidates}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {saveChange} = useRunnerActions();
  const {key, field} = question;
  return (
    <SuggestionPanel
      prompt={t(
        `runner.question.${candidates.length > 1 ? 'whichReading' : 'confirmReading'}`,
      )}
      actions={candidates.map(value => ({
        label: formatAnswer({field, value}, language),
        onPress: () => saveChange(changeValue(key, value)),
      }))}
    />
  );
}
