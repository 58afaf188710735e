import {Q} from '@nozbe/watermelondb';
import {milliseconds} from 'date-fns/milliseconds';
import {draftsTable} from '../../database/drafts/table';
import type {LocalDatabase} from '../../database/LocalDatabase';
import {mediaFilesTable, uploadsTable} from '../../database/media/tables';
import type {MediaFile} from '../../database/media/tables';
import {
  buildFileIdClause,
  fetchUnqueuedFiles,
  IS_CONFIRMED,
  listMediaIds,
  PENDING_OUTCOME,
  updateMediaFiles,
} from '../../database/media/uploads';
import {findSetting} from '../../database/settings';
import {syncOpsTable} from '../../database/syncOps/table';
import type {MediaContext} from './mediaContext';
import {getMediaDirectory} from './mediaPaths';
import {removeOriginal} from './originals';

/** For this long, a phone can resend what a restored backup lacks. */
export const RETENTION_DAYS = 14;

/** Ages are measured on the server's clock, so a wrong phone clock deletes nothing early. */
export async function fetchServerTime(
  database: LocalDatabase,
): Promise<number> {
  const account = await findSetting(database, 'account');
  return account ? Date.parse(account.serverTime) : 0;
}

export async function fetchRetentionStart(
  database: LocalDatabase,
): Promise<number> {
  return (
    (await fetchServerTime(database)) - milliseconds({days: RETENTION_DAYS})
  );
}

/** The rows are deleted last, so that an interrupted removal is repeated. */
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

export function removeAllDownloads({
  userId,
  services,
}: MediaContext): Promise<void> {
  return services.files.remove(getMediaDirectory(userId, 'downloads'));
}

/** A download's name starts with its media id or, for a report, with its visit's id. */
export async function removeDownloads(
  {userId, services: {files}}: MediaContext,
  ids: string[],
): Promise<void> {
  const entries = await files.list(getMediaDirectory(userId, 'downloads'));
  for (const {file, name} of entries) {
    if (ids.some(id => name.startsWith(id))) {
      await files.remove(file);
    }
  }
}

async function removeCopies(
  context: MediaContext,
  clause: Q.Clause,
): Promise<void> {
  const {database} = context;
  await removeAllDownloads(context);
  await removeOriginals(
    context,
    await database.fetchRows(mediaFilesTable, IS_CONFIRMED, clause),
  );
}

/** Removes downloads, and originals that were confirmed over `RETENTION_DAYS` ago. */
export async function removeExpiredCopies(
  context: MediaContext,
): Promise<void> {
  await removeCopies(
    context,
    Q.where('confirmedAt', Q.lt(await fetchRetentionStart(context.database))),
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
  await removeCopies(context, buildFileIdClause(uploads));
}

/** After a restore, sends again the files of every operation that will be replayed. */
export async function requeueUploads({database}: MediaContext): Promise<void> {
  const operationIds = await database.fetchIds(syncOpsTable);
  const uploads = await database.fetchRows(
    uploadsTable,
    Q.where('operationId', Q.oneOf(operationIds)),
  );
  await updateMediaFiles(
    database,
    Q.or(
      buildFileIdClause(uploads),
      Q.where('confirmedAt', Q.gte(await fetchRetentionStart(database))),
    ),
    PENDING_OUTCOME,
  );
}
