import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScreen} from '../../components/form/FormScreen';
import {CURRENT_PASSWORD_INPUT} from '../../components/form/inputProps';
import {Button, Card, FormTextField, Row} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useAccount, useSessionManager} from '../../session/hooks';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {signInSchema} from './signInSchema';

export function SessionExpiredScreen({
  navigation,
}: RootScreenProps<'SessionExpired'>): ReactElement {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const {email} = useAccount().user;
  const form = useSubmitForm({
    schema: signInSchema,
    defaultValues: {email, password: ''},
    fieldErrors: {
      invalidCredentials: {name: 'password', message: 'auth.wrongPassword'},
    },
    onSubmit: sessionManager.signIn,
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('auth.expired.title')}
      subtitle={email}
      form={form}
      submitLabel={t('auth.signIn')}
      confirmsDiscard={false}>
      <Card gap="lg">
        <FormIntro
          icon="keyRound"
          tone="amber"
          title={t('auth.expired.heading')}
          message={t('auth.expired.message')}
        />
        <FormTextField
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('auth.password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
      </Card>
      <Row justify="space-between" isWrapping>
        <Button
          variant="text"
          label={t('auth.expired.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', {email})}
        />
        <Button
          variant="text"
          label={t('auth.expired.later')}
          onPress={navigation.goBack}
        />
      </Row>
    </FormScreen>
  );
}
