import {daysInWeek} from 'date-fns/constants';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  addCalendarDays,
  BottomSheet,
  Chip,
  ChipGroup,
  DateField,
  DoneButton,
  type OverlayProps,
} from '../../../components/ui';
import {useToday} from '../../../hooks/useToday';

interface Props extends OverlayProps {
  dueDate: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateSheet({
  dueDate,
  onChange,
  ...overlayProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const presets = [
    {label: t('common.today'), date: today},
    {label: t('followUps.tomorrow'), date: addCalendarDays(today, 1)},
    {label: t('followUps.nextWeek'), date: addCalendarDays(today, daysInWeek)},
    {label: t('followUps.noDueDate'), date: null},
  ];

  function selectPreset(date: string | null): void {
    onChange(date);
    overlayProps.onClose();
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={t('followUps.dueDate')}
      footer={<DoneButton onPress={overlayProps.onClose} />}>
      <ChipGroup role="radiogroup" label={t('followUps.dueDate')}>
        {presets.map(({label, date}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={date === dueDate}
            onPress={() => selectPreset(date)}
          />
        ))}
      </ChipGroup>
      <DateField
        label={t('followUps.otherDate')}
        value={dueDate}
        onChange={onChange}
      />
    </BottomSheet>
  );
}
