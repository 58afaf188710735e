import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LabeledValues} from '../../../../components/ui';
import {formatAnswer} from '../../../../forms/formatAnswer';
import {useLanguage} from '../../../../i18n';
import type {InputProps} from './inputProps';

export function CalculatedValue({question, frame}: InputProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {total} = question;
  const items = [
    {label: frame.label, value: formatAnswer(question, language) || '—'},
  ];
  if (total) {
    items.push({
      label: t('runner.question.total', {count: total.instanceCount}),
      value: formatAnswer({...question, value: total.value}, language),
    });
  }
  return <LabeledValues isLarge items={items} />;
}
