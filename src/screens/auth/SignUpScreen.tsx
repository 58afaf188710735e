import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {
  NEW_PASSWORD_INPUT,
  NEXT_KEY,
  OWN_NAME_INPUT,
  USERNAME_INPUT,
} from '../../components/form/inputProps';
import {Card, FormTextField} from '../../components/ui';
import {useLanguage} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {useSessionManager} from '../../session/hooks';
import {emailRule, nameRule, newPasswordRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {LanguageChips} from './components/LanguageChips';

const schema = object({
  displayName: nameRule,
  email: emailRule,
  password: newPasswordRule,
});

export function SignUpScreen({route}: RootScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const sessionManager = useSessionManager();
  const form = useSubmitForm({
    schema,
    defaultValues: {displayName: '', email: route.params.email, password: ''},
    fieldErrors: {
      emailTaken: {name: 'email'},
      passwordTooLong: {name: 'password'},
    },
    onSubmit: values => sessionManager.signUp({...values, language}),
  });

  return (
    <FormScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      form={form}
      submitLabel={t('auth.signUp.submit')}>
      <Card gap="lg">
        <FormTextField
          {...OWN_NAME_INPUT}
          {...NEXT_KEY}
          control={form.control}
          name="displayName"
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          autoFocus
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...USERNAME_INPUT}
          {...NEXT_KEY}
          control={form.control}
          name="email"
          label={t('auth.email')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <LanguageChips />
    </FormScreen>
  );
}
