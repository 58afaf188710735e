import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  EvaluatedAnswer,
  VisitEvaluation,
} from '../../forms/evaluationTypes';
import {formatAnswer} from '../../forms/formatAnswer';
import {getLabel} from '../../forms/labels';
import {useLanguage} from '../../i18n';
import {Card, Column, LabeledValues, SectionHeader} from '../ui';

interface Props {
  evaluation: VisitEvaluation;
}

export function isTotal({field, instance, value}: EvaluatedAnswer): boolean {
  return field.type === 'calculated' && !instance && value !== null;
}

export function VisitTotals({evaluation}: Props): ReactNode {
  const {t} = useTranslation();
  const language = useLanguage();
  const totals = Array.from(evaluation.answers.values())
    .filter(isTotal)
    .map(answer => ({
      label: getLabel(answer.field, language),
      value: formatAnswer(answer, language),
    }));
  return (
    totals.length > 0 && (
      <Column gap="md">
        <SectionHeader title={t('runner.review.totals')} />
        <Card>
          <LabeledValues isLarge items={totals} />
        </Card>
      </Column>
    )
  );
}
