import {
  BehaviorSubject,
  combineLatest,
  distinctUntilChanged,
  map,
  of,
  startWith,
  Subscription,
  switchMap,
} from 'rxjs';
import {getErrorCode} from '../api/errors';
import {pullStatesTable} from '../database/pullStates/table';
import type {PullState} from '../database/pullStates/table';
import {saveSetting} from '../database/settings';
import {isSameJson} from '../database/syncedRecords/edits';
import type {Services} from '../services/types';
import {listCompanyIds} from './AccountStore';
import {computeBackoffDelay} from './backoff';
import {keepConnected} from './eventStream';
import type {ConnectEvents} from './eventStream';
import {runSyncCycle, sendUploads} from './runSyncCycle';
import type {CycleResult} from './runSyncCycle';
import type {SyncContext} from './syncContext';
import type {SyncStatus} from './syncStatus';

/** The event stream covers one company, and neither memberships nor the entitlement. */
const POLL_INTERVAL_MS = 60_000;
/** Someone without a company is watching the screen for an approval. */
const APPROVAL_POLL_INTERVAL_MS = 3000;

export interface SyncEngineOptions {
  services: Pick<Services, 'appLifecycle' | 'backgroundFetch' | 'connectivity'>;
  connectEvents: ConnectEvents;
  /** The company whose event stream is kept open. */
  currentCompanyId: BehaviorSubject<string | null>;
  lastSyncedAt: number | null;
}

