import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, type SheetProps} from './BottomSheet';
import {Button} from './Button';
import {DoneButton} from './DoneButton';
import {type Option, toggleValue} from './option';
import {OptionList} from './OptionList';

interface Props<Value> extends SheetProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Called on each tap, so closing the sheet in any way keeps the selection. */
  onChange: (values: Value[]) => void;
}

export function MultiSelectSheet<Value>({
  options,
  values,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  const {t} = useTranslation();

  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.clear')}
            onPress={() => onChange([])}
          />
          <DoneButton onPress={sheetProps.onClose} />
        </>
      }>
      <OptionList
        isMultiple
        label={sheetProps.title}
        options={options}
        selectedValues={values}
        onPress={value => onChange(toggleValue(values, value))}
      />
    </BottomSheet>
  );
}
