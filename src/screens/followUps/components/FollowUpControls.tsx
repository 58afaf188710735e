import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FOLLOW_UP_STATES} from '../../../components/followUps/FollowUpStatePill';
import {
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
import type {FollowUpChanges, FollowUpState} from '../../../types';
import {AssigneeSheet} from './AssigneeSheet';
import {DueDateSheet} from './DueDateSheet';
import {ValueCard} from './ValueCard';

interface Props {
  followUp: FollowUpRow;
  memberNames: ReadonlyMap<string, string>;
  onClosed: () => void;
}

/** Anyone who sees a follow-up sets its state. Only the office sets its assignee and due date. */
export function FollowUpControls({
  followUp,
  memberNames,
  onClosed,
}: Props): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const showError = useErrorToast();
  const {formatCalendarDate} = useFormatters();
  const canManage = usePermission('manageFollowUps', followUp.companyId);
  const assigneeSheet = useDisclosure();
  const dueDateSheet = useDisclosure();
  const today = useToday();
  const {assigneeId, dueDate} = followUp;
  const assigneeName = assigneeId && memberNames.get(assigneeId);
  const isOverdue = !followUp.isClosed && dueDate !== null && dueDate < today;

  function editFollowUp(changes: FollowUpChanges): void {
    editFollowUps(session, [followUp.id], changes).catch(showError);
  }

  function changeState(state: FollowUpState): void {
    editFollowUp({state});
    if (state === 'closed') {
      onClosed();
    }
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
        onChange={changeState}
      />
      <Row align="stretch">
        <ValueCard
          label={t('followUps.assignee')}
          value={assigneeName ?? t('followUps.nobody')}
          onPress={canManage ? assigneeSheet.open : undefined}
        />
        <ValueCard
          label={t(isOverdue ? 'followUps.pastDue' : 'followUps.dueDate')}
          value={
            dueDate ? formatCalendarDate(dueDate) : t('followUps.noDueDate')
          }
          isAlert={isOverdue}
          onPress={canManage ? dueDateSheet.open : undefined}
        />
      </Row>
      <DueDateSheet
        isVisible={dueDateSheet.isVisible}
        onClose={dueDateSheet.close}
        dueDate={dueDate}
        onChange={date => editFollowUp({dueDate: date})}
      />
      <AssigneeSheet
        companyId={followUp.companyId}
        isVisible={assigneeSheet.isVisible}
        onClose={assigneeSheet.close}
        assigneeId={assigneeId}
        onSelect={userId => editFollowUp({assigneeId: userId})}
      />
    </>
  );
}
