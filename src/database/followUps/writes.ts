import {v4 as createUuid} from 'uuid';
import type {FollowUpChanges, FollowUpNotePayload} from '../../types';
import {buildEdit} from '../syncedRecords/edits';
import {queueOperations} from '../syncOps/queueOperations';
import type {OperationInput} from '../syncOps/queueOperations';
import {formatTimestamp} from '../writeContext';
import type {WriteContext} from '../writeContext';
import {followUpsTable} from './table';

export async function editFollowUps(
  context: WriteContext,
  followUpIds: string[],
  values: FollowUpChanges,
): Promise<void> {
  await queueOperations(context, async () => {
    const followUps = await context.database.fetchRowsById(
      followUpsTable,
      followUpIds,
    );
    return [...followUps.values()].flatMap((followUp): OperationInput[] => {
      const {id: followUpId, visitId, companyId} = followUp;
      const edit = buildEdit(followUp, values, context.clock);
      return edit
        ? [
            {
              type: 'followUp.edit',
              companyId,
              payload: {followUpId, visitId, ...edit},
            },
          ]
        : [];
    });
  });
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