/** Decides when a sync cycle runs, runs one at a time, and reports the status. */
export class SyncEngine {
  readonly status: BehaviorSubject<SyncStatus>;
  private readonly isForeground: BehaviorSubject<boolean>;
  private readonly subscriptions = new Subscription();
  private abortController = new AbortController();
  private lastCycle = Promise.resolve();
  private isCycleWaiting = false;
  private failureCount = 0;
  private nextCycleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly context: SyncContext,
    private readonly options: SyncEngineOptions,
  ) {
    const {appLifecycle, connectivity} = options.services;
    this.isForeground = new BehaviorSubject(
      appLifecycle.getStatus() !== 'background',
    );
    this.status = new BehaviorSubject<SyncStatus>({
      isOnline: connectivity.isOnline(),
      isSyncing: false,
      isSessionExpired: false,
      isLive: false,
      lastSyncedAt: options.lastSyncedAt,
      errorCode: null,
      nextRetryAt: null,
    });
  }

  startSyncing(): void {
    const {appLifecycle, backgroundFetch, connectivity} = this.options.services;
    const teardowns = [
      connectivity.subscribe(isOnline => {
        this.updateStatus({isOnline});
        // A request on the lost network would hold the queue until its timeout.
        this.abortController.abort();
        void this.runNow();
      }),
      appLifecycle.subscribe(appStatus => {
        this.isForeground.next(appStatus !== 'background');
        if (appStatus === 'active') {
          void this.runNow();
        }
      }),
      backgroundFetch.subscribe(() => this.runWithUploads()),
      this.followEvents(),
    ];
    teardowns.forEach(teardown => this.subscriptions.add(teardown));
    void this.runNow();
  }

  async stopSyncing(): Promise<void> {
    this.subscriptions.unsubscribe();
    this.abortController.abort();
    clearTimeout(this.nextCycleTimer);
    await this.lastCycle;
  }

  /** Resets the backoff. Resolves after a cycle that began after this call, and never rejects. */
  runNow(): Promise<void> {
    this.failureCount = 0;
    this.context.media.resetBackoff();
    return this.queueCycle();
  }

  /** Like `runNow`, and also waits for the photos. */
  async runWithUploads(): Promise<void> {
    await this.runNow();
    if (this.canSync()) {
      await sendUploads(this.context);
    }
  }

  setSessionExpired(isSessionExpired: boolean): void {
    this.updateStatus({isSessionExpired});
  }

  private canSync(): boolean {
    const {isOnline, isSessionExpired} = this.status.value;
    return isOnline && !isSessionExpired && !this.subscriptions.closed;
  }

  private queueCycle(): Promise<void> {
    if (!this.isCycleWaiting) {
      this.isCycleWaiting = true;
      this.lastCycle = this.lastCycle.then(() => this.runCycle());
    }
    return this.lastCycle;
  }

  private async runCycle(): Promise<void> {
    this.isCycleWaiting = false;
    clearTimeout(this.nextCycleTimer);
    if (!this.canSync()) {
      this.updateStatus({isSyncing: false, errorCode: null, nextRetryAt: null});
      return;
    }
    this.abortController = new AbortController();
    this.updateStatus({isSyncing: true, nextRetryAt: null});
    const result = await runSyncCycle(this.context, {
      signal: this.abortController.signal,
      shouldYield: () => this.isCycleWaiting,
    }).catch((error: unknown) => ({
      errors: [error],
      hasOperationsToRetry: false,
      hasMorePages: false,
    }));
    await this.reportErrors(result.errors);
    this.scheduleNextCycle(result);
  }

  private async reportErrors(errors: unknown[]): Promise<void> {
    if (errors.length > 0) {
      this.updateStatus({errorCode: getErrorCode(errors[0])});
      errors
        .filter(error => getErrorCode(error) === 'unexpected')
        .forEach(error => console.warn('Sync failed:', error));
      return;
    }
    const lastSyncedAt = this.context.clock.now();
    this.updateStatus({errorCode: null, lastSyncedAt});
    await saveSetting(
      this.context.database,
      'lastSyncedAt',
      lastSyncedAt,
    ).catch(console.warn);
  }

  private scheduleNextCycle(result: CycleResult): void {
    if (result.hasMorePages || !this.canSync()) {
      void this.queueCycle();
      return;
    }
    const hasFailed = result.errors.length > 0 || result.hasOperationsToRetry;
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
    const delayMs = hasFailed
      ? computeBackoffDelay(this.failureCount)
      : this.getPollInterval();
    if (hasFailed || this.isForeground.value) {
      this.nextCycleTimer = setTimeout(() => this.queueCycle(), delayMs);
    }
    this.updateStatus({
      isSyncing: this.isCycleWaiting,
      nextRetryAt: hasFailed ? this.context.clock.now() + delayMs : null,
    });
  }

  private getPollInterval(): number {
    const account = this.context.accountStore.account.value;
    const isAwaitingApproval =
      listCompanyIds(account, 'requested').length > 0 &&
      listCompanyIds(account, 'active').length === 0;
    return isAwaitingApproval ? APPROVAL_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  }

  private followEvents(): Subscription {
    const {connectEvents, currentCompanyId} = this.options;
    return combineLatest([currentCompanyId, this.isForeground, this.status])
      .pipe(
        map(([companyId, isForeground]) =>
          isForeground && this.canSync() ? companyId : null,
        ),
        distinctUntilChanged(),
        switchMap(companyId =>
          companyId
            ? keepConnected(connectEvents(this.context.api, companyId)).pipe(
                startWith(null),
              )
            : of(null),
        ),
      )
      .subscribe(counter => {
        this.handleCounter(counter).catch(console.warn);
      });
  }

  /** A null `counter` means that the stream is not connected. */
  private async handleCounter(counter: number | null): Promise<void> {
    const companyId = this.options.currentCompanyId.value;
    const wasLive = this.status.value.isLive;
    this.updateStatus({isLive: counter !== null});
    if (counter === null || companyId === null) {
      // The server ends the stream along with a session or a membership.
      return wasLive ? this.queueCycle() : undefined;
    }
    // The server is reachable again, so the backoff no longer applies.
    if (!wasLive && this.status.value.errorCode === 'noConnection') {
      return this.runNow();
    }
    const findPullState = (): Promise<PullState | null> =>
      this.context.database.findRow(pullStatesTable, companyId);
    // The next page of an unfinished pull brings the change, and a new cycle would delay it.
    if ((await findPullState())?.hasMore ?? true) {
      await this.lastCycle;
    }
    if (counter !== (await findPullState())?.changeCounter) {
      await this.queueCycle();
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    const status = {...this.status.value, ...changes};
    if (!isSameJson(status, this.status.value)) {
      this.status.next(status);
    }
  }
}
