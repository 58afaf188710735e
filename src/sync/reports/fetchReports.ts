import {followUpsTable} from '../../database/followUps/table';
import {
  reportCopiesTable,
  type ReportCopyRow,
} from '../../database/reports/table';
import {getServerRecord} from '../../database/syncedRecords/syncedRow';
import {type VisitRow, visitsTable} from '../../database/visits/table';
import type {FollowUpReportRequest, VisitReportRequest} from '../../types';
import {
  downloadJobFile,
  type GeneratedFile,
  getGeneratedFileRef,
  type JobContext,
} from './jobs';

export type ReportOptions = Omit<VisitReportRequest, 'visitId'>;
export type ReportCopy = ReportCopyRow & GeneratedFile;

/** The server lacks changes that the phone shows, so its report would differ from the screen. */
export class UnsentChangesError extends Error {
  override readonly name = 'UnsentChangesError';

  constructor(recordId: string) {
    super(`Record ${recordId} has changes that the server has not applied`);
  }
}

function getCopyId(request: VisitReportRequest): string {
  return `${request.visitId}-${request.language}-${request.includesNotes}`;
}

export async function findReportCopy(
  {session, files}: Pick<JobContext, 'session' | 'files'>,
  request: VisitReportRequest,
): Promise<ReportCopy | null> {
  const id = getCopyId(request);
  const row = await session.database.findRow(reportCopiesTable, id);
  const file = getGeneratedFileRef(session.userId, `${id}.pdf`);
  return row && (await files.exists(file)) ? {...row, file} : null;
}

export function isCopyCurrent(copy: ReportCopy, {record}: VisitRow): boolean {
  return (
    copy.revision === record.revision &&
    copy.receivedMediaCount === record.receivedMediaIds.length
  );
}

/** Syncs, has the server render the report, and keeps it as the offline copy. */
export async function fetchVisitReport(
  context: JobContext,
  request: VisitReportRequest,
): Promise<GeneratedFile> {
  const {companyId, signal} = context;
  const {api, clock, database, sync} = context.session;
  await sync.runNow();
  const visit = await database.requireRow(visitsTable, request.visitId);
  const serverVisit = getServerRecord(visit);
  const {revision, receivedMediaIds} = visit.record;
  if (visit.syncState !== 'sent' && serverVisit?.revision !== revision) {
    throw new UnsentChangesError(visit.id);
  }

  const id = getCopyId(request);
  const {data: job} = await api.client.requestVisitReport(companyId, request, {
    signal,
  });
  const report = await downloadJobFile(context, job, `${id}.pdf`);
  await database.writeBatch(batch =>
    batch.putRow(reportCopiesTable, {
      id,
      fileName: report.fileName,
      revision,
      receivedMediaCount: receivedMediaIds.length,
      fetchedAt: clock.now(),
    }),
  );
  return report;
}

export async function fetchFollowUpReport(
  context: JobContext,
  request: FollowUpReportRequest,
): Promise<GeneratedFile> {
  const {companyId, signal} = context;
  const {api, database, sync} = context.session;
  await sync.runNow();
  const rows = await database.fetchRowsById(
    followUpsTable,
    request.followUpIds,
  );
  for (const {id, syncState} of rows.values()) {
    if (syncState === 'waiting' || syncState === 'failed') {
      throw new UnsentChangesError(id);
    }
  }
  const {data: job} = await api.client.requestFollowUpReport(
    companyId,
    request,
    {signal},
  );
  return downloadJobFile(context, job, 'followUps.pdf');
}
