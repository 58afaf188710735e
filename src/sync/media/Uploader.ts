import {Q} from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import {mediaFilesTable} from '../../database/media/tables';
import type {MediaFile} from '../../database/media/tables';
import {fetchUploads, updateMediaFiles} from '../../database/media/uploads';
import {IS_UNSENT, syncOpsTable} from '../../database/syncOps/table';
import {computeBackoffDelay} from '../backoff';
import type {MediaContext} from './mediaContext';
import {uploadFile} from './uploadFile';

const UPLOAD_CONCURRENCY = 3;

/** Sends the files of acknowledged operations, a few at a time, with its own backoff. */
export class Uploader {
  private readonly runInOrder = pLimit(1);
  private abortController = new AbortController();
  private isStopped = false;
  private failureCount = 0;
  private resetCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly context: MediaContext) {}

  /** Never rejects. It does nothing while offline or backing off. */
  sendUploads(): Promise<void> {
    return this.runInOrder(async () => {
      if (this.retryTimer !== null || !this.canSend()) {
        return;
      }
      const {resetCount} = this;
      this.abortController = new AbortController();
      // A request on the lost network would hold the queue until its timeout.
      const unsubscribe = this.context.services.connectivity.subscribe(() =>
        this.abortController.abort(),
      );
      const isComplete = await this.sendReadyFiles().catch(() => false);
      unsubscribe();
      if (isComplete) {
        this.failureCount = 0;
      } else if (resetCount !== this.resetCount) {
        // A reset during the attempt, such as a reconnection, cancels the backoff of its failure.
        void this.sendUploads();
      } else if (this.canSend()) {
        this.scheduleRetry();
      }
    });
  }

  resetBackoff(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
    }
    this.retryTimer = null;
    this.failureCount = 0;
    this.resetCount += 1;
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.abortController.abort();
    this.resetBackoff();
    await this.runInOrder(() => {});
  }

  private canSend(): boolean {
    return !this.isStopped && this.context.services.connectivity.isOnline();
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => {
      this.retryTimer = null;
      void this.sendUploads();
    }, computeBackoffDelay(++this.failureCount));
  }

  private async fetchReadyFiles(): Promise<MediaFile[]> {
    const {database} = this.context;
    const files = await database.fetchRows(
      mediaFilesTable,
      Q.where('uploadState', 'pending'),
      Q.sortBy('storedAt'),
    );
    const uploads = await fetchUploads(database, files);
    const unsentOperationIds = new Set(
      await database.fetchIds(syncOpsTable, IS_UNSENT),
    );
    const readyIds = new Set(
      uploads
        .filter(upload => !unsentOperationIds.has(upload.operationId))
        .map(upload => upload.mediaId),
    );
    const readyFiles = files.filter(file => readyIds.has(file.id));
    // On a weak signal, large PDFs must not hold back the photos.
    return [
      ...readyFiles.filter(file => file.kind !== 'pdf'),
      ...readyFiles.filter(file => file.kind === 'pdf'),
    ];
  }

  /** Returns false when a file is left to retry. */
  private async sendReadyFiles(): Promise<boolean> {
    const {context} = this;
    const {signal} = this.abortController;
    let isPaused = false;
    const sendFile = async (file: MediaFile): Promise<boolean> => {
      const result = isPaused
        ? 'pause'
        : await uploadFile(context, file, signal);
      if (result === 'pause' || result === 'retry') {
        isPaused ||= result === 'pause' || signal.aborted;
        return false;
      }
      await updateMediaFiles(context.database, Q.where('id', file.id), result);
      return true;
    };
    const results = await pLimit(UPLOAD_CONCURRENCY).map(
      await this.fetchReadyFiles(),
      file => sendFile(file).catch(() => false),
    );
    return results.every(Boolean);
  }
}
