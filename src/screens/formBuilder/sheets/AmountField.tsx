import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField, type TextFieldProps} from '../../../components/ui';
import {formatLength} from '../../../forms/formatLength';
import {formatNumber} from '../../../forms/formatNumber';
import {parseLength} from '../../../forms/parseLength';
import {parseNumber} from '../../../forms/parseNumber';
import {NANOMETERS_PER_UNIT} from '../../../forms/units';
import {useServices} from '../../../services';
import type {LengthUnit} from '../../../types';

interface Props extends Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'suffix'
> {
  /** Read once: the input then keeps the text as typed. */
  initialValue: number | null | undefined;
  onChange: (value: number) => void;
  /** Makes the amount optional. */
  onClear?: () => void;
  /** Makes the amount a length in nanometers. */
  lengthUnit?: LengthUnit;
  /** Makes the amount a whole number from 0 to this. */
  maxCount?: number;
}

/** A whole number of units needs no unit mark beside the field's suffix. */
function formatAmount(value: number, lengthUnit?: LengthUnit): string {
  const unitCount = value / (lengthUnit ? NANOMETERS_PER_UNIT[lengthUnit] : 1);
  return lengthUnit && !Number.isInteger(unitCount)
    ? formatLength(value, lengthUnit)
    : formatNumber(unitCount);
}

/** Reports only text that has exactly one reading. */
export function AmountField({
  initialValue,
  onChange,
  onClear,
  lengthUnit,
  maxCount,
  ...fieldProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const {locale} = useServices();
  const [text, setText] = useState(
    typeof initialValue === 'number'
      ? formatAmount(initialValue, lengthUnit)
      : '',
  );
  const [isInvalid, setIsInvalid] = useState(false);

  function parseAmount(typedText: string): number | null {
    if (lengthUnit) {
      const length = parseLength(typedText.replace(/^\s*-/, ''), lengthUnit);
      const sign = typedText.trim().startsWith('-') ? -1 : 1;
      return length.status === 'ok' ? sign * length.nanometers : null;
    }
    const isInteger = maxCount !== undefined;
    const result = parseNumber(typedText, {
      isInteger,
      decimalSeparator: locale.getDecimalSeparator(),
    });
    if (result.status !== 'ok') {
      return null;
    }
    const {value} = result;
    return !isInteger ||
      (Number.isInteger(value) && value >= 0 && value <= maxCount)
      ? value
      : null;
  }

  function changeText(typedText: string): void {
    const amount = parseAmount(typedText);
    const isCleared = onClear !== undefined && !typedText.trim();
    setText(typedText);
    setIsInvalid(amount === null && !isCleared);
    if (isCleared) {
      onClear();
    } else if (amount !== null) {
      onChange(amount);
    }
  }

  function getErrorText(): string {
    if (lengthUnit) {
      return t('formBuilder.field.invalidLength');
    }
    return maxCount === undefined
      ? t('formBuilder.field.invalidNumber')
      : t('formBuilder.field.invalidCount', {max: maxCount});
  }

  return (
    <TextField
      {...fieldProps}
      value={text}
      onChangeText={changeText}
      error={isInvalid ? getErrorText() : undefined}
      keyboardType={
        maxCount === undefined ? 'numbers-and-punctuation' : 'number-pad'
      }
      selectTextOnFocus
      autoCorrect={false}
    />
  );
}
