import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {observeMemberNames} from '../../database/members/queries';
import {observeRecordOperations} from '../../database/syncOps/queries';
import type {SyncOp} from '../../database/syncOps/table';
import type {VisitRow} from '../../database/visits/table';
import {joinLabels} from '../../forms/labels';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {type TranslationKey, useFormatters} from '../../i18n';
import type {ReportDeliveryRecord, Tone} from '../../types';
import {RowSection} from '../lists/RowSection';
import {type IconName, ListRow, Pill} from '../ui';

const COLLAPSED_COUNT = 3;

type DeliveryState = ReportDeliveryRecord['state'] | 'queued';

const PILLS = {
  queued: {label: 'common.waitingToSend', tone: 'amber', icon: 'clock'},
  waitingForPhotos: {
    label: 'reports.deliveries.waitingForPhotos',
    tone: 'amber',
    icon: 'cloudUpload',
  },
  sending: {label: 'common.sending', tone: 'blue', icon: 'send'},
  sent: {label: 'common.sent', tone: 'green', icon: 'check'},
  refused: {label: 'common.notSent', tone: 'red', icon: 'circleAlert'},
} as const satisfies Record<
  DeliveryState,
  {label: TranslationKey; tone: Tone; icon: IconName}
>;

/** Until the server has applied a delivery's operation, that operation has its true state. */
function getDeliveryState(
  delivery: ReportDeliveryRecord,
  syncOps: SyncOp[],
): DeliveryState {
  const status = syncOps.find(
    ({operation}) =>
      operation.type === 'report.send' &&
      operation.payload.deliveryId === delivery.id,
  )?.status;
  if (status === 'pending') {
    return 'queued';
  }
  return status === 'failed' ? 'refused' : delivery.state;
}

/** Who sent which revision of a visit's report to whom, newest first. */
export function ReportDeliveries({visit}: {visit: VisitRow}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const memberNames = useLiveQuery(observeMemberNames, visit.companyId);
  const syncOps = useLiveQuery(observeRecordOperations, visit.id) ?? [];

  function renderDelivery(delivery: ReportDeliveryRecord): ReactElement {
    const state = getDeliveryState(delivery, syncOps);
    const summary = joinLabels(
      t('reports.deliveries.revision', {revision: delivery.revision}),
      memberNames?.get(delivery.sentBy),
      formatDateTime(delivery.sentAt ?? delivery.requestedAt),
    );
    const lines = [summary];
    if (state === 'refused') {
      lines.push(
        delivery.refusalReason
          ? t('reports.deliveries.refused', {reason: delivery.refusalReason})
          : t('reports.deliveries.failed'),
      );
    }
    return (
      <ListRow
        key={delivery.id}
        title={delivery.recipientEmail}
        subtitle={lines.join('\n')}
        badge={<Pill {...PILLS[state]} label={t(PILLS[state].label)} />}
      />
    );
  }

  return (
    <RowSection
      title={t('reports.deliveries.title')}
      collapsedCount={COLLAPSED_COUNT}>
      {visit.record.reportDeliveries.map(renderDelivery).reverse()}
    </RowSection>
  );
}
