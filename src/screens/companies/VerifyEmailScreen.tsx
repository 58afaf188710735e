import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {MailedCodeField} from '../../components/account/MailedCodeField';
import {ResendCodeButton} from '../../components/account/ResendCodeButton';
import {FormIntro} from '../../components/form/FormIntro';
import {FormScreen} from '../../components/form/FormScreen';
import {Card} from '../../components/ui';
import type {RootScreenProps} from '../../navigation/routes';
import {useAccount, useSession} from '../../session/hooks';
import {mailedCodeRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';

const schema = object({code: mailedCodeRule});

export function VerifyEmailScreen({
  navigation,
}: RootScreenProps<'VerifyEmail'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const {email} = useAccount().user;
  // A code works once, so a retry after a failed refresh must not send it again.
  const isCodeRedeemed = useRef(false);
  const form = useSubmitForm({
    schema,
    defaultValues: {code: ''},
    fieldErrors: {invalidCode: {name: 'code'}},
    onSubmit: async confirmation => {
      if (!isCodeRedeemed.current) {
        await session.api.client.confirmEmailVerification(confirmation);
        isCodeRedeemed.current = true;
      }
      await session.refreshAccount();
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('companies.invitation.verify')}
      form={form}
      submitLabel={t('companies.invitation.submit')}
      confirmsDiscard={false}>
      <Card gap="lg">
        <FormIntro
          icon="mail"
          tone="violet"
          title={t('auth.code.title')}
          message={t('companies.invitation.codeMessage', {email})}
        />
        <MailedCodeField
          control={form.control}
          name="code"
          onComplete={form.submit}
        />
      </Card>
      <ResendCodeButton
        onResend={() => session.api.client.requestEmailVerification()}
        onResent={() => form.resetField('code')}
      />
    </FormScreen>
  );
}
