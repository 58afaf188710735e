import {Q} from '@nozbe/watermelondb';
import type {
  FollowUpEditPayload,
  FollowUpNotePayload,
  FollowUpRecord,
} from '../../types';
import type {SyncedEntity} from '../syncedRecords/types';
import type {SyncOp} from '../syncOps/table';
import {visitsTable} from '../visits/table';
import {formatTimestamp} from '../writeContext';
import {followUpsTable} from './table';
import type {FollowUpRow} from './table';

const EDITABLE_KEYS = ['state', 'assigneeId', 'dueDate'] as const;

function applyEdit(
  followUp: FollowUpRecord,
  {changes, editedAt}: FollowUpEditPayload,
  syncOp: SyncOp,
): FollowUpRecord {
  const edited = {...followUp, ...changes};
  const changeNotes = EDITABLE_KEYS.filter(
    key => edited[key] !== followUp[key],
  ).map(key => ({
    id: `${syncOp.id}:${key}`,
    userId: syncOp.userId,
    kind: key,
    text: edited[key],
    isApplied: true,
    photos: [],
    createdAt: editedAt,
  }));
  return {
    ...edited,
    closedAt:
      edited.state === 'closed' ? (followUp.closedAt ?? editedAt) : null,
    notes: [...followUp.notes, ...changeNotes],
  };
}

function addNote(
  followUp: FollowUpRecord,
  {noteId, text, photos, createdAt}: FollowUpNotePayload,
  userId: string,
): FollowUpRecord {
  if (followUp.notes.some(note => note.id === noteId)) {
    return followUp;
  }
  return {
    ...followUp,
    notes: [
      ...followUp.notes,
      {
        id: noteId,
        userId,
        kind: 'note',
        text,
        isApplied: true,
        photos,
        createdAt,
      },
    ],
  };
}

/** Says whether `syncOp` added the thread entry `noteId` on this phone. */
export function isNoteOfOperation(
  noteId: string,
  {id, operation}: SyncOp,
): boolean {
  return operation.type === 'followUp.addNote'
    ? operation.payload.noteId === noteId
    : noteId.startsWith(`${id}:`);
}

function buildOpenedFollowUp(
  syncOp: SyncOp,
  followUpId: string,
): FollowUpRecord | null {
  const values = syncOp.visitEffects?.openedFollowUps.find(
    ({id}) => id === followUpId,
  );
  if (!values) {
    return null;
  }
  return {
    ...values,
    state: 'open',
    assigneeId: null,
    revision: 1,
    createdAt: formatTimestamp(syncOp.createdAt),
    closedAt: null,
    notes: [],
    receivedMediaIds: [],
  };
}

function applyOperation(
  followUp: FollowUpRecord | null,
  syncOp: SyncOp,
  followUpId: string,
): FollowUpRecord | null {
  if (!followUp) {
    return buildOpenedFollowUp(syncOp, followUpId);
  }
  const {type, payload} = syncOp.operation;
  switch (type) {
    case 'visit.edit':
      return followUp.state === 'closed'
        ? {...followUp, state: 'open', closedAt: null}
        : followUp;
    case 'followUp.edit':
      return applyEdit(followUp, payload, syncOp);
    case 'followUp.addNote':
      return addNote(followUp, payload, syncOp.userId);
    default:
      return followUp;
  }
}

export const followUpEntity: SyncedEntity<FollowUpRecord, FollowUpRow> = {
  name: 'followUp',
  table: followUpsTable,
  selectRecords: pulled => pulled.followUps,
  applyOperation,
  getRootId: followUp => followUp.visitId,
  fetchDependentIds: batch =>
    batch.database.fetchIds(
      followUpsTable,
      Q.where('visitId', Q.oneOf(batch.getPutIds(visitsTable))),
    ),
  async addColumns(rows, batch) {
    const visits = await batch.fetchRowsById(
      visitsTable,
      rows.map(({record}) => record.visitId),
    );
    return batch.database.timeSlicer.mapItems(rows, row => {
      const {visitId, instanceId, state, assigneeId, dueDate, createdAt} =
        row.record;
      const visit = visits.get(visitId);
      const instance = instanceId
        ? visit?.record.content.instances.find(({id}) => id === instanceId)
        : undefined;
      return {
        ...row,
        visitId,
        state,
        isClosed: state === 'closed',
        assigneeId,
        dueDate,
        createdAt: Date.parse(createdAt),
        formId: visit?.formId ?? null,
        customerId: visit?.customerId ?? null,
        siteId: visit?.siteId ?? null,
        isVoid: visit?.isVoid ?? false,
        instanceNumber: instance?.number ?? 0,
      };
    });
  },
};
