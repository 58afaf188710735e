import {useQuery} from '@tanstack/react-query';
import type {VisitRow} from '../../database/visits/table';
import {getErrorKey} from '../../i18n';
import {selectIsOnline} from '../../redux/connectivity/slice';
import {useAppSelector} from '../../redux/hooks';
import {useServices} from '../../services';
import {useSession} from '../../session/hooks';
import {
  fetchVisitReport,
  findReportCopy,
  type ReportCopy,
  type ReportOptions,
} from '../../sync/reports/fetchReports';
import type {GeneratedFile, JobContext} from '../../sync/reports/jobs';

export type ReportLoader = (context: JobContext) => Promise<GeneratedFile>;

interface ReportSource {
  /** Null when the report needs signal. */
  loadReport: ReportLoader | null;
  /** Set when `loadReport` gives this copy instead of a new report. */
  offlineCopy: ReportCopy | null;
}

/** Chooses between the server and the stored copy. `lastError` reveals a signal too weak to use. */
export function useReportSource(
  visit: VisitRow,
  options: ReportOptions,
  lastError: unknown,
): ReportSource {
  const session = useSession();
  const {files} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isUnreachable = !isOnline || getErrorKey(lastError) === 'noConnection';
  const request = {visitId: visit.id, ...options};
  const {data: copy} = useQuery({
    queryKey: ['reportCopy', request],
    queryFn: () => findReportCopy({session, files}, request),
    enabled: isUnreachable,
    gcTime: 0,
  });

  if (isUnreachable && copy) {
    return {loadReport: async () => copy, offlineCopy: copy};
  }
  return {
    loadReport: isOnline ? context => fetchVisitReport(context, request) : null,
    offlineCopy: null,
  };
}
