import {formatLength} from '../../../forms/formatLength';
import {type LengthParseResult, parseLength} from '../../../forms/parseLength';
import {useServices} from '../../../services';
import type {LengthUnit} from '../../../types';
import {changeValue} from '../draftChanges';
import type {Question} from '../questions';
import {useRunnerActions} from '../RunnerContext';
import {hasUnitMark} from '../tapeKeys';

interface LengthText {
  /** As typed while the keypad is open, and the formatted value afterwards. */
  text: string;
  /** The value that the text was read as; empty when there is none. */
  formattedValue: string;
  /** Why the text gave no value, where `ok` means a missing unit. Null when it did, or is blank. */
  unreadResult: LengthParseResult | null;
  /** With `needsUnit`, a number without a unit is kept as text and gives no value. */
  saveText: (text: string, needsUnit?: boolean) => void;
}

export function useLengthText(
  question: Question,
  unit: LengthUnit,
): LengthText {
  const {locale} = useServices();
  const {saveChange} = useRunnerActions();
  const {key, value, typedText, focus} = question;
  const formattedValue =
    typeof value === 'number' ? formatLength(value, unit) : '';
  const showsTypedText = value === null || focus?.target === 'keypad';

  function parseText(text: string): LengthParseResult {
    return parseLength(text, unit, locale.getDecimalSeparator());
  }

  return {
    text: (showsTypedText && typedText) || formattedValue,
    formattedValue,
    unreadResult:
      value === null && typedText?.trim() ? parseText(typedText) : null,
    saveText: (text, needsUnit = false) => {
      const result = parseText(text);
      const isRead =
        result.status === 'ok' && (!needsUnit || hasUnitMark(text));
      saveChange(changeValue(key, isRead ? result.nanometers : null, text));
    },
  };
}
