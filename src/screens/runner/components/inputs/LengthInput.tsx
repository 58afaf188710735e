import {type ReactElement, useEffect, useImperativeHandle, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {TextField} from '../../../../components/ui';
import {textVariants} from '../../../../theme';
import type {LengthUnit} from '../../../../types';
import {useLengthText} from '../../hooks/useLengthText';
import {useQuestionActions} from '../../hooks/useQuestionActions';
import {useRunnerActions} from '../../RunnerContext';
import type {InputProps} from './inputProps';

const EXAMPLES: Record<LengthUnit, string> = {
  ft: '12′ 6½″',
  in: '35¼″',
  m: '3.5 m',
  cm: '350 cm',
  mm: '900 mm',
};

const UNREAD_ERRORS = {
  ok: 'missingUnit',
  ambiguous: 'ambiguous',
  invalid: 'invalidLength',
} as const;

interface Props extends InputProps {
  unit: LengthUnit;
}

/** Takes the tape keypad instead of the system keyboard, and also pasted text. */
export function LengthInput({question, frame, unit}: Props): ReactElement {
  const {t} = useTranslation();
  const {openKeypad} = useQuestionActions();
  const {activeLengthRef} = useRunnerActions();
  const lengthText = useLengthText(question, unit);
  const {text, formattedValue, unreadResult, saveText} = lengthText;
  const inputRef = useRef<TextInput>(null);
  const isActive = question.focus?.target === 'keypad';
  useImperativeHandle(isActive ? activeLengthRef : null, () => lengthText);

  // The caret follows the keypad, also after each press of a key.
  useEffect(() => {
    if (isActive) {
      inputRef.current?.focus();
    } else {
      inputRef.current?.blur();
    }
  }, [isActive, text]);

  function describeError(): string | undefined {
    if (isActive && !question.focus?.showsError) {
      return undefined;
    }
    return unreadResult
      ? t(`runner.errors.${UNREAD_ERRORS[unreadResult.status]}`, {
          example: EXAMPLES[unit],
        })
      : frame.error;
  }

  return (
    <TextField
      {...frame}
      ref={inputRef}
      error={describeError()}
      hint={
        formattedValue && formattedValue !== text
          ? `= ${formattedValue}`
          : undefined
      }
      suffix={text === '' ? t(`runner.keypad.units.${unit}`) : undefined}
      showSoftInputOnFocus={false}
      autoCorrect={false}
      autoCapitalize="none"
      value={text}
      onChangeText={saveText}
      onFocus={isActive ? undefined : () => openKeypad(question)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: textVariants.section.fontFamily,
    fontSize: textVariants.section.fontSize,
  },
});
