import {storeChangePage} from '../database/pullStates/writes';
import {saveSetting} from '../database/settings';
import {
  IN_QUEUE_ORDER,
  IS_UNSENT,
  syncOpsTable,
} from '../database/syncOps/table';
import type {Session} from '../session/Session';
import {getSessionManager} from '../session/SessionManager';
import type {SessionManager} from '../session/SessionManager';
import type {Account, ChangePage, Role, Template} from '../types';
import {
  buildAccount,
  buildChangePage,
  buildCompany,
  buildMember,
  buildMembership,
  COMPANY_ID,
} from './records';
import {createTestServices} from './services';
import type {TestServices} from './services';
import {createTestServer} from './testServer';
import type {TestServer} from './testServer';

export const TEST_LOGIN = {email: 'ana@example.com', password: 'test-password'};

export interface TestPhone {
  services: TestServices;
  server: TestServer;
  manager: SessionManager;
}

export interface TestSession extends TestPhone {
  session: Session;
  /** Stores records as the pull does. */
  receiveChanges(page: Partial<ChangePage>, companyId?: string): Promise<void>;
  /** Goes online and waits for one sync. */
  syncNow(): Promise<void>;
  /** Stops the app, and starts it offline on the same files and keychain. */
  restartApp(): Promise<TestSession>;
}

export interface TestSessionOptions {
  role?: Role;
  account?: Partial<Account>;
  /** Stored together with the company and the user's own member record. */
  records?: Partial<ChangePage>;
  templates?: Template[];
}

const managers: SessionManager[] = [];

afterEach(() =>
  Promise.all(
    managers.splice(0).map(manager => manager.session.value?.stopWork()),
  ),
);

function connectPhone(services: TestServices, server: TestServer): TestPhone {
  const manager = getSessionManager(services, {
    httpAdapter: server.createAdapter(services.connectivity.isOnline),
    connectEvents: () => server.counters,
  });
  managers.push(manager);
  return {services, server, manager};
}

/** Creates an online phone on which nobody is signed in. */
export async function createTestPhone({
  role,
  account,
  templates,
}: TestSessionOptions = {}): Promise<TestPhone> {
  const memberships = [buildMembership({role: role ?? 'field'})];
  const server = createTestServer(
    buildAccount({memberships, ...account}),
    templates,
  );
  return connectPhone(createTestServices(), server);
}

/** Stops the app, and returns the offline phone before anything has opened a session. */
export async function restartPhone({
  services,
  server,
  manager,
}: TestPhone): Promise<TestPhone> {
  await manager.session.value?.stopWork();
  const newServices = createTestServices(services.device.getPersistentState());
  newServices.device.setOnline(false);
  return connectPhone(newServices, server);
}

async function restoreSession(phone: TestPhone): Promise<TestSession> {
  const session = await phone.manager.restoreSession();
  if (!session) {
    throw new Error('The test phone has no stored session');
  }
  return {
    ...phone,
    session,
    receiveChanges: (page, companyId = COMPANY_ID) =>
      storeChangePage(session.database, companyId, buildChangePage(page)),
    syncNow() {
      phone.services.device.setOnline(true);
      return session.sync.runNow();
    },
    restartApp: async () => restoreSession(await restartPhone(phone)),
  };
}

/** Opens a real session on real SQLite. It is offline until the test says otherwise. */
export async function createTestSession(
  options: TestSessionOptions = {},
): Promise<TestSession> {
  const phone = await createTestPhone(options);
  const {manager, server, services} = phone;
  server.setRoute('POST /auth/sign-in', request => {
    services.device.setOnline(false);
    server.resetRoute(request.route);
    return server.respondByDefault(request);
  });
  const {database} = await manager.signIn(TEST_LOGIN);
  server.requests.length = 0;

  const testSession = await restoreSession(phone);
  await saveSetting(database, 'epoch', server.account.epoch);
  await saveSetting(database, 'templates', options.templates ?? []);
  await testSession.receiveChanges({
    company: buildCompany(),
    members: [buildMember({role: options.role ?? 'field'})],
    ...options.records,
  });
  return testSession;
}

export function fetchUnsentOps({database}: Session) {
  return database.fetchRows(syncOpsTable, IS_UNSENT, IN_QUEUE_ORDER);
}

export async function listQueuedOperations(session: Session) {
  return (await fetchUnsentOps(session)).map(syncOp => syncOp.operation);
}
