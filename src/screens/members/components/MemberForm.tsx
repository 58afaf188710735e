import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {boolean, object} from 'yup';
import {FormScreen} from '../../../components/form/FormScreen';
import {Banner, RowGroup, SwitchRow} from '../../../components/ui';
import type {MemberRow} from '../../../database/members/table';
import {approveMember, setMemberRole} from '../../../database/members/writes';
import {useQueuedToast} from '../../../hooks/useQueuedToast';
import {useCurrentMembership, useSession} from '../../../session/hooks';
import type {MembershipStatus} from '../../../types';
import {useSubmitForm} from '../../../validation/useSubmitForm';
import {LeaveCompanyButton} from '../../companies/components/LeaveCompanyButton';
import {canHaveFieldRole, ROLE_APPEARANCES, roleRule} from '../roles';
import {MemberActions} from './MemberActions';
import {MemberListRow} from './MemberListRow';
import {RolePicker} from './RolePicker';

const schema = object({role: roleRule, hasFieldRole: boolean().required()});

interface Props {
  member: MemberRow;
  status: Exclude<MembershipStatus, 'removed'>;
  isLastAdmin: boolean;
}

/** Approves a join request, or changes the role of a member or an invitation. */
export function MemberForm({member, status, isLastAdmin}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const ownMembership = useCurrentMembership();
  const showQueuedToast = useQueuedToast();
  const {record} = member;
  const isRequest = status === 'requested';
  const form = useSubmitForm({
    schema,
    defaultValues: {role: record.role, hasFieldRole: record.hasFieldRole},
    onSubmit: async values => {
      const payload = {
        membershipId: member.id,
        role: values.role,
        hasFieldRole: values.hasFieldRole && canHaveFieldRole(values.role),
      };
      if (isRequest) {
        await approveMember(session, payload);
        showQueuedToast(t('members.approved', {name: record.displayName}));
      } else {
        await setMemberRole(session, payload);
        showQueuedToast(t('members.roleSaved'));
      }
    },
    onSuccess: () => navigation.goBack(),
  });
  const {control} = form;
  const {field: role} = useController({control, name: 'role'});
  const {field: fieldRole} = useController({control, name: 'hasFieldRole'});

  const isOwnMembership = ownMembership?.id === member.id;
  const actions = isOwnMembership ? (
    <LeaveCompanyButton membership={ownMembership} />
  ) : (
    <MemberActions member={member} status={status} />
  );
  return (
    <FormScreen
      title={t(`members.titles.${status}`)}
      form={form}
      submitLabel={t(isRequest ? 'members.approve' : 'common.save')}
      confirmsDiscard={false}>
      <RowGroup>
        <MemberListRow member={member} />
      </RowGroup>
      {isRequest && <Banner tone="blue" message={t('members.requestHint')} />}
      {isLastAdmin ? (
        <Banner tone="blue" message={t('members.lastAdmin')} />
      ) : (
        <RolePicker value={role.value} onChange={role.onChange} />
      )}
      {isOwnMembership && role.value !== 'admin' && (
        <Banner tone="amber" message={t('members.selfDemotion')} />
      )}
      {canHaveFieldRole(role.value) && (
        <RowGroup>
          <SwitchRow
            {...ROLE_APPEARANCES.field}
            title={t('members.fieldRole')}
            subtitle={t('members.fieldRoleHint')}
            value={fieldRole.value}
            onChange={fieldRole.onChange}
          />
        </RowGroup>
      )}
      {!isLastAdmin && actions}
    </FormScreen>
  );
}
