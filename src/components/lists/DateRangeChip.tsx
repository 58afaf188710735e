import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Chip,
  type DateRange,
  DateRangeSheet,
  useDateRangeLabel,
  useDisclosure,
} from '../ui';

interface Props {
  /** Null means any date. */
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

export function DateRangeChip({value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const getDateRangeLabel = useDateRangeLabel();
  const sheet = useDisclosure();

  return (
    <>
      <Chip
        label={value ? getDateRangeLabel(value) : t('common.dateRange.title')}
        hasDropdown
        isSelected={value !== null}
        onPress={() => {
          Keyboard.dismiss();
          sheet.open();
        }}
      />
      <DateRangeSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
