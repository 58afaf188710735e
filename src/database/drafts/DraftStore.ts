import {BehaviorSubject, defer, switchAll} from 'rxjs';
import type {Observable} from 'rxjs';
import type {BatchExtension} from '../Batch';
import type {LocalDatabase} from '../LocalDatabase';
import {addDefinition} from './queries';
import {draftsTable} from './table';
import type {VisitDraft} from './table';

type DraftSubject = BehaviorSubject<VisitDraft | null>;

/**
 * Holds the one in-memory copy of each open draft. Every update starts from that
 * copy, so the runner and the camera never overwrite each other, and an answer
 * is painted without waiting for the disk.
 */
export class DraftStore {
  private readonly subjects = new Map<string, DraftSubject>();
  private readonly savedDrafts = new WeakSet<VisitDraft>();

  constructor(private readonly database: LocalDatabase) {}

  async findDraft(draftId: string): Promise<VisitDraft | null> {
    return (await this.loadSubject(draftId)).value;
  }

  /** Emits null once the draft is submitted or discarded. */
  observeDraft(draftId: string): Observable<VisitDraft | null> {
    return (
      this.subjects.get(draftId)?.asObservable() ??
      defer(() => this.loadSubject(draftId)).pipe(switchAll())
    );
  }

  /**
   * Resolves with false when the draft no longer exists. When the save fails this
   * rejects, and the change stays in memory for the next save to write.
   */
  async updateDraft(
    draftId: string,
    getChanges: (draft: VisitDraft) => Partial<VisitDraft>,
    extendBatch?: BatchExtension,
  ): Promise<boolean> {
    // An open draft changes synchronously, as a controlled text input requires.
    const subject =
      this.subjects.get(draftId) ?? (await this.loadSubject(draftId));
    if (!subject.value) {
      return false;
    }
    subject.next({...subject.value, ...getChanges(subject.value)});

    const savedDraft = await this.database.writeBatch(async batch => {
      const draft = subject.value;
      if (!draft || !(await this.database.hasRow(draftsTable, draftId))) {
        return null;
      }
      // An earlier save in the queue may have written this change already.
      if (!this.savedDrafts.has(draft)) {
        batch.putRow(draftsTable, draft);
      }
      await extendBatch?.(batch);
      return draft;
    });
    if (savedDraft) {
      this.savedDrafts.add(savedDraft);
    }
    return savedDraft !== null;
  }

  /** Call this once the deletion of the draft's row is committed. */
  closeDraft(draftId: string): void {
    this.subjects.get(draftId)?.next(null);
    // This also covers a load that is still in progress.
    this.subjects.set(draftId, new BehaviorSubject<VisitDraft | null>(null));
  }

  private async loadSubject(draftId: string): Promise<DraftSubject> {
    const openSubject = this.subjects.get(draftId);
    if (openSubject) {
      return openSubject;
    }
    const row = await this.database.findRow(draftsTable, draftId);
    const draft = row && (await addDefinition(this.database, row));
    // A concurrent load may have finished first, and its copy may have changed since.
    const subject = this.subjects.get(draftId) ?? new BehaviorSubject(draft);
    this.subjects.set(draftId, subject);
    return subject;
  }
}
