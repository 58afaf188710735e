import type {ReactElement} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {useValidationMessage} from '../../i18n';
import {TextField, type TextFieldProps} from './TextField';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. The schema's messages are translation keys. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const error = useValidationMessage(fieldState.error?.message);
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? fieldProps.error}
    />
  );
}
