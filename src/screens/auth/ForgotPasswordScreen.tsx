import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScreen} from '../../components/form/FormScreen';
import {USERNAME_INPUT} from '../../components/form/inputProps';
import {Card, FormTextField} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useSessionManager} from '../../session/hooks';
import {emailRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';

const schema = object({email: emailRule});

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const form = useSubmitForm({
    schema,
    defaultValues: {email: route.params.email},
    onSubmit: sessionManager.requestReset,
    onSuccess: ({email}) => navigation.navigate('ResetPassword', {email}),
  });

  return (
    <FormScreen
      title={t('auth.reset.title')}
      form={form}
      submitLabel={t('auth.reset.sendCode')}
      confirmsDiscard={false}>
      <Card gap="lg">
        <FormIntro
          icon="keyRound"
          title={t('auth.reset.emailTitle')}
          message={t('auth.reset.emailMessage')}
        />
        <FormTextField
          {...USERNAME_INPUT}
          control={form.control}
          name="email"
          label={t('auth.email')}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
