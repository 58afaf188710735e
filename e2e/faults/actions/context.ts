import {customersTable} from '../../../src/database/customers/table';
import {followUpsTable} from '../../../src/database/followUps/table';
import {membersTable} from '../../../src/database/members/table';
import {visitsTable} from '../../../src/database/visits/table';
import type {Permission} from '../../../src/types';
import type {Company} from '../company';
import type {Expectations} from '../Expectations';
import type {SimulatedPhone} from '../phone/SimulatedPhone';
import type {Random} from '../Random';

export interface ActionContext {
  company: Company;
  expectations: Expectations;
  phone: SimulatedPhone;
  random: Random;
}

/** Something that a user does, or that happens to their phone. */
export interface Action {
  perform(context: ActionContext): unknown;
  weight: number;
  /** The phone must believe that its user has this, as the screens require. */
  permission?: Permission;
}

/** Ids are random, so a choice that a seed repeats has to sort by something else. */
function drawSortedRow<Row>(
  random: Random,
  rows: Row[],
  getSortKey: (row: Row) => string,
): Row | undefined {
  return random.drawItem(
    rows.toSorted((left, right) =>
      getSortKey(left).localeCompare(getSortKey(right)),
    ),
  );
}

export async function drawVisit(
  {phone, random}: ActionContext,
  {mustBeEditable = true} = {},
) {
  const {database, userId} = phone.session;
  const visits = (await database.fetchRows(visitsTable)).filter(
    visit =>
      !mustBeEditable ||
      phone.hasPermission('editAnyVisit') ||
      (visit.userId === userId && phone.hasPermission('logVisits')),
  );
  return drawSortedRow(random, visits, visit => visit.workOrder!);
}

export async function drawFollowUp({phone, random}: ActionContext) {
  const {database} = phone.session;
  const followUps = await database.fetchRows(followUpsTable);
  const visits = await database.fetchRowsById(
    visitsTable,
    followUps.map(followUp => followUp.visitId),
  );
  return drawSortedRow(
    random,
    followUps,
    row => `${visits.get(row.visitId)?.workOrder}/${row.instanceNumber}`,
  );
}

export async function drawCustomer({phone, random}: ActionContext) {
  const customers = await phone.session.database.fetchRows(customersTable);
  return drawSortedRow(
    random,
    customers.filter(customer => customer.mergedIntoId === null),
    customer => customer.record.name,
  );
}

/** Draws an active member who is not the admin. */
export async function drawMember({phone, random}: ActionContext) {
  const members = await phone.session.database.fetchRows(membersTable);
  return drawSortedRow(
    random,
    members.filter(
      ({record}) => record.status === 'active' && record.role !== 'admin',
    ),
    member => member.record.displayName,
  );
}
