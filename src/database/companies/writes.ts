import type {CompanyChanges} from '../../types';
import {selectChangedValues} from '../syncedRecords/edits';
import {queueOperations} from '../syncOps/queueOperations';
import type {WriteContext} from '../writeContext';
import {companiesTable} from './table';

export async function editCompany(
  context: WriteContext,
  companyId: string,
  values: CompanyChanges,
): Promise<void> {
  await queueOperations(context, async () => {
    const {record} = await context.database.requireRow(
      companiesTable,
      companyId,
    );
    const changes = selectChangedValues<CompanyChanges>(record, values);
    return changes
      ? [{type: 'company.edit', companyId, payload: {changes}}]
      : [];
  });
}
