import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScreen} from '../../components/form/FormScreen';
import {CURRENT_PASSWORD_INPUT} from '../../components/form/inputProps';
import {Banner, Card, FormTextField} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useSession, useSessionManager} from '../../session/hooks';
import {currentPasswordRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {useUnsentWorkTitle} from './useUnsentWorkTitle';

const schema = object({password: currentPasswordRule});

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const sessionManager = useSessionManager();
  const unsentWorkTitle = useUnsentWorkTitle();
  const isAllSent = unsentWorkTitle === null;
  const form = useSubmitForm({
    schema,
    defaultValues: {password: ''},
    fieldErrors: {
      invalidCredentials: {name: 'password', message: 'auth.wrongPassword'},
    },
    onSubmit: async request => {
      await session.api.client.deleteAccount(request);
      await sessionManager.deleteLocalData();
    },
  });

  return (
    <FormScreen
      title={t('settings.deleteAccount.title')}
      form={form}
      submitLabel={t(
        unsentWorkTitle
          ? 'settings.deleteAccount.blocked'
          : 'settings.deleteAccount.submit',
      )}
      isDestructive
      isSubmitDisabled={!isAllSent}
      confirmsDiscard={false}>
      <Card gap="lg">
        <FormIntro
          icon="triangleAlert"
          tone="red"
          title={t('settings.deleteAccount.heading')}
          message={t('settings.deleteAccount.message')}
        />
        {isAllSent && (
          <FormTextField
            {...CURRENT_PASSWORD_INPUT}
            control={form.control}
            name="password"
            label={t('auth.password')}
          />
        )}
      </Card>
      {unsentWorkTitle ? (
        <Banner
          tone="amber"
          icon="cloudUpload"
          title={unsentWorkTitle}
          message={t('settings.deleteAccount.unsentMessage')}
          action={{
            label: t('syncStatus.title'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      ) : null}
    </FormScreen>
  );
}
