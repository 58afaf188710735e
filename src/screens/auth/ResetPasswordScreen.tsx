import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {MailedCodeField} from '../../components/account/MailedCodeField';
import {ResendCodeButton} from '../../components/account/ResendCodeButton';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScreen} from '../../components/form/FormScreen';
import {NEW_PASSWORD_INPUT} from '../../components/form/inputProps';
import {Button, Card, FormTextField} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useOptionalSession, useSessionManager} from '../../session/hooks';
import {mailedCodeRule, newPasswordRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';

const schema = object({code: mailedCodeRule, password: newPasswordRule});

export function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const isRenewingSession = useOptionalSession() !== null;
  const form = useSubmitForm({
    schema,
    defaultValues: {code: '', password: ''},
    fieldErrors: {
      invalidCode: {name: 'code'},
      passwordTooLong: {name: 'password'},
    },
    onSubmit: values => sessionManager.confirmReset({email, ...values}),
    onSuccess: () => {
      if (isRenewingSession) {
        navigation.popToTop();
      }
    },
  });

  return (
    <FormScreen
      title={t('auth.reset.title')}
      form={form}
      submitLabel={t('auth.reset.submit')}
      confirmsDiscard={false}>
      <Card gap="lg">
        <FormIntro
          icon="mail"
          title={t('auth.code.title')}
          message={t('auth.reset.codeMessage', {email})}
        />
        <MailedCodeField
          control={form.control}
          name="code"
          onComplete={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <ResendCodeButton
        onResend={() => sessionManager.requestReset({email})}
        onResent={() => form.resetField('code')}
      />
      {/* An invited address has no account yet, so it is mailed no code. */}
      {!isRenewingSession && (
        <Button
          variant="text"
          label={t('auth.reset.noAccount')}
          onPress={() => navigation.navigate('SignUp', {email})}
        />
      )}
    </FormScreen>
  );
}
