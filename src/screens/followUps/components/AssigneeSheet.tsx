import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoleLabel} from '../../../components/company/useRoleLabel';
import {type OverlayProps, SelectSheet} from '../../../components/ui';
import {observeMembers} from '../../../database/members/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import type {MemberRecord} from '../../../types';

interface Props extends OverlayProps {
  companyId: string;
  /** Null is nobody; undefined marks no option. */
  assigneeId?: string | null;
  onSelect: (assigneeId: string | null) => void;
}

/** The server refuses an assignee who may not see follow-ups. */
function isAssignable({status, role, hasFieldRole}: MemberRecord): boolean {
  return status === 'active' && (role !== 'viewer' || hasFieldRole);
}

export function AssigneeSheet({
  companyId,
  assigneeId,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const getRoleLabel = useRoleLabel();
  const members = useLiveQuery(observeMembers, companyId) ?? [];
  const memberOptions = members
    .map(({record}) => record)
    .filter(isAssignable)
    .map(member => ({
      value: member.userId,
      label: member.displayName,
      hasAvatar: true,
      description: getRoleLabel(member),
    }));

  return (
    <SelectSheet
      {...sheetProps}
      title={t('followUps.assignTo')}
      options={[
        ...memberOptions,
        {value: null, label: t('followUps.nobody'), icon: 'ban', tone: 'gray'},
      ]}
      value={assigneeId}
    />
  );
}
