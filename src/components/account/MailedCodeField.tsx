import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useValidationMessage} from '../../i18n';
import {MAILED_CODE_LENGTH} from '../../validation/rules';
import {CodeField} from '../ui';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Called when an edit leaves all the digits entered. */
  onComplete: () => void;
}

export function MailedCodeField<Values extends FieldValues>({
  control,
  name,
  onComplete,
}: Props<Values>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const error = useValidationMessage(fieldState.error?.message);

  function handleChange(code: string): void {
    field.onChange(code);
    if (code.length === MAILED_CODE_LENGTH && code !== field.value) {
      onComplete();
    }
  }

  return (
    <CodeField
      ref={field.ref}
      label={t('auth.code.label')}
      digitCount={MAILED_CODE_LENGTH}
      value={field.value}
      onChangeText={handleChange}
      error={error}
    />
  );
}
