import {act, screen, waitFor} from '@testing-library/react-native';
import {LOCK_DELAY_MS} from '../../session/AppLock';
import {pressButton, pressRole} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';
import {
  createTestSession,
  TEST_LOGIN,
  type TestSession,
} from '../../testing/testSession';

const LOCKED_TITLE = 'Ronda is locked';

async function createPhoneWithLock() {
  const phone = await createTestSession();
  await phone.session.appLock.setEnabled(true, {title: '', cancelLabel: ''});
  phone.services.biometrics.verifyOwner
    .mockReset()
    .mockResolvedValue('canceled');
  return phone;
}

function leaveApp({services, session}: TestSession, durationMs: number) {
  return act(() => {
    const now = jest.spyOn(session.clock, 'now').mockReturnValue(Date.now());
    services.device.setAppStatus('background');
    now.mockReturnValue(session.clock.now() + durationMs);
    services.device.setAppStatus('active');
  });
}

it('locks on the next start once it is switched on', async () => {
  const phone = await createTestSession();
  await renderApp(phone, 'Settings');

  await pressRole('switch', /Asks for your face/);
  await screen.findByRole('switch', {checked: true});

  const {session} = await phone.restartApp();
  expect(session.appLock.state.value.isLocked).toBe(true);
});

it('stays off when the owner cannot be confirmed', async () => {
  const phone = await createTestSession();
  phone.services.biometrics.verifyOwner.mockResolvedValue('failed');
  await renderApp(phone, 'Settings');

  await pressRole('switch', /Asks for your face/);

  expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('disables the switch and says why without biometrics', async () => {
  const phone = await createTestSession();
  phone.services.biometrics.getEnrolledKind.mockResolvedValue(null);

  await renderApp(phone, 'Settings');

  expect(
    await screen.findByRole('switch', {name: /First set up face/}),
  ).toBeDisabled();
});

it.each([
  [LOCK_DELAY_MS - 1, 0],
  [LOCK_DELAY_MS, 1],
  [-LOCK_DELAY_MS, 1],
])(
  'after %d ms in the background shows %d lock screen',
  async (durationMs, screenCount) => {
    const phone = await createPhoneWithLock();
    await renderApp(phone);

    await leaveApp(phone, durationMs);

    expect(screen.queryAllByText(LOCKED_TITLE)).toHaveLength(screenCount);
  },
);

it('does not prompt again on the return from a canceled prompt', async () => {
  const phone = await createPhoneWithLock();
  await renderApp(phone);
  await leaveApp(phone, LOCK_DELAY_MS);
  await screen.findByRole('button', {name: 'Unlock', busy: false});

  await leaveApp(phone, 1000);

  expect(phone.services.biometrics.verifyOwner).toHaveBeenCalledTimes(1);
  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it.each(['verified', 'unavailable'] as const)(
  'returns to the open screen when the result is %s',
  async result => {
    const phone = await createPhoneWithLock();
    await renderApp(phone, 'ChangeName');
    await leaveApp(phone, LOCK_DELAY_MS);
    await screen.findByRole('button', {name: 'Unlock', busy: false});
    phone.services.biometrics.verifyOwner.mockResolvedValue(result);

    await pressButton('Unlock');

    await waitFor(() =>
      expect(screen.queryByText(LOCKED_TITLE)).not.toBeOnTheScreen(),
    );
    expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
  },
);

it('hides the content in the app switcher', async () => {
  const phone = await createPhoneWithLock();

  await renderApp(phone);

  expect(phone.services.appSwitcher.setContentHidden).toHaveBeenLastCalledWith(
    true,
  );
});

it('opens unlocked after a sign-in with the password', async () => {
  const {manager, services} = await createPhoneWithLock();
  await manager.signOut();
  services.device.setOnline(true);

  const session = await manager.signIn(TEST_LOGIN);

  expect(session.appLock.state.value).toMatchObject({
    isEnabled: true,
    isLocked: false,
  });
});
