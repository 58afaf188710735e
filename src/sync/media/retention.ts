import {Q} from '@nozbe/watermelondb';
import {milliseconds} from 'date-fns';
import {draftsTable} from '../../database/drafts/table';
import {mediaFilesTable, uploadsTable} from '../../database/media/tables';
import type {MediaFile} from '../../database/media/tables';
import {
  fetchUnqueuedFiles,
  listMediaIds,
  PENDING_OUTCOME,
  updateMediaFiles,
  whereFileOf,
} from '../../database/media/uploads';
import {syncOpsTable} from '../../database/syncOps/table';
import type {Clock} from '../../database/writeContext';
import type {FileEntry} from '../../services';
import type {MediaContext} from './mediaContext';
import {getMediaDirectory} from './mediaPaths';
import type {MediaDirectory} from './mediaPaths';
import {removeOriginal} from './originals';

/** For this long, a phone can put back what a restored backup lacks. */
export const RETENTION_DAYS = 14;

export interface StorageUsage {
  /** Drafts, and files that the server has not confirmed. */
  unsentBytes: number;
  /** Confirmed within `RETENTION_DAYS`. */
  recentBytes: number;
  /** Confirmed earlier than that. */
  expiredBytes: number;
  downloadedBytes: number;
  freeBytes: number;
}

const IS_CONFIRMED = Q.where('uploadState', 'done');

function getRetentionStart(clock: Clock): number {
  return clock.now() - milliseconds({days: RETENTION_DAYS});
}

/** The rows go last, so that an interrupted removal is repeated. */
async function removeOriginals(
  context: MediaContext,
  files: MediaFile[],
): Promise<void> {
  for (const file of files) {
    await removeOriginal(context, file);
  }
  const mediaIds = files.map(file => file.id);
  await context.database.writeBatch(async batch => {
    mediaIds.forEach(id => batch.deleteRow(mediaFilesTable, id));
    await batch.deleteRows(uploadsTable, Q.where('mediaId', Q.oneOf(mediaIds)));
  });
}

/** Removes the files among `clause` that no operation, draft or unsent note needs. */
export async function removeUnusedFiles(
  context: MediaContext,
  clause: Q.Clause,
): Promise<void> {
  const {database} = context;
  // Inside the writer, no Submit can move a file from a draft to an operation between reads.
  const unusedFiles = await database.writeBatch(async () => {
    const draftIds = await database.fetchIds(draftsTable);
    const candidates = (await fetchUnqueuedFiles(database, clause)).filter(
      ({holderId, notePhoto}) =>
        holderId === null || !(notePhoto || draftIds.includes(holderId)),
    );
    const drafts = candidates.length
      ? await database.fetchRows(draftsTable)
      : [];
    const usedIds = new Set(
      drafts.flatMap(draft => listMediaIds(draft.content)),
    );
    return candidates.filter(file => !usedIds.has(file.id));
  });
  await removeOriginals(context, unusedFiles);
}

async function removeCopies(
  context: MediaContext,
  clause: Q.Clause,
): Promise<void> {
  const {userId, database, services} = context;
  await services.files.remove(getMediaDirectory(userId, 'downloads'));
  await removeOriginals(
    context,
    await database.fetchRows(mediaFilesTable, IS_CONFIRMED, clause),
  );
}

/** Removes downloads, and originals that were confirmed over `RETENTION_DAYS` ago. */
export function removeExpiredCopies(context: MediaContext): Promise<void> {
  return removeCopies(
    context,
    Q.where('confirmedAt', Q.lt(getRetentionStart(context.clock))),
  );
}

/** Removes a company's confirmed originals and, as they record no company, all downloads. */
export async function removeCompanyCopies(
  context: MediaContext,
  companyId: string,
): Promise<void> {
  const uploads = await context.database.fetchRows(
    uploadsTable,
    Q.where('companyId', companyId),
  );
  await removeCopies(context, whereFileOf(uploads));
}

/** After a restore, sends again the files of every operation that will be replayed. */
export async function requeueUploads({
  database,
  clock,
}: MediaContext): Promise<void> {
  const operationIds = await database.fetchIds(syncOpsTable);
  const uploads = await database.fetchRows(
    uploadsTable,
    Q.where('operationId', Q.oneOf(operationIds)),
  );
  await updateMediaFiles(
    database,
    Q.or(
      whereFileOf(uploads),
      Q.where('confirmedAt', Q.gte(getRetentionStart(clock))),
    ),
    PENDING_OUTCOME,
  );
}

function sumSizes(entries: FileEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}

export async function measureStorage({
  userId,
  clock,
  database,
  services,
}: MediaContext): Promise<StorageUsage> {
  const listFiles = (directory: MediaDirectory): Promise<FileEntry[]> =>
    services.files.list(getMediaDirectory(userId, directory));
  const originals = await listFiles('originals');
  async function sumConfirmed(comparison: Q.Comparison): Promise<number> {
    const ids = new Set(
      await database.fetchIds(
        mediaFilesTable,
        IS_CONFIRMED,
        Q.where('confirmedAt', comparison),
      ),
    );
    return sumSizes(
      originals.filter(({name}) => ids.has(name.slice(0, name.indexOf('.')))),
    );
  }

  const retentionStart = getRetentionStart(clock);
  const recentBytes = await sumConfirmed(Q.gte(retentionStart));
  const expiredBytes = await sumConfirmed(Q.lt(retentionStart));
  const ownBytes = sumSizes([...originals, ...(await listFiles('captures'))]);
  return {
    unsentBytes: ownBytes - recentBytes - expiredBytes,
    recentBytes,
    expiredBytes,
    downloadedBytes: sumSizes(await listFiles('downloads')),
    freeBytes: await services.files.getFreeSpace(),
  };
}
