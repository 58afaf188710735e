import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {buildMembership, MEMBERSHIP_ID} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {
  buildErrorResponse,
  type TestServer,
  throwNetworkError,
} from '../../testing/testServer';
import {
  createTestPhone,
  createTestSession,
  TEST_LOGIN,
} from '../../testing/testSession';
import type {MembershipSummary} from '../../types';

const ACCEPT_ROUTE = `POST /memberships/${MEMBERSHIP_ID}/accept`;
const VERIFY_ROUTE = 'POST /me/confirm-verification';
const END_ROUTE = `DELETE /memberships/${MEMBERSHIP_ID}`;
const SECOND_MEMBERSHIP = buildMembership({
  companyId: '55555555-5555-4555-8555-555555555555',
  companyName: 'Pisos Peña',
  role: 'manager',
});

async function openApp(
  memberships: MembershipSummary[],
  hiddenInvitationCount = 0,
) {
  const phone = await createTestPhone({
    account: {memberships, hiddenInvitationCount},
  });
  await phone.manager.signIn(TEST_LOGIN);
  await renderApp(phone);
  return phone.server;
}

function replaceMemberships(
  server: TestServer,
  memberships: MembershipSummary[],
) {
  server.account = {...server.account, memberships};
  return {data: server.account};
}

function findCompanySwitcher() {
  return screen.findByRole('button', {name: /Switch company$/});
}

describe('creating a company', () => {
  it('opens it with the creator as admin', async () => {
    const server = await openApp([]);
    server.setRoute('POST /companies', ({body}) =>
      replaceMemberships(server, [
        buildMembership({
          companyId: body.id,
          companyName: body.name,
          role: 'admin',
        }),
      ]),
    );

    await pressButton(/^Create company/);
    await fillField('Company name', 'Oak Homes');
    await pressButton('Create company');

    expect(await findCompanySwitcher()).toHaveAccessibleName(
      /^Oak Homes, Admin/,
    );
  });

  it('repeats the same id after a lost response', async () => {
    const server = await openApp([]);
    server.setRoute('POST /companies', throwNetworkError);
    await pressButton(/^Create company/);
    await fillField('Company name', 'Oak Homes');
    await pressButton('Create company');
    await screen.findByText(/^No connection/);

    await pressButton('Create company');

    const [firstRequest, secondRequest] =
      server.listRequests('POST /companies');
    expect(secondRequest!.body.id).toBe(firstRequest!.body.id);
  });
});

describe('asking to join', () => {
  it('accepts a spaced code and shows the request as waiting', async () => {
    const server = await openApp([]);
    server.setRoute('POST /memberships', () =>
      replaceMemberships(server, [buildMembership({status: 'requested'})]),
    );

    await pressButton(/^Ask to join/);
    await fillField('Company code', ' abcd 2345 ');
    await pressButton('Send request');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });

  it('explains an unknown code', async () => {
    const server = await openApp([]);
    server.setRoute('POST /memberships', () =>
      buildErrorResponse(404, 'invalidJoinCode'),
    );

    await pressButton(/^Ask to join/);
    await fillField('Company code', 'ABCD2345');
    await pressButton('Send request');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /No company has that code/,
    );
  });

  it('cancels a pending request', async () => {
    const server = await openApp([buildMembership({status: 'requested'})]);
    server.setRoute(END_ROUTE, () => replaceMemberships(server, []));

    await pressButton('Cancel request to Acme Flooring');

    await waitFor(() =>
      expect(screen.queryByText('Waiting for approval')).toBeNull(),
    );
  });
});

describe('an invitation', () => {
  const invitation = buildMembership({status: 'invited'});

  it('opens its company once accepted', async () => {
    const server = await openApp([invitation]);
    server.setRoute(ACCEPT_ROUTE, () =>
      replaceMemberships(server, [buildMembership()]),
    );

    await pressButton('Accept');

    expect(await findCompanySwitcher()).toHaveAccessibleName(/^Acme Flooring/);
  });

  async function openAppUnverified() {
    const server = await openApp([], 1);
    server.setRoute('POST /me/request-verification', () => ({status: 204}));
    server.setRoute(VERIFY_ROUTE, () => {
      server.account = {...server.account, hiddenInvitationCount: 0};
      return replaceMemberships(server, [invitation]);
    });
    return server;
  }

  it('shows its company once the email is confirmed', async () => {
    await openAppUnverified();

    await pressButton('Confirm email');
    await fillField('6-digit code', '123456');

    expect(await screen.findByText('Acme Flooring')).toBeOnTheScreen();
  });

  it('does not resend a redeemed code when confirming is retried', async () => {
    const server = await openAppUnverified();
    await pressButton('Confirm email');
    server.setRoute('GET /me', throwNetworkError);
    await fillField('6-digit code', '123456');
    await screen.findByText(/^No connection/);
    server.setRoute('GET /me', () => ({data: server.account}));

    await pressButton('Confirm');

    expect(await screen.findByText('Acme Flooring')).toBeOnTheScreen();
    expect(server.listRequests(VERIFY_ROUTE)).toMatchObject([
      {body: {code: '123456'}},
    ]);
  });
});

describe('several companies', () => {
  it('switches from the header without signal', async () => {
    await renderApp(
      await createTestSession({
        account: {memberships: [buildMembership(), SECOND_MEMBERSHIP]},
      }),
    );
    await pressButton(/^Acme Flooring/);

    await pressButton(/Switch company$/);
    await pressRole('radio', /^Pisos Peña/);

    expect(await findCompanySwitcher()).toHaveAccessibleName(
      /^Pisos Peña, Manager/,
    );
  });
});

it('tells a removed member why their company is gone', async () => {
  await openApp([{...SECOND_MEMBERSHIP, status: 'removed'}]);

  expect(
    await screen.findByText('You have no access to Pisos Peña'),
  ).toBeOnTheScreen();
});

describe('leaving a company', () => {
  async function leaveCompany() {
    await pressRole('tab', 'More');
    await pressButton(/^Your companies/);
    await pressButton('Leave Acme Flooring');
    await pressButton('Leave company');
  }

  it('returns to the welcome screen', async () => {
    const server = await openApp([buildMembership()]);
    server.setRoute(END_ROUTE, () =>
      replaceMemberships(server, [buildMembership({status: 'removed'})]),
    );

    await leaveCompany();

    expect(await screen.findByText('Welcome, Ana')).toBeOnTheScreen();
  });

  it('tells the last admin to name another', async () => {
    const server = await openApp([buildMembership({role: 'admin'})]);
    server.setRoute(END_ROUTE, () => buildErrorResponse(409, 'lastAdmin'));

    await leaveCompany();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Make someone else an admin/,
    );
  });
});
