import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from './BottomSheet';
import {Chip} from './Chip';
import {ChipGroup} from './ChipGroup';
import {
  type DateRange,
  isSameDateRange,
  useDateRangePresets,
} from './dateRange';
import {DateField} from './DateTimeField';
import {DoneButton} from './DoneButton';
import type {OverlayProps} from './Overlay';

interface Props extends OverlayProps {
  /** Null means any date. */
  value: DateRange | null;
  onChange: (range: DateRange | null) => void;
}

/** Moving one end past the other moves both, so the range is never reversed. */
export function DateRangeSheet({
  value,
  onChange,
  ...overlayProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const presets = useDateRangePresets();

  function changeStart(start: string | null): void {
    onChange(
      start
        ? {start, end: value && value.end > start ? value.end : start}
        : null,
    );
  }

  function changeEnd(end: string | null): void {
    onChange(
      end ? {start: value && value.start < end ? value.start : end, end} : null,
    );
  }

  return (
    <BottomSheet
      {...overlayProps}
      title={t('common.dateRange.title')}
      footer={<DoneButton onPress={overlayProps.onClose} />}>
      <ChipGroup role="radiogroup" label={t('common.dateRange.title')}>
        {presets.map(({label, range}) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={isSameDateRange(range, value)}
            onPress={() => {
              onChange(range);
              overlayProps.onClose();
            }}
          />
        ))}
      </ChipGroup>
      <DateField
        label={t('common.dateRange.start')}
        value={value?.start ?? null}
        onChange={changeStart}
      />
      <DateField
        label={t('common.dateRange.end')}
        value={value?.end ?? null}
        onChange={changeEnd}
      />
    </BottomSheet>
  );
}
