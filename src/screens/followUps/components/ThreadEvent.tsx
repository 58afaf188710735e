import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {STATE_APPEARANCES} from '../../../components/followUps/FollowUpStatePill';
import {SyncStatePill} from '../../../components/sync/SyncStatePill';
import {
  Column,
  type IconName,
  IconTile,
  Row,
  Text,
} from '../../../components/ui';
import type {SyncState} from '../../../database/syncedRecords/syncedRow';
import {joinLabels} from '../../../forms/labels';
import {useFormatters} from '../../../i18n';
import {spacing} from '../../../theme';
import type {FollowUpNoteRecord, FollowUpState, Tone} from '../../../types';

interface Props {
  note: FollowUpNoteRecord;
  kind: Exclude<FollowUpNoteRecord['kind'], 'note'>;
  getName: (userId: string) => string;
  syncState: SyncState;
}

interface EventDescription {
  icon: IconName;
  tone?: Tone;
  message: string;
}

/** A recorded change in the thread. */
export function ThreadEvent({
  note: {userId, text, isApplied, createdAt},
  kind,
  getName,
  syncState,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatCalendarDate} = useFormatters();
  const name = getName(userId);

  function describeEvent(): EventDescription {
    switch (kind) {
      case 'state': {
        const state = text as FollowUpState;
        return {
          ...STATE_APPEARANCES[state],
          message: t(`followUps.events.${state}`, {name}),
        };
      }
      case 'assigneeId':
        return {
          icon: 'user',
          message: text
            ? t('followUps.events.assigned', {name, assignee: getName(text)})
            : t('followUps.events.unassigned', {name}),
        };
      case 'dueDate':
        return {
          icon: 'calendar',
          message: text
            ? t('followUps.events.dueDateSet', {
                name,
                date: formatCalendarDate(text),
              })
            : t('followUps.events.dueDateRemoved', {name}),
        };
      case 'answerTurnedGood':
      case 'answerTurnedBad':
        return {icon: 'pencil', message: t(`followUps.events.${kind}`, {name})};
    }
  }

  const {icon, tone = 'gray', message} = describeEvent();
  return (
    <Row align="flex-start" style={styles.event}>
      <IconTile icon={icon} tone={isApplied ? tone : 'gray'} size={32} />
      <Column gap="xxs" align="flex-start" isFlexible>
        <Text style={!isApplied && styles.notApplied}>{message}</Text>
        <Row gap="xs" isWrapping>
          <Text variant="label">
            {joinLabels(
              formatDateTime(createdAt),
              !isApplied && t('followUps.events.notApplied'),
            )}
          </Text>
          <SyncStatePill syncState={syncState} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  event: {paddingVertical: spacing.md},
  notApplied: {textDecorationLine: 'line-through'},
});
