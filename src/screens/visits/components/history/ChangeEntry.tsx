import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Text} from '../../../../components/ui';
import type {RevisionEntry, VisitChange} from '../../../../types';
import {
  type ChangeContext,
  describeEntry,
  describeValue,
} from '../../describeChange';
import {WarningLine} from '../WarningLine';
import {ChangeValue, type ValueStatus} from './ChangeValue';

interface Props {
  entry: RevisionEntry;
  /** Says whose value lost, when the entry met a concurrent edit. */
  conflictMessage: string | null;
  receivedMediaIds: string[];
  context: ChangeContext;
}

export function ChangeEntry({
  entry,
  conflictMessage,
  receivedMediaIds,
  context,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {before, after, isApplied} = entry;

  function renderValue(change: VisitChange, status: ValueStatus): ReactElement {
    return (
      <ChangeValue
        change={change}
        status={status}
        text={describeValue(change, context) || t('visits.history.blank')}
        receivedMediaIds={receivedMediaIds}
      />
    );
  }

  return (
    <Column gap="sm">
      <Text variant="caption">{describeEntry(entry, context)}</Text>
      {conflictMessage ? (
        <>
          {renderValue(isApplied ? before : after, 'lost')}
          {renderValue(isApplied ? after : before, 'kept')}
          <WarningLine message={conflictMessage} />
        </>
      ) : (
        <>
          {before.value !== null && renderValue(before, 'old')}
          {after.value !== null && renderValue(after, 'new')}
        </>
      )}
    </Column>
  );
}
