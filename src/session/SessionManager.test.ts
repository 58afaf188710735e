import {visitsTable} from '../database/visits/table';
import {
  buildAccount,
  buildMembership,
  COMPANY_ID,
  USER_ID,
} from '../testing/records';
import {buildErrorResponse, PUSH_ROUTE} from '../testing/testServer';
import {
  createTestPhone,
  createTestSession,
  fetchUnsentOps,
  restartPhone,
  TEST_LOGIN,
} from '../testing/testSession';
import {createSessionWithForm} from '../testing/visits';
import {runBackgroundSync} from './backgroundSync';
import {saveCredentials} from './credentials';

const TWO_COMPANIES = {
  memberships: [buildMembership(), buildMembership({companyId: 'second'})],
};

describe('at start', () => {
  it('restores the session without a network', async () => {
    const {server, restartApp} = await createTestSession();

    const {session} = await restartApp();

    expect(session.account.value.user.displayName).toBe('Ana Ruiz');
    expect(server.requests).toEqual([]);
  });

  it('stays signed out when only the keychain survived an uninstall', async () => {
    const {manager, services} = await createTestPhone();
    await saveCredentials(services.keychain, {
      userId: USER_ID,
      token: 'old-token',
    });

    expect(await manager.restoreSession()).toBeNull();
  });

  it('stays signed out after an offline sign-out', async () => {
    const phone = await createTestSession();
    await phone.manager.signOut();

    const {manager} = await restartPhone(phone);

    expect(await manager.restoreSession()).toBeNull();
  });

  it('sends waiting visits from a background fetch', async () => {
    const phone = await createSessionWithForm();
    await phone.submitVisit();
    const {services, server} = await restartPhone(phone);
    services.device.setOnline(true);

    await runBackgroundSync(services);

    expect(server.appliedOperations).toHaveLength(1);
  });
});

describe('an expired token', () => {
  async function expireToken() {
    const context = await createSessionWithForm();
    await Promise.all([
      context.submitVisit(),
      context.submitVisit(),
      context.submitVisit(),
    ]);
    context.server.setRoute('GET /me', request =>
      request.token === 'token-1'
        ? buildErrorResponse(401, 'unauthenticated')
        : context.server.respondByDefault(request),
    );
    await context.syncNow();
    return context;
  }

  it('pauses the queue and fails nothing', async () => {
    const {session, server, syncNow} = await expireToken();

    await syncNow();

    const unsentOps = await fetchUnsentOps(session);
    expect(session.sync.status.value.isSessionExpired).toBe(true);
    expect(unsentOps.map(({status}) => status)).toEqual([
      'pending',
      'pending',
      'pending',
    ]);
    expect(server.requests).toHaveLength(1);
  });

  it('sends each visit once after a new sign-in', async () => {
    const {manager, server, syncNow} = await expireToken();

    await manager.signIn(TEST_LOGIN);
    await syncNow();

    expect(server.listRequests(PUSH_ROUTE)).toMatchObject([{token: 'token-2'}]);
    expect(server.appliedOperations).toHaveLength(3);
  });
});

describe('after a sign-out with two unsent visits', () => {
  async function signOutWithUnsentVisits() {
    const context = await createSessionWithForm();
    await Promise.all([context.submitVisit(), context.submitVisit()]);
    await context.manager.signOut();
    context.services.device.setOnline(true);
    return context;
  }

  it('another user neither sees nor sends them', async () => {
    const {manager, server} = await signOutWithUnsentVisits();
    server.account = buildAccount({
      user: {...server.account.user, id: 'other-user'},
    });

    const session = await manager.signIn(TEST_LOGIN);
    await session.sync.runNow();

    expect(await session.database.countRows(visitsTable)).toBe(0);
    expect(server.appliedOperations).toEqual([]);
  });

  it('their author sends them on returning', async () => {
    const {manager, server} = await signOutWithUnsentVisits();

    const session = await manager.signIn(TEST_LOGIN);
    await session.sync.runNow();

    expect(server.appliedOperations).toHaveLength(2);
  });
});

it('erases the database and the token of a deleted account', async () => {
  const {session, manager, services, submitVisit} =
    await createSessionWithForm();
  await submitVisit();

  await manager.deleteLocalData();

  expect(await fetchUnsentOps(session)).toEqual([]);
  expect(await services.keychain.getToken()).toBeNull();
});

describe('a language chosen offline', () => {
  it('survives a restart and reaches the server with the next sync', async () => {
    const phone = await createTestSession();
    await phone.session.setLanguage('es');
    const {session, server, syncNow} = await phone.restartApp();
    expect(session.account.value.user.language).toBe('es');

    await syncNow();

    expect(server.account.user.language).toBe('es');
  });

  it("gives way to another phone's choice once it has been sent", async () => {
    const phone = await createTestSession();
    await phone.session.setLanguage('es');
    await phone.syncNow();
    const {session, server, syncNow} = await phone.restartApp();
    server.account = buildAccount();

    await syncNow();

    expect(session.account.value.user.language).toBe('en');
  });
});

describe('the current company', () => {
  it('is the only active one', async () => {
    const {session} = await createTestSession();

    expect(session.currentCompanyId.value).toBe(COMPANY_ID);
  });

  it('is left for the user to choose among several', async () => {
    const {session} = await createTestSession({account: TWO_COMPANIES});

    expect(session.currentCompanyId.value).toBeNull();
  });

  it('is remembered after a restart', async () => {
    const phone = await createTestSession({account: TWO_COMPANIES});
    phone.session.selectCompany('second');

    const {session} = await phone.restartApp();

    expect(session.currentCompanyId.value).toBe('second');
  });

  it('becomes the remaining one after a removal', async () => {
    const {session, server, syncNow} = await createTestSession({
      account: TWO_COMPANIES,
    });
    session.selectCompany('second');
    server.account = buildAccount({
      memberships: [
        buildMembership(),
        buildMembership({companyId: 'second', status: 'removed'}),
      ],
    });

    await syncNow();

    expect(session.currentCompanyId.value).toBe(COMPANY_ID);
  });
});
