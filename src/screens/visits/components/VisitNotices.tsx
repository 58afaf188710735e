import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefusedDeliveryBanner} from '../../../components/reports/RefusedDeliveryBanner';
import {Banner} from '../../../components/ui';
import {EditNotices} from '../../../components/visits/EditNotices';
import {isCreation} from '../../../database/syncOps/operationLinks';
import {
  observeSyncOverview,
  type SyncEntry,
} from '../../../database/syncOverview/queries';
import type {VisitRow} from '../../../database/visits/table';
import {useLiveQuery} from '../../../hooks/useLiveQuery';
import {FailedEntryCard} from '../../syncStatus/components/FailedEntryCard';
import type {VisitActions} from '../useVisitActions';

interface Props {
  visit: VisitRow;
  actions: VisitActions;
}

/** A refused new customer or site holds the visit back too. */
function isEntryOfVisit(
  {recordId, syncOp}: SyncEntry,
  visit: VisitRow,
): boolean {
  const isReference = [visit.customerId, visit.siteId].includes(recordId);
  return (
    recordId === visit.id ||
    (isReference && syncOp !== null && isCreation(syncOp))
  );
}

export function VisitNotices({visit, actions}: Props): ReactElement {
  const {t} = useTranslation();
  const {voidReason} = visit.record;
  const failedEntries = useLiveQuery(observeSyncOverview)?.failedEntries ?? [];
  const restoreAction = {
    label: t('visits.void.restore'),
    onPress: actions.restoreVisit,
  };
  return (
    <>
      {failedEntries
        .filter(entry => isEntryOfVisit(entry, visit))
        .map(entry => (
          <FailedEntryCard key={entry.key} entry={entry} />
        ))}
      {voidReason !== null && (
        <Banner
          tone="amber"
          icon="ban"
          title={t('visits.void.notice')}
          message={voidReason}
          action={actions.canVoid ? restoreAction : undefined}
        />
      )}
      <RefusedDeliveryBanner visit={visit} />
      <EditNotices visitId={visit.id} />
    </>
  );
}
