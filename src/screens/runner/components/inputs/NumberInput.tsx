import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type KeyboardTypeOptions, Platform} from 'react-native';
import {TextField} from '../../../../components/ui';
import {formatNumber} from '../../../../forms/formatNumber';
import {getUnitLabel} from '../../../../forms/labels';
import {
  type NumberParseResult,
  parseNumber,
} from '../../../../forms/parseNumber';
import {useLanguage} from '../../../../i18n';
import {useServices} from '../../../../services';
import type {NumberField} from '../../../../types';
import {changeValue} from '../../draftChanges';
import {useOptimisticInput} from '../../hooks/useOptimisticInput';
import {useRunnerActions} from '../../RunnerContext';
import {CandidateButtons} from './CandidateButtons';
import type {InputProps} from './inputProps';

interface Props extends InputProps {
  field: NumberField;
}

export function NumberInput({question, frame, field}: Props): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {locale} = useServices();
  const {saveChange, setFocus} = useRunnerActions();
  const [isTyping, setIsTyping] = useState(false);
  const {key, value, typedText = '', focus} = question;

  function parseText(text: string): NumberParseResult {
    return parseNumber(text, {
      isInteger: field.isInteger,
      unitLabels: [field.unit, field.unitEs],
      decimalSeparator: locale.getDecimalSeparator(),
    });
  }

  function saveText(text: string): void {
    const result = parseText(text);
    setIsTyping(true);
    saveChange(
      changeValue(key, result.status === 'ok' ? result.value : null, text),
    );
  }

  const unreadResult =
    value === null && typedText.trim() ? parseText(typedText) : null;
  const error = unreadResult
    ? t(
        `runner.errors.${unreadResult.status === 'ambiguous' ? 'ambiguous' : 'invalidNumber'}`,
      )
    : frame.error;
  // Without grouping, so that erasing the last digit of 48,210 cannot leave 48.21.
  const savedText =
    typeof value === 'number' && !(isTyping && typedText)
      ? formatNumber(value).replace(/,/g, '')
      : typedText;
  const [displayedText, changeText] = useOptimisticInput(savedText, saveText);

  return (
    <>
      <TextField
        {...frame}
        error={isTyping && !focus?.showsError ? undefined : error}
        suffix={getUnitLabel(field, language)}
        keyboardType={getKeyboardType(field)}
        returnKeyType="done"
        autoCorrect={false}
        value={displayedText}
        onChangeText={changeText}
        onFocus={() => setFocus({key, target: 'input'})}
        onBlur={() => setIsTyping(false)}
      />
      {unreadResult?.status === 'ambiguous' && (
        <CandidateButtons
          question={question}
          candidates={unreadResult.candidates}
        />
      )}
    </>
  );
}

function getKeyboardType({min, isInteger}: NumberField): KeyboardTypeOptions {
  if ((min ?? -Infinity) < 0) {
    // No number pad on iOS has a minus sign.
    return Platform.select({
      ios: 'numbers-and-punctuation',
      default: 'numeric',
    });
  }
  return isInteger ? 'number-pad' : 'decimal-pad';
}
