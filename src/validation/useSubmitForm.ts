import {yupResolver} from '@hookform/resolvers/yup';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema, ObjectSchema} from 'yup';
import {type AppErrorCode, getErrorCode} from '../api/errors';
import type {TranslationKey} from '../i18n';

interface Options<Values extends FieldValues> {
  schema: ObjectSchema<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: NoInfer<Values>) => Promise<unknown>;
  /** Runs after `onSubmit`, unless the user has left the screen meanwhile. */
  onSuccess?: (values: NoInfer<Values>) => void;
  /** Refusals to show beside a field. `message` defaults to the code's translation. */
  fieldErrors?: Partial<
    Record<
      AppErrorCode,
      {name: FieldPath<NoInfer<Values>>; message?: TranslationKey}
    >
  >;
}

export interface SubmitState {
  submit: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** What `onSubmit` last threw, unless a field shows it. */
  submitError: unknown;
}

/** Validates with `schema`, runs one `onSubmit` at a time and keeps the input when it fails. */
export function useSubmitForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
  fieldErrors,
}: Options<Values>): UseFormReturn<Values> & SubmitState {
  const form = useForm<Values>({
    resolver: yupResolver(schema as AnyObjectSchema),
    defaultValues,
  });
  const navigation = useNavigation();
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isSubmitPending = useRef(false);

  function reportError(error: unknown): void {
    const code = getErrorCode(error);
    const fieldError = fieldErrors?.[code];
    if (fieldError) {
      form.setError(
        fieldError.name,
        {message: fieldError.message ?? `errors.${code}`},
        {shouldFocus: true},
      );
    } else {
      setSubmitError(error);
    }
  }

  async function submitValues(values: Values): Promise<void> {
    await onSubmit(values);
    if (navigation.isFocused()) {
      onSuccess?.(values);
    }
  }

  function submitForm(): void {
    if (isSubmitPending.current) {
      return;
    }
    isSubmitPending.current = true;
    setSubmitError(null);
    const validateAndSubmit = form.handleSubmit(values =>
      submitValues(values).catch(reportError),
    );
    void validateAndSubmit().finally(() => {
      isSubmitPending.current = false;
    });
  }

  return {
    ...form,
    submit: submitForm,
    isSubmitting: form.formState.isSubmitting,
    isDirty: form.formState.isDirty,
    submitError,
  };
}
