import {render, screen} from '@testing-library/react-native';
import {App} from './App';
import {pressButton, pressRole} from './testing/interactions';
import {
  createTestPhone,
  createTestSession,
  restartPhone,
} from './testing/testSession';

it('opens the stored session without signal and hides the launch screen', async () => {
  const {services} = await restartPhone(await createTestSession());
  const hideSplash = jest.spyOn(services.splash, 'hide');

  await render(<App services={services} />);

  expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
  expect(hideSplash).toHaveBeenCalled();
});

it('starts on a second try after the keychain failed', async () => {
  const {services} = await createTestPhone();
  jest
    .spyOn(services.keychain, 'getToken')
    .mockRejectedValueOnce(new Error('Keychain is locked'));
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await render(<App services={services} />);

  await pressButton('Try again');
  consoleError.mockRestore();

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});

it.each([
  ['admin', 1],
  ['viewer', 0],
] as const)(
  'gives the %s role %i Forms rows in More',
  async (role, expectedCount) => {
    const {services} = await createTestSession({role});
    await render(<App services={services} />);

    await pressRole('tab', 'More');
    await screen.findByText('Everything is sent');

    expect(screen.queryAllByRole('button', {name: /^Forms/})).toHaveLength(
      expectedCount,
    );
  },
);
