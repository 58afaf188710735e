import type {VisitFilter} from '../../database/visits/filter';
import {formatTimestamp} from '../../database/writeContext';
import type {
  ExportFilter,
  ExportRequest,
  JobStatus,
  Language,
} from '../../types';
import {
  downloadJobFile,
  type GeneratedFile,
  type JobContext,
  waitForJob,
} from './jobs';

function buildExportFilter(filter: VisitFilter): ExportFilter {
  const {userId, formId, customerId, siteId, hasBadResult} = filter;
  const formatBound = (time: number | undefined): string | undefined =>
    time === undefined ? undefined : formatTimestamp(time);
  return {
    userId,
    formId,
    customerId,
    siteId,
    hasBadResult,
    submittedFrom: formatBound(filter.submittedFrom),
    submittedBefore: formatBound(filter.submittedBefore),
  };
}

async function startExport(
  {session, companyId}: JobContext,
  filter: VisitFilter,
  options: Omit<ExportRequest, 'filter'>,
): Promise<JobStatus> {
  await session.sync.runNow();
  const request = {...options, filter: buildExportFilter(filter)};
  return (await session.api.client.requestExport(companyId, request)).data;
}

export async function downloadExport(
  context: JobContext,
  filter: VisitFilter,
  language: Language,
): Promise<GeneratedFile> {
  const job = await startExport(context, filter, {
    language,
    destination: 'download',
  });
  return downloadJobFile(context, job, 'export.xlsx');
}

/** Resolves once the mail is queued. Aborting ends only the wait: the mail still goes out. */
export async function mailExport(
  context: JobContext,
  filter: VisitFilter,
  language: Language,
): Promise<void> {
  const job = await startExport(context, filter, {
    language,
    destination: 'mail',
  });
  await waitForJob(context, job);
}
