import {Q} from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import {Subject} from 'rxjs';
import {v4 as createUuid} from 'uuid';
import {capturesTable, getHolderId} from '../../database/media/tables';
import type {Capture, PhotoTarget} from '../../database/media/tables';
import {updateDraftPhotos} from '../../database/media/writes';
import type {FileRef} from '../../services';
import {UnreadableImageError} from '../../services/images';
import {createObservableValue} from '../../services/observableValue';
import type {MediaContext} from './mediaContext';
import {getMediaDirectory, getMediaFile, parseMediaId} from './mediaPaths';
import {removeOriginal} from './originals';
import {processCapture} from './processCapture';

export interface QueuedCapture extends Capture {
  file: FileRef;
  /** Whether the file and the row are both written. */
  isDurable: boolean;
  /** Why processing last failed; the capture stays, and holds back later ones. */
  error?: unknown;
}

/**
 * Makes each shot durable at once, then processes the shots one at a time, in
 * the order of the presses, so that only one bitmap is ever in memory.
 */
export class CaptureQueue {
  readonly captures = createObservableValue<QueuedCapture[]>([]);
  /** Emits each capture that was dropped because its file is not a picture. */
  readonly unreadableCaptures = new Subject<Capture>();
  private readonly runInOrder = pLimit(1);
  private lastSequence = 0;
  private isStopped = false;

  constructor(private readonly context: MediaContext) {}

  /** Resumes the captures that a previous launch left. */
  start(): Promise<void> {
    return this.runInOrder(async () => {
      const rows = await this.context.database.fetchRows(
        capturesTable,
        Q.sortBy('sequence'),
      );
      const restoredCaptures = rows
        .filter(row => !this.findCapture(row.id))
        .map(row => ({...row, file: this.getFile(row.id), isDurable: true}));
      this.captures.set([...restoredCaptures, ...this.captures.get()]);
      await this.processDurableCaptures();
      await this.removeOrphanedFiles();
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.runInOrder(() => {});
  }

  /** Resolves once the capture is durable. A rejection leaves no trace of it. */
  addCapture(
    target: PhotoTarget,
    details: Capture['details'],
    writeFile: (destination: FileRef) => Promise<void>,
  ): Promise<void> {
    const id = createUuid();
    this.lastSequence = Math.max(
      this.context.clock.now(),
      this.lastSequence + 1,
    );
    const capture: QueuedCapture = {
      id,
      holderId: getHolderId(target),
      sequence: this.lastSequence,
      target,
      details,
      file: this.getFile(id),
      isDurable: false,
    };
    this.captures.set([...this.captures.get(), capture]);
    const saving = this.saveCapture(capture, writeFile);
    void this.runInOrder(async () => {
      await Promise.allSettled([saving]);
      await this.processDurableCaptures();
    });
    return saving;
  }

  /** Resolves once every capture of a draft or follow-up is a photo. */
  async flushCaptures(holderId: string): Promise<void> {
    await this.retryCaptures();
    const capture = this.captures
      .get()
      .find(other => other.holderId === holderId && other.error);
    if (capture) {
      throw capture.error;
    }
  }

  retryCaptures(): Promise<void> {
    return this.runInOrder(() => this.processDurableCaptures());
  }

  /** Deletes a capture that cannot be processed, at the user's request. */
  discardCapture(id: string): Promise<void> {
    return this.runInOrder(async () => {
      const capture = this.findCapture(id);
      if (capture) {
        await removeOriginal(this.context, {id, kind: 'photo'});
        await this.removeFromDraft(capture);
        await this.removeCapture(id);
      }
      await this.processDurableCaptures();
    });
  }

  /** A photo whose save failed stays in the open draft, and would never get its file. */
  private async removeFromDraft({id, target}: Capture): Promise<void> {
    if ('draftId' in target) {
      // If this save fails too, the next one writes the removal.
      await updateDraftPhotos(this.context, target.draftId, photos =>
        photos.filter(photo => photo.id !== id),
      ).catch(console.warn);
    }
  }

  /** A kill can leave the full-size file of a capture whose row is gone. */
  private async removeOrphanedFiles(): Promise<void> {
    const {userId, services} = this.context;
    const directory = getMediaDirectory(userId, 'captures');
    for (const {file, name} of await services.files.list(directory)) {
      if (!this.findCapture(parseMediaId(name))) {
        await services.files.remove(file);
      }
    }
  }

  private async saveCapture(
    capture: QueuedCapture,
    writeFile: (destination: FileRef) => Promise<void>,
  ): Promise<void> {
    // The row is written during the exposure, so a kill cannot orphan the file.
    const results = await Promise.allSettled([
      writeFile(capture.file),
      this.context.database.writeBatch(batch =>
        batch.putRow(capturesTable, capture),
      ),
    ]);
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      await this.removeCapture(capture.id);
      throw failure.reason;
    }
    this.updateCapture(capture.id, {isDurable: true});
  }

  private async processDurableCaptures(): Promise<void> {
    const blockedHolderIds = new Set<string>();
    for (const capture of this.captures.get()) {
      if (this.isStopped || !capture.isDurable) {
        return;
      }
      if (
        !blockedHolderIds.has(capture.holderId) &&
        !(await this.tryProcessing(capture))
      ) {
        blockedHolderIds.add(capture.holderId);
      }
    }
  }

  /** Returns whether `capture` has left the queue. */
  private async tryProcessing(capture: QueuedCapture): Promise<boolean> {
    try {
      // A row without a file means that the app was killed during the exposure.
      if (await this.context.services.files.exists(capture.file)) {
        await processCapture(this.context, capture, capture.file);
      }
    } catch (error) {
      if (!(
        error instanceof UnreadableImageError &&
        capture.details.source === 'library'
      )) {
        this.updateCapture(capture.id, {error});
        return false;
      }
      this.unreadableCaptures.next(capture);
    }
    await this.removeCapture(capture.id);
    return true;
  }

  /** Never rejects: a row that stays behind has no file, and is deleted at the next start. */
  private async removeCapture(id: string): Promise<void> {
    this.captures.set(this.captures.get().filter(capture => capture.id !== id));
    await Promise.allSettled([
      this.context.services.files.remove(this.getFile(id)),
      this.context.database.writeBatch(batch =>
        batch.deleteRows(capturesTable, Q.where('id', id)),
      ),
    ]);
  }

  private updateCapture(id: string, changes: Partial<QueuedCapture>): void {
    this.captures.set(
      this.captures
        .get()
        .map(capture =>
          capture.id === id ? {...capture, ...changes} : capture,
        ),
    );
  }

  private findCapture(id: string): QueuedCapture | undefined {
    return this.captures.get().find(capture => capture.id === id);
  }

  private getFile(id: string): FileRef {
    return getMediaFile(this.context.userId, 'captures', id, 'photo');
  }
}
