import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowGroup, SectionHeader, Text} from '../../../components/ui';
import {isNoteOfOperation} from '../../../database/followUps/entity';
import type {FollowUpRow} from '../../../database/followUps/table';
import type {SyncState} from '../../../database/syncedRecords/syncedRow';
import {observeRecordOperations} from '../../../database/syncOps/queries';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {ThreadEvent} from './ThreadEvent';
import {ThreadNote} from './ThreadNote';

interface Props {
  followUp: FollowUpRow;
  memberNames: ReadonlyMap<string, string>;
}

/** A follow-up's notes and changes, oldest first. */
export function Thread({followUp, memberNames}: Props): ReactElement {
  const {t} = useTranslation();
  const syncOps = useLiveQuery(observeRecordOperations, followUp.visitId);
  const {notes, receivedMediaIds} = followUp.record;

  function getName(userId: string): string {
    return memberNames.get(userId) ?? t('followUps.thread.unknownMember');
  }

  function getSyncState(noteId: string): SyncState {
    switch (
      syncOps?.find(syncOp => isNoteOfOperation(noteId, syncOp))?.status
    ) {
      case 'pending':
        return 'waiting';
      case 'failed':
        return 'failed';
      default:
        return 'synced';
    }
  }

  return (
    <>
      <SectionHeader title={t('followUps.thread.title')} />
      {notes.length === 0 ? (
        <Text variant="caption">{t('followUps.thread.empty')}</Text>
      ) : (
        <RowGroup role="group" aria-label={t('followUps.thread.title')}>
          {notes.map(note =>
            note.kind === 'note' ? (
              <ThreadNote
                key={note.id}
                note={note}
                authorName={getName(note.userId)}
                receivedMediaIds={receivedMediaIds}
                syncState={getSyncState(note.id)}
              />
            ) : (
              <ThreadEvent
                key={note.id}
                note={note}
                kind={note.kind}
                getName={getName}
                syncState={getSyncState(note.id)}
              />
            ),
          )}
        </RowGroup>
      )}
    </>
  );
}
