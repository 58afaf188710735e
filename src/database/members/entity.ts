import type {MemberRecord} from '../../types';
import {buildSearchText} from '../searchText';
import type {SyncedEntity} from '../syncedRecords/types';
import type {SyncOp} from '../syncOps/table';
import {formatTimestamp} from '../writeContext';
import {membersTable} from './table';
import type {MemberRow} from './table';

function applyOperation(
  member: MemberRecord | null,
  {operation, createdAt}: SyncOp,
): MemberRecord | null {
  const {type, payload} = operation;
  switch (type) {
    case 'member.invite':
      return member?.status === 'active'
        ? member
        : {
            id: payload.membershipId,
            userId: null,
            displayName: payload.email,
            hasFieldRole: false,
            createdAt: formatTimestamp(createdAt),
            ...member,
            email: payload.email,
            role: payload.role,
            status: 'invited',
          };
    case 'member.approve':
    case 'member.setRole':
      return (
        member && {
          ...member,
          role: payload.role,
          hasFieldRole: payload.hasFieldRole,
          status: type === 'member.approve' ? 'active' : member.status,
        }
      );
    case 'member.remove':
      return member && {...member, status: 'removed'};
    default:
      return member;
  }
}

export const memberEntity: SyncedEntity<MemberRecord, MemberRow> = {
  name: 'member',
  table: membersTable,
  selectRecords: pulled => pulled.members,
  applyOperation,
  addColumns: rows =>
    rows.map(row => ({
      ...row,
      status: row.record.status,
      searchText: buildSearchText(row.record.displayName, row.record.email),
    })),
};
