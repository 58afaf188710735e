import {appSchema} from '@nozbe/watermelondb';
import {companiesTable} from './companies/table';
import {seenConflictsTable} from './conflicts/table';
import {customersTable, sitesTable} from './customers/table';
import {draftsTable} from './drafts/table';
import {followUpsTable} from './followUps/table';
import {formDraftsTable} from './formDrafts/table';
import {formsTable, formVersionsTable} from './forms/table';
import {mediaTables} from './media/tables';
import {membersTable} from './members/table';
import {migrations} from './migrations';
import {nextStepsTable} from './nextSteps/table';
import {pullStatesTable} from './pullStates/table';
import {recentSearchesTable} from './recentSearches/table';
import {reportCopiesTable} from './reports/table';
import {settingsTable} from './settings';
import {syncOpsTable} from './syncOps/table';
import {visitsTable} from './visits/table';

const TABLES = [
  companiesTable,
  customersTable,
  draftsTable,
  followUpsTable,
  formDraftsTable,
  formsTable,
  formVersionsTable,
  membersTable,
  nextStepsTable,
  pullStatesTable,
  recentSearchesTable,
  seenConflictsTable,
  reportCopiesTable,
  settingsTable,
  sitesTable,
  syncOpsTable,
  visitsTable,
  ...mediaTables,
];

export const schema = appSchema({
  version: migrations.maxVersion,
  tables: TABLES.map(table => table.schema),
});
