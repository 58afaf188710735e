import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoProgressPill} from '../../../components/photos/PhotoProgressPill';
import {isUnsent, SyncStatePill} from '../../../components/sync/SyncStatePill';
import {Card, LabeledValues, Pill, Row} from '../../../components/ui';
import {isDateOnly} from '../../../components/visits/isDateOnly';
import {VisitResultPill} from '../../../components/visits/VisitResultPill';
import {getServerRecord} from '../../../database/syncedRecords/syncedRow';
import {countPassResults} from '../../../forms/summary';
import {useFormatters} from '../../../i18n';
import {useMemberName} from '../useMemberName';
import type {VisitView} from '../visitView';
import {LocationMap} from './LocationMap';
import {WarningLine} from './WarningLine';

interface Props {
  view: VisitView;
}

export function SummaryCard({view}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatShortDate, formatTime, toCalendarDate} =
    useFormatters();
  const {visit, evaluation, site} = view;
  const {record, syncState} = visit;
  const getMemberName = useMemberName(visit.companyId);

  function formatLaterTime(instant: string): string {
    return toCalendarDate(instant) === toCalendarDate(record.startedAt)
      ? formatTime(instant)
      : formatDateTime(instant);
  }

  const passResults = countPassResults(evaluation);
  const receivedAt = getServerRecord(visit)?.receivedAt;
  const facts = [
    {label: t('visits.summary.author'), value: getMemberName(visit.userId)},
    {label: t('visits.summary.date'), value: formatShortDate(record.startedAt)},
    {label: t('common.workOrder'), value: visit.workOrder ?? '—'},
  ];
  const times = [
    {
      label: t('visits.summary.started'),
      value: formatTime(record.startedAt),
    },
    {
      label: t('visits.summary.submitted'),
      value: formatLaterTime(record.submittedAt),
    },
    {
      label: t('visits.summary.received'),
      value: receivedAt
        ? formatLaterTime(receivedAt)
        : t('visits.summary.notReceived'),
    },
  ];

  return (
    <Card>
      <Row isWrapping>
        {isUnsent(syncState) ? (
          <SyncStatePill syncState={syncState} />
        ) : (
          <Pill tone="green" icon="check" label={t('common.sent')} />
        )}
        <PhotoProgressPill
          photos={record.content.photos}
          receivedMediaIds={record.receivedMediaIds}
        />
        <VisitResultPill visit={visit} evaluation={evaluation} />
        {passResults.totalCount > 0 && (
          <Pill label={t('visits.summary.passCount', passResults)} />
        )}
        {record.revision > 1 && (
          <Pill
            label={t('visits.history.revision', {revision: record.revision})}
          />
        )}
      </Row>
      <LabeledValues
        items={isDateOnly(record) ? facts : [...facts, ...times]}
      />
      <LocationMap visit={record} site={site?.record} />
      {record.flags.map(flag => (
        <WarningLine key={flag} message={t(`visits.flags.${flag}`)} />
      ))}
    </Card>
  );
}
