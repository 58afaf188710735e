import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormScreen} from '../../components/form/FormScreen';
import {EMAIL_INPUT} from '../../components/form/inputProps';
import {Card, FormTextField} from '../../components/ui';
import {observeMembersByStatus} from '../../database/members/queries';
import {inviteMember} from '../../database/members/writes';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useQueuedToast} from '../../hooks/useQueuedToast';
import type {TranslationKey} from '../../i18n';
import type {RootScreenProps} from '../../navigation/routes';
import {useCurrentCompanyId, useSession} from '../../session/hooks';
import {emailRule} from '../../validation/rules';
import {useSubmitForm} from '../../validation/useSubmitForm';
import {RolePicker} from './components/RolePicker';
import {roleRule} from './roles';

export function InviteMemberScreen({
  navigation,
}: RootScreenProps<'InviteMember'>): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const companyId = useCurrentCompanyId();
  const showQueuedToast = useQueuedToast();
  const members = useLiveQuery(observeMembersByStatus, companyId, 'active');
  const memberEmails = members?.map(({record}) => record.email) ?? [];
  const form = useSubmitForm({
    schema: object({
      email: emailRule
        .lowercase()
        .notOneOf(
          memberEmails,
          'errors.alreadyMember' satisfies TranslationKey,
        ),
      role: roleRule,
    }),
    defaultValues: {email: '', role: 'field'},
    onSubmit: async invitation => {
      await inviteMember(session, companyId, invitation);
      showQueuedToast(t('members.invite.sent', {email: invitation.email}));
    },
    onSuccess: () => navigation.goBack(),
  });
  const {field: role} = useController({control: form.control, name: 'role'});

  return (
    <FormScreen
      title={t('members.invite.title')}
      form={form}
      submitLabel={t('members.invite.submit')}>
      <Card>
        <FormTextField
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('auth.email')}
          hint={t('members.invite.emailHint')}
          autoFocus
          enterKeyHint="done"
        />
      </Card>
      <RolePicker value={role.value} onChange={role.onChange} />
    </FormScreen>
  );
}
