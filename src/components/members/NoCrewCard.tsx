import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeFirstFormStage} from '../../database/formDrafts/queries';
import {
  canLogVisits,
  observeMembersByStatus,
} from '../../database/members/queries';
import {setMemberRole} from '../../database/members/writes';
import {useExclusiveAction} from '../../hooks/useExclusiveAction';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useQueuedToast} from '../../hooks/useQueuedToast';
import {
  useCurrentCompanyId,
  usePermission,
  useSession,
} from '../../session/hooks';
import type {MemberRecord} from '../../types';
import {FormIntro} from '../form/FormIntro';
import {Button, Card} from '../ui';
import {useJoinRequests} from './useJoinRequests';

/** An admin's next step once a form is published, for as long as nobody can log visits. */
export function NoCrewCard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const companyId = useCurrentCompanyId();
  const canManageMembers = usePermission('manageMembers');
  const showQueuedToast = useQueuedToast();
  const formStage = useLiveQuery(observeFirstFormStage, companyId);
  const members = useLiveQuery(observeMembersByStatus, companyId, 'active');
  const hasRequests = useJoinRequests().length > 0;
  const addFieldRole = useExclusiveAction(async ({id, role}: MemberRecord) => {
    await setMemberRole(session, {membershipId: id, role, hasFieldRole: true});
    showQueuedToast(t('members.noCrew.selfSaved'));
  });

  const ownMember = members?.find(
    ({record}) => record.userId === session.userId,
  );
  const hasCrew = members?.some(({record}) => canLogVisits(record));
  const needsCrew = formStage === 'published' && !hasCrew && !hasRequests;
  if (!canManageMembers || !ownMember || !needsCrew) {
    return null;
  }
  return (
    <Card>
      <FormIntro
        icon="hardHat"
        tone="amber"
        title={t('members.noCrew.title')}
        message={t('members.noCrew.message')}
      />
      <Button
        label={t('members.noCrew.invite')}
        onPress={() => navigation.navigate('Members')}
      />
      <Button
        variant="secondary"
        label={t('members.noCrew.self')}
        onPress={() => addFieldRole(ownMember.record)}
      />
    </Card>
  );
}
