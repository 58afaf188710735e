import pLimit from 'p-limit';
import {BehaviorSubject} from 'rxjs';
import {createAnonymousClient} from '../api/createApi';
import type {Api} from '../api/createApi';
import {deleteTryOutDrafts} from '../database/drafts/writes';
import type {LocalDatabase} from '../database/LocalDatabase';
import {openDatabase} from '../database/openDatabase';
import {findSetting, saveSetting} from '../database/settings';
import type {Services} from '../services/types';
import {connectEventSource} from '../sync/eventStream';
import {getUserDirectory} from '../sync/media/mediaPaths';
import type {
  Account,
  ResetConfirmation,
  ResetRequest,
  SessionResponse,
  SignInRequest,
  SignUpRequest,
} from '../types';
import {loadCredentials, saveCredentials} from './credentials';
import {getHttpOptions} from './environment';
import type {SessionEnvironment} from './environment';
import {Session} from './Session';
import {loadStoredState} from './storedState';

/** Opens and closes the one session of a phone. */
export class SessionManager {
  /** Null while nobody is signed in. */
  readonly session = new BehaviorSubject<Session | null>(null);
  private readonly client: Api['client'];
  /** WatermelonDB cannot close a database, so each user's is opened only once. */
  private readonly databases = new Map<string, LocalDatabase>();
  private readonly runInOrder = pLimit(1);

  constructor(private readonly environment: SessionEnvironment) {
    this.client = createAnonymousClient(getHttpOptions(environment));
  }

  /** Opens the stored session, if there is one. It needs no network. */
  readonly restoreSession = (): Promise<Session | null> =>
    this.runInOrder(async () => {
      const credentials = await loadCredentials(
        this.environment.services.keychain,
      );
      if (this.session.value || !credentials) {
        return this.session.value;
      }
      const database = await this.getDatabase(credentials.userId);
      // On iOS the keychain outlives an uninstall, and the database does not.
      const account = await findSetting(database, 'account');
      return (
        account &&
        this.startSession(
          await this.createSession(database, credentials.token, account),
        )
      );
    });

  readonly signUp = async (request: SignUpRequest): Promise<Session> =>
    this.acceptSession((await this.client.signUp(request)).data);

  /** For the user whose token has expired, this resumes the open session. */
  readonly signIn = async (request: SignInRequest): Promise<Session> =>
    this.acceptSession((await this.client.signIn(request)).data);

  readonly requestReset = async (request: ResetRequest): Promise<void> => {
    await this.client.requestReset(request);
  };

  readonly confirmReset = async (
    request: ResetConfirmation,
  ): Promise<Session> =>
    this.acceptSession((await this.client.confirmReset(request)).data);

  /** Works offline. The user's database and files stay for the next sign-in. */
  readonly signOut = (): Promise<void> =>
    this.runInOrder(async () => {
      const session = await this.closeSession();
      // Without a connection the token stays valid until it expires, but nobody holds it.
      session?.api.client.signOut().catch(() => {});
    });

  /** Signs out and erases the user's database and files, once the account is deleted. */
  readonly deleteLocalData = (): Promise<void> =>
    this.runInOrder(async () => {
      const session = await this.closeSession();
      if (!session) {
        return;
      }
      await session.database.deleteAllRows();
      await this.environment.services.files.remove(
        getUserDirectory(session.userId),
      );
    });

  private acceptSession({token, account}: SessionResponse): Promise<Session> {
    return this.runInOrder(async () => {
      const userId = account.user.id;
      if (this.session.value?.userId !== userId) {
        await this.closeSession();
      }
      await saveCredentials(this.environment.services.keychain, {
        userId,
        token,
      });
      if (this.session.value) {
        this.session.value.replaceToken(token);
        return this.session.value;
      }
      const database = await this.getDatabase(userId);
      await saveSetting(database, 'account', account);
      const session = await this.createSession(database, token, account);
      // The user has just given their password.
      session.appLock.releaseLock();
      return this.startSession(session);
    });
  }

  private async createSession(
    database: LocalDatabase,
    token: string,
    account: Account,
  ): Promise<Session> {
    // A full disk must not keep the user from their work.
    await deleteTryOutDrafts(database).catch(console.warn);
    const storedState = await loadStoredState(database, account);
    return new Session(this.environment, database, token, storedState);
  }

  private startSession(session: Session): Session {
    session.startWork();
    this.session.next(session);
    return session;
  }

  private async closeSession(): Promise<Session | null> {
    const session = this.session.value;
    await this.environment.services.keychain.clearToken();
    if (session) {
      this.session.next(null);
      await session.stopWork();
    }
    return session;
  }

  private async getDatabase(userId: string): Promise<LocalDatabase> {
    const database =
      this.databases.get(userId) ??
      (await openDatabase(this.environment.services, userId));
    this.databases.set(userId, database);
    return database;
  }
}

const managers = new WeakMap<Services, SessionManager>();

/**
 * Returns the manager of the phone that `services` describes, so that the screens and
 * a background fetch share one sync loop. Only the first call's `overrides` apply.
 */
export function getSessionManager(
  services: Services,
  overrides?: Partial<Omit<SessionEnvironment, 'services'>>,
): SessionManager {
  const manager =
    managers.get(services) ??
    new SessionManager({
      services,
      clock: {now: () => Date.now()},
      connectEvents: connectEventSource,
      ...overrides,
    });
  managers.set(services, manager);
  return manager;
}
