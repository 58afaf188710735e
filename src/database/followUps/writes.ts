import {v4 as createUuid} from 'uuid';
import type {FollowUpChanges, FollowUpNotePayload} from '../../types';
import {buildEdit} from '../syncedRecords/edits';
import {queueOperations} from '../syncOps/queueOperations';
import type {OperationInput} from '../syncOps/queueOperations';
import {formatTimestamp} from '../writeContext';
import type {WriteContext} from '../writeContext';
import {followUpsTable} from './table';

/** Queues one edit for each entry that changes something, and returns the values that they replace. */
async function queueEdits(
  context: WriteContext,
  changesById: Map<string, FollowUpChanges>,
): Promise<Map<string, FollowUpChanges>> {
  const previousValuesById = new Map<string, FollowUpChanges>();
  await queueOperations(context, async () => {
    const followUps = await context.database.fetchRowsById(followUpsTable, [
      ...changesById.keys(),
    ]);
    return [...changesById].flatMap(
      ([followUpId, changes]): OperationInput[] => {
        const followUp = followUps.get(followUpId);
        const edit = followUp && buildEdit(followUp, changes, context.clock);
        if (!edit) {
          return [];
        }
        const {visitId, companyId, record} = followUp;
        previousValuesById.set(
          followUpId,
          Object.fromEntries(
            Object.entries(record).filter(([key]) => key in edit.changes),
          ),
        );
        return [
          {
            type: 'followUp.edit',
            companyId,
            payload: {followUpId, visitId, ...edit},
          },
        ];
      },
    );
  });
  return previousValuesById;
}

/** Resolves with a function that gives each follow-up its previous values back. */
export async function editFollowUps(
  context: WriteContext,
  followUpIds: string[],
  values: FollowUpChanges,
): Promise<() => Promise<void>> {
  const previousValuesById = await queueEdits(
    context,
    new Map(followUpIds.map(id => [id, values])),
  );
  return async () => {
    await queueEdits(context, previousValuesById);
  };
}

/** Resolves with the note's id. */
export async function addFollowUpNote(
  context: WriteContext,
  followUpId: string,
  {text, photos}: Pick<FollowUpNotePayload, 'text' | 'photos'>,
): Promise<string> {
  const noteId = createUuid();
  await queueOperations(context, async () => {
    const {companyId, visitId} = await context.database.requireRow(
      followUpsTable,
      followUpId,
    );
    const createdAt = formatTimestamp(context.clock.now());
    const payload = {noteId, followUpId, visitId, text, photos, createdAt};
    return [{type: 'followUp.addNote', companyId, payload}];
  });
  return noteId;
}
