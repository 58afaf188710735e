import {Q} from '@nozbe/watermelondb';
import {v4 as createUuid} from 'uuid';
import type {MemberInvitePayload, MemberRolePayload} from '../../types';
import {queueOperations} from '../syncOps/queueOperations';
import type {WriteContext} from '../writeContext';
import {membersTable} from './table';

/** Inviting an address again resends its invitation. */
export async function inviteMember(
  context: WriteContext,
  companyId: string,
  invitation: Omit<MemberInvitePayload, 'membershipId'>,
): Promise<void> {
  const email = invitation.email.trim().toLowerCase();
  await queueOperations(context, async () => {
    const members = await context.database.fetchRows(
      membersTable,
      Q.where('companyId', companyId),
    );
    const membershipId =
      members.find(({record}) => record.email === email)?.id ?? createUuid();
    const payload = {membershipId, email, role: invitation.role};
    return [{type: 'member.invite', companyId, payload}];
  });
}

async function queueRoleOperation(
  context: WriteContext,
  type: 'member.approve' | 'member.setRole',
  payload: MemberRolePayload,
): Promise<void> {
  await queueOperations(context, async () => {
    const {companyId} = await context.database.requireRow(
      membersTable,
      payload.membershipId,
    );
    return [{type, companyId, payload}];
  });
}

export function approveMember(
  context: WriteContext,
  payload: MemberRolePayload,
): Promise<void> {
  return queueRoleOperation(context, 'member.approve', payload);
}

export function setMemberRole(
  context: WriteContext,
  payload: MemberRolePayload,
): Promise<void> {
  return queueRoleOperation(context, 'member.setRole', payload);
}

/** Removes a member, denies a join request or revokes an invitation. */
export async function removeMember(
  context: WriteContext,
  membershipId: string,
): Promise<void> {
  await queueOperations(context, async () => {
    const {companyId} = await context.database.requireRow(
      membersTable,
      membershipId,
    );
    return [{type: 'member.remove', companyId, payload: {membershipId}}];
  });
}
