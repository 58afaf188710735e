import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoleLabel} from '../../../components/company/useRoleLabel';
import {SyncStatePill} from '../../../components/sync/SyncStatePill';
import {Avatar, ListRow, Pill} from '../../../components/ui';
import type {MemberRow} from '../../../database/members/table';
import {useSession} from '../../../session/hooks';
import {ROLE_APPEARANCES} from '../roles';

const AVATAR_SIZE = 42;

interface Props {
  member: MemberRow;
  onPress?: () => void;
}

export function MemberListRow({
  member: {record, syncState},
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {userId} = useSession();
  const getRoleLabel = useRoleLabel();
  const identity = record.userId
    ? {
        left: <Avatar name={record.displayName} size={AVATAR_SIZE} />,
        subtitle: record.email ?? undefined,
      }
    : ({icon: 'mail', tone: 'gray'} as const);
  return (
    <ListRow
      {...identity}
      title={record.displayName}
      badge={
        <>
          {record.status !== 'requested' && (
            <Pill
              tone={ROLE_APPEARANCES[record.role].tone}
              label={getRoleLabel(record)}
            />
          )}
          {record.userId === userId && <Pill label={t('members.you')} />}
          <SyncStatePill syncState={syncState} />
        </>
      }
      onPress={onPress}
    />
  );
}
