import {rmSync} from 'node:fs';
import {setImmediate as waitForIdle} from 'node:timers/promises';
import axios, {type AxiosAdapter} from 'axios';
import {NEVER} from 'rxjs';
import type {DownloadRequest, Services} from '../../../src/services';
import {createObservableValue} from '../../../src/services/observableValue';
import {createServerBilling} from '../../../src/services/serverBilling';
import type {Session} from '../../../src/session/Session';
import {SessionManager} from '../../../src/session/SessionManager';
import {TEST_JPEG_SIZE} from '../../../src/testing/jpegFiles';
import {createTestFiles} from '../../../src/testing/services/testFiles';
import type {MembershipSummary, Permission} from '../../../src/types';
import type {DisabledRule} from '../disabledRules';
import {AppProcess} from './AppProcess';
import {type CommitBatch, PhoneDatabase} from './PhoneDatabase';

const PASSWORD = 'correct horse battery';

interface PhoneOptions {
  name: string;
  email: string;
  directory: string;
  httpAdapter: AxiosAdapter;
  disabledRule?: DisabledRule;
}

/** One user's phone, which runs the app's own session, database and sync code. */
export class SimulatedPhone {
  readonly name: string;
  readonly isOnline = createObservableValue(false);
  readonly storage: ReturnType<typeof createTestFiles>;
  clockOffsetMs = 0;
  /** The disk is full, for files too, after this many more commits. */
  remainingCommitCount = Infinity;
  process = new AppProcess();
  private manager: SessionManager;
  private keychainItem: string | null = null;
  private readonly database = new PhoneDatabase();

  constructor(private readonly options: PhoneOptions) {
    this.name = options.name;
    this.storage = createTestFiles(options.directory, request =>
      this.fetchDownload(request),
    );
    this.manager = this.createSessionManager();
  }

  get session(): Session {
    return this.manager.session.value!;
  }

  /** The user's one membership, as the phone last saw it. */
  get membership(): MembershipSummary {
    return this.session.account.value.memberships[0]!;
  }

  hasPermission(permission: Permission): boolean {
    return this.membership.permissions.includes(permission);
  }

  freeDiskSpace(): void {
    this.remainingCommitCount = Infinity;
    this.storage.disk.setStorageFull(false);
  }

  async signUp(): Promise<void> {
    await this.manager.signUp({
      email: this.options.email,
      password: PASSWORD,
      displayName: this.name,
      language: 'en',
    });
  }

  /** Launches the app if it was killed, and signs in if it asks for that. */
  async openApp(): Promise<void> {
    if (this.process.isKilled) {
      this.process = new AppProcess();
      this.manager = this.createSessionManager();
      await this.manager.restoreSession();
    }
    if (this.session.sync.status.value.isSessionExpired) {
      const credentials = {email: this.options.email, password: PASSWORD};
      await this.runInApp(() => this.manager.signIn(credentials));
      await this.openApp();
    }
  }

  /** Resolves once `runTask` has ended or the app is killed, and only requests are left. */
  async runInApp(runTask: () => unknown): Promise<void> {
    try {
      await Promise.race([runTask(), this.process.exit]);
    } finally {
      await waitForIdle();
    }
  }

  async erasePhone(): Promise<void> {
    this.process.killProcess();
    await waitForIdle();
    await this.database.deleteDatabase();
    rmSync(this.options.directory, {recursive: true, force: true});
  }

  private createSessionManager(): SessionManager {
    const {httpAdapter, disabledRule} = this.options;
    const manager = new SessionManager({
      // A session uses no other service.
      services: this.createServices() as Services,
      clock: {now: () => Date.now() + this.clockOffsetMs},
      connectEvents: () => NEVER,
      httpAdapter: this.process.addCheckpoints(
        disabledRule?.wrapHttpAdapter?.(httpAdapter) ?? httpAdapter,
      ),
    });
    // This only releases the timers and listeners of the killed process.
    void this.process.exit.then(() => manager.session.value?.stopWork());
    return manager;
  }

  private createServices(): Partial<Services> {
    const {isOnline, process} = this;
    const {files} = this.storage;
    const copyFile = process.addCheckpoints(files.copy);
    const ignoreListener = () => () => {};
    const storeItem = process.addCheckpoints(async (item: string | null) => {
      this.keychainItem = item;
    });
    return {
      appLifecycle: {getStatus: () => 'active', subscribe: ignoreListener},
      backgroundFetch: {subscribe: ignoreListener},
      config: {apiUrl: '', appVersion: '1.0.0'},
      connectivity: {isOnline: isOnline.get, subscribe: isOnline.subscribe},
      files: {
        ...files,
        copy: copyFile,
        download: process.addCheckpoints(files.download),
        move: process.addCheckpoints(files.move),
        remove: process.addCheckpoints(files.remove),
      },
      images: {
        // A copy keeps the checksum of the camera's file.
        resizeImage: ({source, destination}) =>
          copyFile(source, destination).then(() => TEST_JPEG_SIZE),
      },
      keychain: {
        getToken: async () => this.keychainItem,
        setToken: storeItem,
        clearToken: () => storeItem(null),
      },
      // A real yield would make a seed's order of events depend on the machine's speed.
      scheduler: {waitForIdle: async () => {}},
      createBilling: createServerBilling,
      createDatabaseAdapter: options =>
        this.database.openAdapter(options, commitBatch =>
          this.addCommitFaults(commitBatch),
        ),
    };
  }

  private addCommitFaults(commitBatch: CommitBatch): CommitBatch {
    const {disk} = this.storage;
    const commitWithFaults: CommitBatch = this.process.addCheckpoints(
      async operations => {
        disk.setStorageFull(this.remainingCommitCount-- <= 0);
        disk.assertFreeSpace();
        await commitBatch(operations);
      },
    );
    const {disabledRule} = this.options;
    return disabledRule?.wrapCommit?.(commitWithFaults) ?? commitWithFaults;
  }

  private async fetchDownload({url, headers}: DownloadRequest) {
    const {data} = await axios.get<Uint8Array>(url, {
      adapter: this.options.httpAdapter,
      headers,
      responseType: 'arraybuffer',
    });
    return data;
  }
}
