import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {OWN_NAME_INPUT} from '../../components/form/inputProps';
import {Card, FormTextField, showToast} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useAccount, useSession} from '../../session/hooks';
import {nameRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';

const schema = object({displayName: nameRule});

export function ChangeNameScreen({
  navigation,
}: RootScreenProps<'ChangeName'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {displayName} = useAccount().user;
  const form = useSubmitForm({
    schema,
    defaultValues: {displayName},
    onSubmit: async changes => {
      await session.api.client.updateProfile(changes);
      await session.refreshAccount();
      showToast({message: t('settings.name.saved')});
    },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('settings.name.title')}
      form={form}
      submitLabel={t('common.save')}>
      <Card gap="lg">
        <FormTextField
          {...OWN_NAME_INPUT}
          control={form.control}
          name="displayName"
          label={t('auth.name')}
          hint={t('auth.nameHint')}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      </Card>
    </FormScreen>
  );
}
