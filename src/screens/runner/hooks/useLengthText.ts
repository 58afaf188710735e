import {formatLength} from '../../../forms/formatLength';
import {type LengthParseResult, parseLength} from '../../../forms/parseLength';
import {useServices} from '../../../services';
import type {LengthUnit} from '../../../types';
import {changeValue} from '../draftChanges';
import type {Question} from '../questions';
import {useRunnerActions} from '../RunnerContext';
import {applyTapeKey, hasUnitMark, type TapeKey} from '../tapeKeys';
import {useOptimisticInput} from './useOptimisticInput';

export interface LengthText {
  /** As typed while the keypad is open, and the formatted value afterwards. */
  text: string;
  /** The value that the text was read as; empty when there is none. */
  formattedValue: string;
  /** Why the text gave no value, where `ok` means a missing unit. Null when it did, or is blank. */
  unreadResult: LengthParseResult | null;
  saveText: (text: string) => void;
  /** With `needsUnit`, a number without a unit is kept as text and gives no value. */
  pressKey: (tapeKey: TapeKey, needsUnit: boolean) => void;
}

export function useLengthText(
  question: Question,
  unit: LengthUnit,
): LengthText {
  const {locale} = useServices();
  const {saveChange} = useRunnerActions();
  const {key, focus} = question;
  const [{value, typedText}, changeEntry] = useOptimisticInput<
    Pick<Question, 'value' | 'typedText'>
  >(question, entry =>
    saveChange(changeValue(key, entry.value, entry.typedText)),
  );
  const formattedValue =
    typeof value === 'number' ? formatLength(value, unit) : '';
  const showsTypedText = value === null || focus?.target === 'keypad';
  const displayedText = (showsTypedText && typedText) || formattedValue;

  function parseText(text: string): LengthParseResult {
    return parseLength(text, unit, locale.getDecimalSeparator());
  }

  function saveText(text: string, needsUnit = false): void {
    const result = parseText(text);
    const isRead = result.status === 'ok' && (!needsUnit || hasUnitMark(text));
    changeEntry({
      value: isRead ? result.nanometers : null,
      typedText: text || undefined,
    });
  }

  return {
    text: displayedText,
    formattedValue,
    unreadResult:
      value === null && typedText?.trim() ? parseText(typedText) : null,
    saveText,
    pressKey: (tapeKey, needsUnit) =>
      saveText(
        applyTapeKey(displayedText, tapeKey, typedText === undefined),
        needsUnit,
      ),
  };
}
