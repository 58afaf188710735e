import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {getLabel, joinLabels} from '../../../../forms/labels';
import {parseLengthPair} from '../../../../forms/parseLength';
import {useLanguage} from '../../../../i18n';
import type {LengthUnit} from '../../../../types';
import {changeValue} from '../../draftChanges';
import {useLengthText} from '../../hooks/useLengthText';
import type {Question} from '../../questions';
import {useRunnerActions} from '../../RunnerContext';
import {CandidateButtons} from './CandidateButtons';
import {SuggestionPanel} from './SuggestionPanel';

interface Props {
  question: Question;
  unit: LengthUnit;
  /** Receives the second length of text such as `12x14`. */
  nextQuestion: Question | null;
}

/** Offers what an ambiguous length can mean. */
export function LengthReadings({
  question,
  unit,
  nextQuestion,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const {saveChange} = useRunnerActions();
  const {text, unreadResult} = useLengthText(question, unit);

  if (unreadResult?.status === 'ambiguous') {
    return (
      <CandidateButtons
        question={question}
        candidates={unreadResult.candidates}
      />
    );
  }
  const pair = unreadResult && parseLengthPair(text, unit);
  if (!pair || !nextQuestion) {
    return null;
  }
  const answers = [
    {...question, value: pair[0]},
    {...nextQuestion, value: pair[1]},
  ];
  const labels = answers.map(
    answer =>
      `${getLabel(answer.field, language)} ${formatAnswer(answer, language)}`,
  );
  return (
    <SuggestionPanel
      prompt={t('runner.question.fillBoth')}
      actions={[
        {
          label: joinLabels(...labels),
          onPress: () =>
            answers.forEach(({key, value}) =>
              saveChange(changeValue(key, value)),
            ),
        },
      ]}
    />
  );
}
