import {act, screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {
  buildCompany,
  buildMember,
  buildMembership,
  buildPublishedForm,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {
  createTestSession,
  listQueuedOperations,
  type TestSession,
} from '../../testing/testSession';
import type {MemberRecord} from '../../types';

const ADMIN = buildMember({role: 'admin'});

function buildLuis(overrides: Partial<MemberRecord> = {}) {
  return buildMember({
    userId: 'luis',
    displayName: 'Luis Mora',
    email: 'luis@example.com',
    ...overrides,
  });
}

function createAdminPhone(...members: MemberRecord[]) {
  return createTestSession({
    role: 'admin',
    records: {...buildPublishedForm().records, members: [ADMIN, ...members]},
  });
}

async function openMember(member: MemberRecord) {
  const phone = await createAdminPhone(member);
  await renderApp(phone, 'MemberDetail', {membershipId: member.id});
  return phone;
}

function expectQueued({session}: TestSession, type: string, payload: object) {
  return waitFor(async () =>
    expect(await listQueuedOperations(session)).toEqual([
      expect.objectContaining({type, payload}),
    ]),
  );
}

describe('members', () => {
  it('leads from the dashboard to a request, and approves it with a role', async () => {
    const luis = buildLuis({status: 'requested'});
    const phone = await createAdminPhone(luis);
    await renderApp(phone);

    await pressButton(/1 person asks to join/);
    await pressButton(/luis@example.com/);
    await pressRole('radio', /^Manager/);
    await pressRole('switch', /Also logs visits/);
    await pressButton('Approve');

    await expectQueued(phone, 'member.approve', {
      membershipId: luis.id,
      role: 'manager',
      hasFieldRole: true,
    });
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it.each([
    ['requested', 'Deny request', 'Deny'],
    ['invited', 'Revoke invitation', 'Revoke'],
    ['active', 'Remove from company', 'Remove'],
  ] as const)(
    'ends a membership that is %s',
    async (status, action, confirmation) => {
      const luis = buildLuis({status});
      const phone = await openMember(luis);

      await pressButton(action);
      await pressButton(confirmation);

      await expectQueued(phone, 'member.remove', {membershipId: luis.id});
    },
  );

  it('lists an invitation that was made without signal', async () => {
    const phone = await createAdminPhone();
    await renderApp(phone, 'Members');

    await pressButton('Invite by email');
    await fillField('Email', ' Dana@Example.com');
    await pressRole('radio', /^Viewer/);
    await pressButton('Send invitation');

    expect(
      await screen.findByRole('button', {
        name: /dana@example.com.*Viewer.*Waiting to send/,
      }),
    ).toBeOnTheScreen();
  });

  it('does not invite a member', async () => {
    await renderApp(await createAdminPhone(buildLuis()), 'InviteMember');

    await fillField('Email', 'LUIS@example.com');
    await pressButton('Send invitation');

    expect(await screen.findByText(/already a member/)).toBeOnTheScreen();
  });

  it('resends an invitation', async () => {
    const invitation = buildLuis({status: 'invited', userId: null});
    const phone = await openMember(invitation);

    await pressButton('Resend invitation');

    await expectQueued(phone, 'member.invite', {
      membershipId: invitation.id,
      email: 'luis@example.com',
      role: 'field',
    });
  });

  it('offers the last admin neither another role nor leaving', async () => {
    await openMember(ADMIN);

    expect(await screen.findByText(/the only admin/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
    expect(screen.queryByText(/^Leave /)).not.toBeOnTheScreen();
  });

  it('gives a sole admin the Home tab with the sync that sends the field role', async () => {
    const phone = await createAdminPhone();
    const {server} = phone;
    server.setRoute('POST /sync/operations', request => {
      const memberships = [
        buildMembership({role: 'admin', hasFieldRole: true}),
      ];
      server.account = {...server.account, memberships};
      return server.respondByDefault(request);
    });
    await renderApp(phone);

    await pressButton('I log visits myself');
    await screen.findByText(/once you have signal/);
    await act(phone.syncNow);

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeOnTheScreen();
  });

  it('is closed to a manager', async () => {
    await renderApp(await createTestSession({role: 'manager'}), 'Members');

    expect(await screen.findByText(/Only admins/)).toBeOnTheScreen();
  });
});

describe('join code', () => {
  it('is shared in the language of the company', async () => {
    const phone = await createAdminPhone();
    await phone.receiveChanges({
      company: buildCompany({defaultLanguage: 'es'}),
    });
    await renderApp(phone, 'Members');

    await pressButton('Share code');

    expect(phone.services.share.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/el código ABCD 2345$/),
    );
  });

  it('cannot be replaced without signal', async () => {
    await renderApp(await createAdminPhone(), 'Members');

    await pressButton('Replace');
    await pressButton('Replace code');

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  });
});

describe('company settings', () => {
  async function openCompanySettings() {
    const phone = await createAdminPhone();
    await renderApp(phone, 'CompanySettings');
    return phone;
  }

  it('sends only the changed values, so that an edit made elsewhere survives', async () => {
    const phone = await openCompanySettings();

    await fillField(
      'Also email bad results to',
      'A@example.com; b@example.com\n',
    );
    await act(() =>
      phone.receiveChanges({company: buildCompany({phone: '555-0101'})}),
    );
    await pressButton(/^Time zone/);
    await pressRole('radio', /^Pacific/);
    await pressRole('switch', /Crew see all visits/);
    await pressButton('Save');

    await expectQueued(phone, 'company.edit', {
      changes: {
        followUpEmails: ['a@example.com', 'b@example.com'],
        timeZone: 'America/Los_Angeles',
        crewSeesAllVisits: true,
      },
    });
  });

  it('refuses a list with a bad address', async () => {
    await openCompanySettings();

    await fillField('Also email bad results to', 'a@example.com\nb@example');
    await pressButton('Save');

    expect(await screen.findByText(/Enter an email like/)).toBeOnTheScreen();
  });

  it('points to the system settings when access to photos is denied', async () => {
    const {services} = await openCompanySettings();
    services.photoLibrary.pickPhotos.mockResolvedValue({status: 'denied'});

    await pressButton('Add logo');
    await pressButton('Open settings');

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});
