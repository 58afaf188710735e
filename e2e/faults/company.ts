import {randomUUID} from 'node:crypto';
import {companiesTable} from '../../src/database/companies/table';
import {editCompany} from '../../src/database/companies/writes';
import {publishForm} from '../../src/database/forms/writes';
import {approveMember} from '../../src/database/members/writes';
import {buildDefinition} from '../../src/testing/records';
import type {FormDefinition, FormStep} from '../../src/types';
import type {SimulatedPhone} from './phone/SimulatedPhone';

export interface Company {
  id: string;
  formId: string;
  joinCode: string;
  /** Receives every bad-result mail. */
  followUpEmail: string;
  admin: SimulatedPhone;
  /** Everyone but the admin. The first starts as a manager, and the others as crew. */
  members: SimulatedPhone[];
}

export const ITEMS_STEP: FormStep = {
  id: 'items',
  labelEn: 'Items',
  labelEs: 'Pendientes',
  repeat: {itemLabelEn: 'Item', itemLabelEs: 'Pendiente'},
  fields: [
    {
      id: 'finish',
      type: 'passFail',
      labelEn: 'Finish',
      labelEs: 'Acabado',
      badWhen: {op: 'equals', value: 'fail'},
    },
  ],
};

/** Every version has `guardrails`, `remarks` and the items, and a question of its own. */
export function buildFormVersion(version: number): FormDefinition {
  const labels = {labelEn: `Check ${version}`, labelEs: `Revisión ${version}`};
  const id = `check${version}`;
  const ownStep: FormStep = {
    id: `${id}Step`,
    ...labels,
    fields: [{id, type: 'text', required: true, ...labels}],
  };
  return buildDefinition({
    steps: [...buildDefinition().steps, ITEMS_STEP, ownStep],
  });
}

/** Creates the accounts and a company with one form, through the phones. */
export async function createCompany({
  admin,
  members,
  followUpEmail,
}: Pick<Company, 'admin' | 'members' | 'followUpEmail'>): Promise<Company> {
  const [id, formId] = [randomUUID(), randomUUID()];
  await admin.signUp();
  const {api, database, sync} = admin.session;
  await api.client.createCompany({
    id,
    name: 'Sample Builders',
    defaultLanguage: 'en',
    timeZone: 'America/Chicago',
  });
  admin.isOnline.set(true);
  await sync.runNow();
  const joinCode = (await database.requireRow(companiesTable, id)).record
    .joinCode!;

  const membershipIds = [];
  for (const member of members) {
    await member.signUp();
    const {client} = member.session.api;
    await client.startTrial();
    const {data: account} = await client.requestToJoin({joinCode});
    membershipIds.push(account.memberships[0]!.id);
  }
  await sync.runNow();

  admin.isOnline.set(false);
  for (const [index, membershipId] of membershipIds.entries()) {
    const role = index === 0 ? 'manager' : 'field';
    await approveMember(admin.session, {
      membershipId,
      role,
      hasFieldRole: true,
    });
  }
  await editCompany(admin.session, id, {followUpEmails: [followUpEmail]});
  await publishForm(admin.session, id, {
    formId,
    baseVersion: 0,
    templateKey: null,
    definition: buildFormVersion(1),
  });
  for (const phone of [admin, ...members]) {
    phone.isOnline.set(true);
    await phone.session.sync.runNow();
  }
  return {id, formId, joinCode, followUpEmail, admin, members};
}
