import {BehaviorSubject} from 'rxjs';
import {createApi} from '../api/createApi';
import type {Api} from '../api/createApi';
import {createQueryClient} from '../api/createQueryClient';
import {DraftStore} from '../database/drafts/DraftStore';
import type {LocalDatabase} from '../database/LocalDatabase';
import {saveSetting} from '../database/settings';
import type {Clock, WriteContext} from '../database/writeContext';
import type {Billing} from '../services/billing';
import {AccountStore, listCompanyIds} from '../sync/AccountStore';
import {createMediaManager} from '../sync/media/mediaManager';
import type {MediaManager} from '../sync/media/mediaManager';
import {SyncEngine} from '../sync/SyncEngine';
import type {Account, Language} from '../types';
import {AppLock} from './AppLock';
import {getHttpOptions} from './environment';
import type {SessionEnvironment} from './environment';
import type {StoredState} from './storedState';

/** Keeps `companyId` while it is active. Otherwise a sole active company is chosen. */
function resolveCompanyId(
  account: Account,
  companyId: string | null,
): string | null {
  const activeIds = listCompanyIds(account, 'active');
  const candidateIds =
    activeIds.length === 1
      ? activeIds
      : activeIds.filter(id => id === companyId);
  return candidateIds[0] ?? null;
}

/** Owns one user's token, database, files, caches and sync loop. */
export class Session implements WriteContext {
  readonly userId: string;
  readonly account: BehaviorSubject<Account>;
  readonly currentCompanyId: BehaviorSubject<string | null>;
  readonly api: Api;
  readonly appLock: AppLock;
  readonly billing: Billing;
  readonly clock: Clock;
  readonly drafts: DraftStore;
  readonly media: MediaManager;
  readonly queryClient = createQueryClient();
  readonly sync: SyncEngine;
  private readonly accountStore: AccountStore;

  constructor(
    environment: SessionEnvironment,
    readonly database: LocalDatabase,
    private token: string,
    stored: StoredState,
  ) {
    const {services, clock, connectEvents} = environment;
    const api = createApi({
      ...getHttpOptions(environment),
      getToken: () => this.token,
      onTokenRefused: () => this.sync.setSessionExpired(true),
    });
    this.userId = stored.account.user.id;
    this.api = api;
    this.clock = clock;
    this.appLock = new AppLock(this, services, stored.isAppLockOn);
    this.billing = services.createBilling(api.http);
    this.drafts = new DraftStore(database);
    this.accountStore = new AccountStore(database, api, stored);
    this.account = this.accountStore.account;
    this.currentCompanyId = new BehaviorSubject(stored.selectedCompanyId);

    const {userId, accountStore, currentCompanyId, drafts, requestSync} = this;
    this.media = createMediaManager({
      userId,
      api,
      clock,
      database,
      drafts,
      requestSync,
      services,
    });
    this.sync = new SyncEngine(
      {
        accountStore,
        api,
        clock,
        database,
        deviceId: stored.deviceId,
        media: this.media,
      },
      {
        services,
        connectEvents,
        currentCompanyId,
        lastSyncedAt: stored.lastSyncedAt,
      },
    );
  }

  /** Starts a sync at once, whatever the backoff. */
  readonly requestSync = (): void => {
    void this.sync.runNow();
  };

  /** Resolves once the account is current. Any new company's records follow. */
  readonly refreshAccount = async (): Promise<Account> => {
    const account = await this.accountStore.refreshAccount();
    this.requestSync();
    return account;
  };

  /** Applies at once, offline too. The next sync tells the server. */
  readonly setLanguage = async (language: Language): Promise<void> => {
    await this.accountStore.setLanguage(language);
    this.requestSync();
  };

  readonly selectCompany = (requestedId: string | null): void => {
    const companyId = resolveCompanyId(this.account.value, requestedId);
    if (companyId !== this.currentCompanyId.value) {
      this.currentCompanyId.next(companyId);
      // If this fails, the user only has to choose again after a restart.
      saveSetting(this.database, 'selectedCompanyId', companyId).catch(
        console.warn,
      );
    }
  };

  /** Resumes the queue after the same user has signed in again. */
  replaceToken(token: string): void {
    this.token = token;
    this.sync.setSessionExpired(false);
    this.requestSync();
  }

  startWork(): void {
    this.account.subscribe(() =>
      this.selectCompany(this.currentCompanyId.value),
    );
    this.appLock.startWatching();
    this.media.start();
    this.sync.startSyncing();
  }

  async stopWork(): Promise<void> {
    this.appLock.stopWatching();
    await Promise.all([this.sync.stopSyncing(), this.media.stop()]);
    this.queryClient.clear();
  }
}
