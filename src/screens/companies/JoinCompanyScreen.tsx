import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {Card, FormTextField} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useSession} from '../../session/hooks';
import {textVariants} from '../../theme';
import {joinCodeRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';

const schema = object({joinCode: joinCodeRule});

export function JoinCompanyScreen({
  navigation,
}: RootScreenProps<'JoinCompany'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const form = useSubmitForm({
    schema,
    defaultValues: {joinCode: ''},
    fieldErrors: {
      invalidJoinCode: {name: 'joinCode'},
      alreadyMember: {
        name: 'joinCode',
        message: 'companies.join.alreadyMember',
      },
    },
    onSubmit: async request => {
      await session.api.client.requestToJoin(request);
      await session.refreshAccount();
    },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t('companies.join.title')}
      subtitle={t('companies.join.description')}
      form={form}
      submitLabel={t('companies.join.submit')}
      confirmsDiscard={false}>
      <Card gap="lg">
        <FormTextField
          control={form.control}
          name="joinCode"
          label={t('companies.join.code')}
          hint={t('companies.join.codeHint')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          style={styles.code}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: textVariants.page.fontFamily,
    fontSize: textVariants.page.fontSize,
    letterSpacing: 3,
    textAlign: 'center',
  },
});
