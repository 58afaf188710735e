import {Q} from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import type {Subscription} from 'rxjs';
import {draftsTable} from '../../database/drafts/table';
import {PENDING_OUTCOME, updateMediaFiles} from '../../database/media/uploads';
import type {FileRef} from '../../services';
import {CaptureQueue} from './CaptureQueue';
import {FileLoader} from './FileLoader';
import type {MediaContext} from './mediaContext';
import {importLogo, importPdf} from './originals';
import type {ImportedPdf} from './originals';
import {
  removeAllDownloads,
  removeCompanyCopies,
  removeDownloads,
  removeExpiredCopies,
  removeUnusedFiles,
  requeueUploads,
} from './retention';
import {measureStorage} from './storageUsage';
import type {StorageUsage} from './storageUsage';
import {Uploader} from './Uploader';

/** One user's photos, PDFs and logos. A file is uploaded once an operation names its id. */
export interface MediaManager
  extends
    Pick<CaptureQueue, 'flushCaptures'>,
    Pick<FileLoader, 'findLocalFile' | 'loadFile'>,
    Pick<Uploader, 'sendUploads' | 'resetBackoff'> {
  captureQueue: CaptureQueue;
  start(): void;
  stop(): Promise<void>;
  /** Without `draftId`, an operation must name the file before the app next starts. */
  importPdf(source: FileRef, draftId: string | null): Promise<ImportedPdf>;
  /** Resolves with the media id. */
  importLogo(source: FileRef): Promise<string>;
  retryFailedUploads(): Promise<void>;
  requeueUploads(): Promise<void>;
  measureStorage(): Promise<StorageUsage>;
  freeUpSpace(): Promise<void>;
  removeAllDownloads(): Promise<void>;
  /** `ids` are those of files and of visits. */
  removeDownloads(ids: string[]): Promise<void>;
  dropCompany(companyId: string): Promise<void>;
}

export function createMediaManager(context: MediaContext): MediaManager {
  const {database} = context;
  const captureQueue = new CaptureQueue(context);
  const uploader = new Uploader(context);
  const fileLoader = new FileLoader(context);
  const runInOrder = pLimit(1);
  let draftSubscription: Subscription | undefined;

  /** A clean-up that fails is repeated by the next one. */
  function scheduleCleanUp(clause: Q.Clause): void {
    runInOrder(() => removeUnusedFiles(context, clause)).catch(console.warn);
  }

  return {
    captureQueue,
    start() {
      captureQueue.start().catch(console.warn);
      scheduleCleanUp(Q.where('holderId', null));
      draftSubscription = database
        .observeCount(draftsTable)
        .subscribe(() => scheduleCleanUp(Q.where('holderId', Q.notEq(null))));
    },
    async stop() {
      draftSubscription?.unsubscribe();
      await Promise.all([
        captureQueue.stop(),
        uploader.stop(),
        runInOrder(() => {}),
      ]);
    },
    flushCaptures: holderId => captureQueue.flushCaptures(holderId),
    importPdf: (source, draftId) => importPdf(context, source, draftId),
    importLogo: source => importLogo(context, source),
    findLocalFile: (...args) => fileLoader.findLocalFile(...args),
    loadFile: (...args) => fileLoader.loadFile(...args),
    sendUploads: () => uploader.sendUploads(),
    resetBackoff: () => uploader.resetBackoff(),
    async retryFailedUploads() {
      await updateMediaFiles(
        database,
        Q.where('uploadState', 'failed'),
        PENDING_OUTCOME,
      );
      context.requestSync();
    },
    requeueUploads: () => requeueUploads(context),
    measureStorage: () => measureStorage(context),
    async freeUpSpace() {
      await removeExpiredCopies(context);
      await captureQueue.retryCaptures();
    },
    removeAllDownloads: () => removeAllDownloads(context),
    removeDownloads: ids => removeDownloads(context, ids),
    dropCompany: companyId => removeCompanyCopies(context, companyId),
  };
}
