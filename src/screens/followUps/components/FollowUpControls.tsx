import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FOLLOW_UP_STATES} from '../../../components/followUps/FollowUpStatePill';
import {
  Card,
  DateField,
  LabeledValues,
  PickerField,
  Pill,
  Row,
  SegmentedControl,
  useDisclosure,
  useErrorToast,
} from '../../../components/ui';
import type {FollowUpRow} from '../../../database/followUps/table';
import {editFollowUps} from '../../../database/followUps/writes';
import {useToday} from '../../../hooks/useToday';
import {useFormatters} from '../../../i18n';
import {usePermission, useSession} from '../../../session/hooks';
import type {FollowUpChanges} from '../../../types';
import {AssigneeSheet} from './AssigneeSheet';

interface Props {
  followUp: FollowUpRow;
  memberNames: ReadonlyMap<string, string>;
}

/** Anyone who sees a follow-up sets its state. Only the office sets its assignee and due date. */
export function FollowUpControls({followUp, memberNames}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const {formatCalendarDate} = useFormatters();
  const canManage = usePermission('manageFollowUps');
  const assigneeSheet = useDisclosure();
  const today = useToday();
  const {assigneeId, dueDate} = followUp;
  const assigneeName = assigneeId && memberNames.get(assigneeId);
  const isOverdue = !followUp.isClosed && dueDate !== null && dueDate < today;

  function editFollowUp(changes: FollowUpChanges): void {
    editFollowUps(session, [followUp.id], changes).catch(showError);
  }

  return (
    <>
      <SegmentedControl
        label={t('followUps.state')}
        options={FOLLOW_UP_STATES.map(value => ({
          value,
          label: t(`followUps.states.${value}`),
        }))}
        value={followUp.state}
        onChange={state => editFollowUp({state})}
      />
      <Card>
        {canManage ? (
          <Row align="flex-start" isWrapping>
            <View style={styles.assignee}>
              <PickerField
                label={t('followUps.assignee')}
                text={assigneeName}
                placeholder={t('followUps.nobody')}
                onPress={assigneeSheet.open}
              />
            </View>
            <View style={styles.dueDate}>
              <DateField
                label={t('followUps.dueDate')}
                placeholder={t('followUps.noDueDate')}
                value={dueDate}
                isClearable
                onChange={date => editFollowUp({dueDate: date})}
              />
            </View>
          </Row>
        ) : (
          <LabeledValues
            items={[
              {
                label: t('followUps.assignee'),
                value: assigneeName ?? t('followUps.nobody'),
              },
              {
                label: t('followUps.dueDate'),
                value: dueDate
                  ? formatCalendarDate(dueDate)
                  : t('followUps.noDueDate'),
              },
            ]}
          />
        )}
        {isOverdue && (
          <Row>
            <Pill tone="red" icon="clock" label={t('followUps.pastDue')} />
          </Row>
        )}
      </Card>
      <AssigneeSheet
        isVisible={assigneeSheet.isVisible}
        onClose={assigneeSheet.close}
        assigneeId={assigneeId}
        onSelect={userId => editFollowUp({assigneeId: userId})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  assignee: {flexGrow: 1, flexBasis: 160},
  dueDate: {flexGrow: 1, flexBasis: 220},
});
