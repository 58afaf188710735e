import {Q} from '@nozbe/watermelondb';
import {mediaFilesTable} from '../../database/media/tables';
import {IS_CONFIRMED} from '../../database/media/uploads';
import type {FileEntry} from '../../services';
import type {MediaContext} from './mediaContext';
import {getMediaDirectory, parseMediaId} from './mediaPaths';
import type {MediaDirectory} from './mediaPaths';
import {fetchRetentionStart} from './retention';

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

function sumSizes(entries: FileEntry[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}

export async function measureStorage({
  userId,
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
    return sumSizes(originals.filter(({name}) => ids.has(parseMediaId(name))));
  }

  const retentionStart = await fetchRetentionStart(database);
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
