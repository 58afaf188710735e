import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {buildAccount, buildMembership} from '../testing/records';
import {renderWithSession} from '../testing/renderWithSession';
import {
  createTestPhone,
  createTestSession,
  TEST_LOGIN,
} from '../testing/testSession';
import {useAccount, useOptionalSession, usePermission} from './hooks';

function Profile() {
  const canManageForms = usePermission('manageForms');
  return (
    <>
      <Text>{useAccount().user.displayName}</Text>
      {canManageForms && <Text>Forms</Text>}
    </>
  );
}

function Root() {
  return useOptionalSession() ? <Profile /> : <Text>Signed out</Text>;
}

it('shows the user after a sign-in', async () => {
  const phone = await createTestPhone();
  await renderWithSession(<Root />, phone);

  await act(() => phone.manager.signIn(TEST_LOGIN));

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

it("unmounts the user's screens on sign-out", async () => {
  const phone = await createTestSession();
  await renderWithSession(<Root />, phone);

  await act(phone.manager.signOut);

  expect(screen.getByText('Signed out')).toBeOnTheScreen();
});

it('follows a change of role that a sync brings', async () => {
  const phone = await createTestSession({role: 'field'});
  await renderWithSession(<Root />, phone);
  expect(screen.queryByText('Forms')).toBeNull();
  phone.server.account = buildAccount({
    memberships: [buildMembership({role: 'admin'})],
  });

  await act(phone.syncNow);

  expect(screen.getByText('Forms')).toBeOnTheScreen();
});
