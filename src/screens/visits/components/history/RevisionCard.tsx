import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncStatePill} from '../../../../components/sync/SyncStatePill';
import {
  Avatar,
  Button,
  Card,
  Column,
  Row,
  Text,
} from '../../../../components/ui';
import {isDateOnly} from '../../../../components/visits/isDateOnly';
import {getConflict} from '../../../../database/conflicts/conflicts';
import {getServerRecord} from '../../../../database/syncedRecords/syncedRow';
import type {VisitRow} from '../../../../database/visits/table';
import {joinLabels} from '../../../../forms/labels';
import {useFormatters} from '../../../../i18n';
import {useSession} from '../../../../session/hooks';
import type {RevisionEntry, VisitRevisionRecord} from '../../../../types';
import type {ChangeContext} from '../../describeChange';
import type {GetMemberName} from '../../useMemberName';
import {ChangeEntry} from './ChangeEntry';
import {ClockWarning} from './ClockWarning';

const COLLAPSED_ENTRY_COUNT = 8;

interface Props {
  visit: VisitRow;
  revision: VisitRevisionRecord;
  context: ChangeContext;
  getMemberName: GetMemberName;
}

export function RevisionCard({
  visit,
  revision,
  context,
  getMemberName,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatShortDate} = useFormatters();
  const {userId} = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const {revision: revisionNumber, editedBy, entries} = revision;
  const title =
    revisionNumber === 1
      ? t('visits.history.submitted')
      : t('visits.history.revision', {revision: revisionNumber});
  const isReceived = revisionNumber <= (getServerRecord(visit)?.revision ?? 0);
  const editTime =
    revisionNumber === 1 && isDateOnly(visit.record)
      ? formatShortDate(revision.editedAt)
      : formatDateTime(revision.editedAt);
  const receiveTime = formatDateTime(revision.receivedAt);
  const shownEntries = entries.filter(
    (entry, index) =>
      isExpanded || index < COLLAPSED_ENTRY_COUNT || entry.conflictingUserId,
  );

  function describeConflict(entry: RevisionEntry): string | null {
    const conflict = getConflict(entry, editedBy);
    if (!conflict) {
      return null;
    }
    const winner = getMemberName(conflict.winnerId);
    return conflict.loserId === userId
      ? t('visits.history.ownChangeLost', {winner})
      : t('visits.history.changeLost', {
          winner,
          loser: getMemberName(conflict.loserId),
        });
  }

  return (
    <Card role="group" aria-label={title}>
      <Row gap="md">
        <Avatar name={getMemberName(editedBy)} size={36} />
        <Column gap="xxs" isFlexible>
          <Row justify="space-between" isWrapping>
            <Text variant="card">{title}</Text>
            {!isReceived && <SyncStatePill syncState={visit.syncState} />}
          </Row>
          <Text variant="caption">
            {joinLabels(getMemberName(editedBy), editTime)}
          </Text>
          {receiveTime !== editTime && (
            <Text variant="caption">
              {t('visits.history.received', {time: receiveTime})}
            </Text>
          )}
        </Column>
      </Row>
      <ClockWarning offsetSeconds={revision.clockOffsetSeconds} />
      {shownEntries.map(entry => (
        <ChangeEntry
          key={`${entry.after.kind}/${entry.after.key}`}
          entry={entry}
          conflictMessage={describeConflict(entry)}
          receivedMediaIds={visit.record.receivedMediaIds}
          context={context}
        />
      ))}
      {shownEntries.length < entries.length && (
        <Button
          variant="text"
          label={t('lists.showAll', {total: entries.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
