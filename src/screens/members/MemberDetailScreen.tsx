import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MissingRecordScreen} from '../../components/lists/MissingRecordScreen';
import {EmptyState, Screen, ScreenHeader} from '../../components/ui';
import {observeMembers} from '../../database/members/queries';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import type {RootScreenProps} from '../../navigation/routes';
import {useCurrentCompanyId} from '../../session/hooks';
import {MemberForm} from './components/MemberForm';

export function MemberDetailScreen({
  route,
}: RootScreenProps<'MemberDetail'>): ReactElement {
  const {t} = useTranslation();
  const members = useLiveQuery(observeMembers, useCurrentCompanyId());
  const member = members?.find(({id}) => id === route.params.membershipId);

  if (!members || !member) {
    return (
      <MissingRecordScreen title={t('members.title')} isLoading={!members} />
    );
  }
  if (member.status === 'removed') {
    return (
      <Screen header={<ScreenHeader title={member.record.displayName} />}>
        <EmptyState
          icon="user"
          tone="gray"
          title={t('members.goneTitle')}
          message={t('members.goneMessage')}
        />
      </Screen>
    );
  }
  const admins = members.filter(
    ({status, record}) => status === 'active' && record.role === 'admin',
  );
  return (
    <MemberForm
      member={member}
      status={member.status}
      isLastAdmin={admins.length === 1 && admins[0] === member}
    />
  );
}
