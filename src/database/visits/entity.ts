import {evaluateVisit} from '../../forms/evaluateVisit';
import {formatAnswer} from '../../forms/formatAnswer';
import {findRoleAnswer} from '../../forms/summary';
import type {FormDefinition, SemanticRole, VisitRecord} from '../../types';
import {findLastConflictTime} from '../conflicts/conflicts';
import {fetchDefinitions} from '../forms/queries';
import {buildSearchText} from '../searchText';
import type {SyncedRow} from '../syncedRecords/syncedRow';
import type {SyncedEntity} from '../syncedRecords/types';
import {applyVisitOperation} from './applyOperation';
import {visitsTable} from './table';
import type {VisitRow} from './table';

function hasNextStepField({steps}: FormDefinition): boolean {
  return steps.some(step =>
    step.fields.some(field => field.semanticRole === 'nextStep'),
  );
}

function addVisitColumns(
  row: SyncedRow<VisitRecord>,
  definition: FormDefinition | undefined,
): VisitRow {
  const {record} = row;
  const asksNextStep = definition !== undefined && hasNextStepField(definition);
  // Without a customer or work order, a visit is found by its title, such as a vehicle's unit.
  const isNamedByTitle = definition?.customerRequirement === 'none';
  const hasLocalChanges = row.syncState !== 'synced';
  // Most pulled visits need no evaluation, which keeps a first pull fast.
  const evaluation =
    definition &&
    (asksNextStep ||
      isNamedByTitle ||
      hasLocalChanges ||
      record.badResultCount > 0)
      ? evaluateVisit(definition, record.content)
      : null;
  const badFieldIds = evaluation?.badAnswers.map(({field}) => field.id) ?? [];
  const badResultCount = hasLocalChanges
    ? badFieldIds.length
    : record.badResultCount;

  const titleAnswer =
    isNamedByTitle && evaluation && findRoleAnswer(evaluation, 'instanceTitle');
  const titles = titleAnswer
    ? new Set([
        formatAnswer(titleAnswer, 'en'),
        formatAnswer(titleAnswer, 'es'),
      ])
    : [];

  function getRoleText(role: SemanticRole): string | null {
    const value = evaluation && findRoleAnswer(evaluation, role)?.value;
    return typeof value === 'string' ? value : null;
  }

  return {
    ...row,
    record: {...record, badResultCount},
    formId: record.formId,
    formVersionId: record.formVersionId,
    userId: record.userId,
    customerId: record.customerId,
    siteId: record.siteId,
    workOrder: record.workOrder,
    searchText: buildSearchText(record.workOrder, ...titles),
    submittedAt: Date.parse(record.submittedAt),
    isVoid: record.voidReason !== null,
    hasBadResult: badResultCount > 0,
    conflictedAt: findLastConflictTime(record),
    badFieldIds,
    asksNextStep,
    nextStep: getRoleText('nextStep'),
    nextStepDate: getRoleText('nextStepDate'),
  };
}

export const visitEntity: SyncedEntity<VisitRecord, VisitRow> = {
  name: 'visit',
  table: visitsTable,
  selectRecords: pulled => pulled.visits,
  applyOperation: applyVisitOperation,
  async addColumns(rows, batch) {
    const versionIds = rows.map(({record}) => record.formVersionId);
    const definitions = await fetchDefinitions(
      batch.database,
      versionIds,
      batch,
    );
    return batch.database.timeSlicer.mapItems(rows, row =>
      addVisitColumns(row, definitions.get(row.record.formVersionId)),
    );
  },
};
