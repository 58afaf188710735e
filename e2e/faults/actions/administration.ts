import {companiesTable} from '../../../src/database/companies/table';
import {editCompany} from '../../../src/database/companies/writes';
import {formsTable} from '../../../src/database/forms/table';
import {publishForm} from '../../../src/database/forms/writes';
import {membersTable} from '../../../src/database/members/table';
import {
  approveMember,
  removeMember,
  setMemberRole,
} from '../../../src/database/members/writes';
import {buildFormVersion} from '../company';
import {type Action, type ActionContext, drawMember} from './context';

async function publishVersion({company, phone: {session}}: ActionContext) {
  const form = await session.database.findRow(formsTable, company.formId);
  if (form?.syncState === 'synced') {
    const baseVersion = form.record.currentVersion;
    await publishForm(session, company.id, {
      formId: form.id,
      baseVersion,
      templateKey: null,
      definition: buildFormVersion(baseVersion + 1),
    });
  }
}

async function toggleCrewVisibility({company, phone}: ActionContext) {
  const {session} = phone;
  const {record} = await session.database.requireRow(
    companiesTable,
    company.id,
  );
  await editCompany(session, company.id, {
    crewSeesAllVisits: !record.crewSeesAllVisits,
  });
}

async function changeRole(context: ActionContext) {
  const {phone, random} = context;
  const member = await drawMember(context);
  if (member) {
    await setMemberRole(phone.session, {
      membershipId: member.id,
      role: random.drawOption(['field', 'field', 'manager', 'viewer'] as const),
      hasFieldRole: random.drawBoolean(),
    });
  }
}

async function removeOneMember(context: ActionContext) {
  const member = await drawMember(context);
  if (member) {
    await removeMember(context.phone.session, member.id);
  }
}

export async function requestToRejoin({company, phone}: ActionContext) {
  if (phone.membership.status === 'removed') {
    await phone.session.api.client.requestToJoin({joinCode: company.joinCode});
  }
}

export async function approveRequests({phone: {session}}: ActionContext) {
  for (const {id, status} of await session.database.fetchRows(membersTable)) {
    if (status === 'requested') {
      await approveMember(session, {
        membershipId: id,
        role: 'field',
        hasFieldRole: false,
      });
    }
  }
}

export const ADMIN_ACTIONS: Action[] = [
  {perform: publishVersion, weight: 2, permission: 'manageForms'},
  {perform: toggleCrewVisibility, weight: 1, permission: 'manageCompany'},
  {perform: changeRole, weight: 4, permission: 'manageMembers'},
];

export const REMOVAL_ACTIONS: Action[] = [
  {perform: removeOneMember, weight: 2, permission: 'manageMembers'},
  {perform: requestToRejoin, weight: 6},
  {perform: approveRequests, weight: 6, permission: 'manageMembers'},
];
