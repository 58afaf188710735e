import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Column,
  DateField,
  Row,
  TimeField,
} from '../../../../components/ui';
import {useFormatters} from '../../../../i18n';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import type {InputProps} from './inputProps';

export function DateTimeInput({question, frame}: InputProps): ReactElement {
  const {t} = useTranslation();
  const {toCalendarDate} = useFormatters();
  const {selectValue} = useQuestionActions();
  const value = typeof question.value === 'string' ? question.value : null;
  const pickerProps = {
    ...frame,
    value,
    isClearable: true,
    onChange: (picked: string | null) => selectValue(question, picked),
  };
  if (question.field.type === 'time') {
    return <TimeField {...pickerProps} />;
  }
  return (
    <Row align="flex-start">
      <Column isFlexible>
        <DateField {...pickerProps} />
      </Column>
      {value === null && (
        <Button
          variant="secondary"
          label={t('common.today')}
          onPress={() => selectValue(question, toCalendarDate(Date.now()))}
        />
      )}
    </Row>
  );
}
