import {act, screen} from '@testing-library/react-native';
import {pressButton} from '../../testing/interactions';
import {renderWithSession} from '../../testing/renderWithSession';
import {createTestPhone} from '../../testing/testSession';
import {ResendCodeButton} from './ResendCodeButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderAfter(elapsedMs: number) {
  const onResend = jest.fn().mockResolvedValue(undefined);
  await renderWithSession(
    <ResendCodeButton onResend={onResend} onResent={jest.fn()} />,
    await createTestPhone(),
  );
  await act(() => jest.advanceTimersByTime(elapsedMs));
  return onResend;
}

it('is disabled while it counts down', async () => {
  await renderAfter(20_000);

  expect(
    screen.getByRole('button', {name: 'Send a new code in 10 s'}),
  ).toBeDisabled();
});

it('resends after 30 seconds and counts down again', async () => {
  const onResend = await renderAfter(30_000);

  await pressButton('Send a new code');

  expect(
    await screen.findByRole('button', {name: 'Send a new code in 30 s'}),
  ).toBeDisabled();
  expect(onResend).toHaveBeenCalledTimes(1);
});
