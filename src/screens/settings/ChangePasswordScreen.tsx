import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {
  CURRENT_PASSWORD_INPUT,
  NEW_PASSWORD_INPUT,
  NEXT_KEY,
} from '../../components/form/inputProps';
import {Card, FormTextField, showToast} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useSession} from '../../session/hooks';
import {currentPasswordRule, newPasswordRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';

const schema = object({
  currentPassword: currentPasswordRule,
  newPassword: newPasswordRule,
});

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const form = useSubmitForm({
    schema,
    defaultValues: {currentPassword: '', newPassword: ''},
    fieldErrors: {
      invalidCredentials: {
        name: 'currentPassword',
        message: 'auth.wrongPassword',
      },
      passwordTooLong: {name: 'newPassword'},
    },
    onSubmit: async passwords => {
      await session.api.client.changePassword(passwords);
      showToast({message: t('settings.password.saved')});
    },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('settings.password.title')}
      subtitle={t('settings.password.subtitle')}
      form={form}
      submitLabel={t('common.save')}>
      <Card gap="lg">
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          {...NEXT_KEY}
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          autoFocus
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
