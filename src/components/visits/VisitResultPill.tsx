import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VisitRow} from '../../database/visits/table';
import type {VisitEvaluation} from '../../forms/evaluationTypes';
import {countPassResults} from '../../forms/summary';
import {Pill} from '../ui';

interface Props {
  visit: VisitRow;
  evaluation: VisitEvaluation;
}

/** Renders nothing for a visit that passes no judgment, such as a measure. */
export function VisitResultPill({
  visit,
  evaluation,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  if (visit.isVoid) {
    return <Pill icon="ban" label={t('visitList.voided')} />;
  }
  if (visit.hasBadResult) {
    const count = visit.record.badResultCount;
    return (
      <Pill tone="red" icon="flag" label={t('runner.badResults', {count})} />
    );
  }
  const {passCount, totalCount} = countPassResults(evaluation);
  return evaluation.isComplete && totalCount > 0 && passCount === totalCount ? (
    <Pill tone="green" icon="check" label={t('visitList.allPassed')} />
  ) : null;
}
