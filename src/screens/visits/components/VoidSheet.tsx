import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  FormTextField,
  showToast,
  Text,
} from '../../../components/ui';
import type {TranslationKey} from '../../../i18n';
import {colors} from '../../../theme';
import {shortTextRule} from '../../../validation/rules';
import {useSubmitForm} from '../../../validation/useSubmitForm';
import type {VisitActions} from '../useVisitActions';

const schema = object({
  reason: shortTextRule.required(
    'visits.void.reasonRequired' satisfies TranslationKey,
  ),
});

interface Props extends Pick<VisitActions, 'voidVisit'> {
  isVisible: boolean;
  onClose: () => void;
}

export function VoidSheet({voidVisit, ...sheetProps}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSubmitForm({
    schema,
    defaultValues: {reason: ''},
    onSubmit: ({reason}) => voidVisit(reason),
    onSuccess: finishVoiding,
  });

  function finishVoiding(): void {
    form.reset();
    sheetProps.onClose();
    showToast({message: t('visits.void.voided')});
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('visits.void.title')}
      footer={
        <Button
          isFlexible
          variant="danger"
          label={t('visits.void.action')}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Text color={colors.textSecondary}>{t('visits.void.message')}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('visits.void.reason')}
        placeholder={t('visits.void.reasonPlaceholder')}
        autoFocus
        returnKeyType="done"
      />
      <ErrorBanner error={form.submitError} />
    </BottomSheet>
  );
}
