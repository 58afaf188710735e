import type {ReactElement, ReactNode} from 'react';
import type {SubmitState} from '../../validation/useSubmitForm';
import {
  Button,
  Column,
  DiscardGuard,
  ErrorBanner,
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../ui';

interface Props {
  title: string;
  subtitle?: string;
  form: SubmitState;
  submitLabel: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  /** Whether leaving with typed text asks first. */
  confirmsDiscard?: boolean;
  children: ReactNode;
}

/** A pushed screen with input fields and one submit button. */
export function FormScreen({
  title,
  subtitle,
  form,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  confirmsDiscard = true,
  children,
}: Props): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      footer={
        <Column gap="md" isFlexible>
          <ErrorBanner error={form.submitError} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isLoading={form.isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={form.submit}
          />
        </Column>
      }>
      <ScreenScrollView>{children}</ScreenScrollView>
      {confirmsDiscard && (
        <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
      )}
    </Screen>
  );
}
