import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useToday';
import {useFormatters} from '../../i18n';
import {Pill} from '../ui';

interface Props {
  /** A calendar date, `YYYY-MM-DD`. */
  dueDate: string;
}

export function DueDatePill({dueDate}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const today = useToday();
  const date = formatCalendarDate(dueDate);

  if (dueDate === today) {
    return <Pill tone="amber" icon="calendar" label={t('common.today')} />;
  }
  return dueDate < today ? (
    <Pill
      tone="red"
      icon="calendar"
      label={t('customers.nextStep.overdue', {date})}
    />
  ) : (
    <Pill tone="blue" icon="calendar" label={date} />
  );
}
