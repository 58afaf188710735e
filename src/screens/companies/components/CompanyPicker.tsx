import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SessionExpiredBanner} from '../../../components/account/SessionExpiredBanner';
import {useRoleLabel} from '../../../components/company/useRoleLabel';
import {ListRow, Pill, RowGroup, SectionHeader} from '../../../components/ui';
import {
  useAccount,
  useCurrentMembership,
  useMemberships,
  useSession,
} from '../../../session/hooks';
import {useAccountPolling} from '../useAccountPolling';
import {HiddenInvitationCard} from './HiddenInvitationCard';
import {InvitationCard} from './InvitationCard';
import {JoinRequestCard} from './JoinRequestCard';

/** The user's memberships of every status, and the two ways to add one. */
export function CompanyPicker(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const {memberships, hiddenInvitationCount} = useAccount();
  const activeMemberships = useMemberships();
  const currentMembership = useCurrentMembership();
  const getRoleLabel = useRoleLabel();
  const invitations = memberships.filter(({status}) => status === 'invited');
  const requests = memberships.filter(({status}) => status === 'requested');
  useAccountPolling();

  return (
    <>
      <SessionExpiredBanner />
      {activeMemberships.map(membership => {
        const isCurrent = membership.id === currentMembership?.id;
        return (
          <RowGroup key={membership.id}>
            <ListRow
              icon="building"
              title={membership.companyName}
              subtitle={getRoleLabel(membership)}
              badge={
                isCurrent && (
                  <Pill
                    tone="green"
                    icon="check"
                    label={t('companies.current')}
                  />
                )
              }
              onPress={
                isCurrent
                  ? undefined
                  : () => session.selectCompany(membership.companyId)
              }
            />
          </RowGroup>
        );
      })}
      {requests.map(request => (
        <JoinRequestCard key={request.id} request={request} />
      ))}
      {hiddenInvitationCount > 0 && (
        <HiddenInvitationCard invitationCount={hiddenInvitationCount} />
      )}
      {invitations.length > 0 && (
        <SectionHeader title={t('companies.invitation.title')} />
      )}
      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <SectionHeader title={t('companies.addTitle')} />
      <RowGroup>
        <ListRow
          icon="plus"
          tone="green"
          title={t('companies.create.title')}
          subtitle={t('companies.create.description')}
          onPress={() => navigation.navigate('CreateCompany')}
        />
        <ListRow
          icon="userPlus"
          tone="amber"
          title={t('companies.join.title')}
          subtitle={t('companies.join.description')}
          onPress={() => navigation.navigate('JoinCompany')}
        />
      </RowGroup>
    </>
  );
}
