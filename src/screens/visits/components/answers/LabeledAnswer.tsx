import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Pill, Row, Text} from '../../../../components/ui';
import type {EvaluatedAnswer} from '../../../../forms/evaluationTypes';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {useLanguage} from '../../../../i18n';
import {colors} from '../../../../theme';
import type {FormField} from '../../../../types';

/** The types whose answers are short enough to stand beside their question. */
const INLINE_TYPES: FormField['type'][] = [
  'passFail',
  'yesNo',
  'number',
  'measure',
  'calculated',
  'time',
  'photos',
  'attachment',
];

interface Props {
  label: string;
  answer: EvaluatedAnswer;
}

/** Returns null for an answer that reads better as plain text. */
function getPillAppearance({
  field,
  value,
  isBad,
}: EvaluatedAnswer): Omit<ComponentProps<typeof Pill>, 'label'> | null {
  if (value === null) {
    return {tone: field.required ? 'amber' : 'gray'};
  }
  if (isBad) {
    return {tone: 'red', icon: 'flag'};
  }
  if (field.type === 'passFail') {
    return value === 'pass' ? {tone: 'green', icon: 'check'} : {tone: 'gray'};
  }
  return null;
}

export function LabeledAnswer({label, answer}: Props): ReactElement {
  const {t} = useTranslation();
  const text =
    formatAnswer(answer, useLanguage()) || t('visits.answers.notAnswered');
  const pillAppearance = getPillAppearance(answer);
  const question = <Text color={colors.textSecondary}>{label}</Text>;
  const value = (
    <Row>
      {pillAppearance ? (
        <Pill {...pillAppearance} label={text} />
      ) : (
        <Text
          variant={answer.field.type === 'note' ? 'paragraph' : 'input'}
          selectable>
          {text}
        </Text>
      )}
    </Row>
  );

  return answer.value === null || INLINE_TYPES.includes(answer.field.type) ? (
    <Row accessible gap="md" justify="space-between">
      {question}
      {value}
    </Row>
  ) : (
    <Column accessible gap="xs">
      {question}
      {value}
    </Column>
  );
}
