import {screen} from '@testing-library/react-native';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';
import {buildErrorResponse} from '../../testing/testServer';
import {createTestSession} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';

async function openSettingsOnline() {
  const phone = await createTestSession();
  phone.services.device.setOnline(true);
  await renderApp(phone, 'Settings');
  return phone.server;
}

it('changes the language at once without signal', async () => {
  await renderApp(await createTestSession(), 'Settings');

  await pressRole('radio', 'Español');

  expect(
    await screen.findByRole('heading', {name: 'Ajustes'}),
  ).toBeOnTheScreen();
});

it('shows a changed name', async () => {
  await openSettingsOnline();

  await pressButton('Change name');
  await fillField('Your name', 'Ana Peña');
  await pressButton('Save');

  expect(await screen.findByText('Ana Peña')).toBeOnTheScreen();
});

it('keeps a typed name when the user decides not to leave', async () => {
  await renderApp(await createTestSession(), 'ChangeName');
  await fillField('Your name', 'Ana Peña');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ana Peña');
});

it('leaves a typed name once the user discards it', async () => {
  await renderApp(await createTestSession(), 'ChangeName');
  await fillField('Your name', 'Ana Peña');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Your name')).toBeNull();
});

it('explains a wrong current password', async () => {
  const server = await openSettingsOnline();
  server.setRoute('POST /me/password', () =>
    buildErrorResponse(403, 'invalidCredentials'),
  );

  await pressButton('Change password');
  await fillField('Current password', 'wrong-password');
  await fillField('New password', 'new-password');
  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That isn’t your password.',
  );
});

it('warns with the count of unsent visits before sign-out', async () => {
  const phone = await createSessionWithForm();
  await phone.submitVisit();
  await phone.submitVisit();
  await renderApp(phone, 'Settings');

  await pressButton('Sign out');

  expect(
    await screen.findByText('2 visits haven’t been sent'),
  ).toBeOnTheScreen();
});

it('blocks account deletion while a visit is unsent', async () => {
  const phone = await createSessionWithForm();
  await phone.submitVisit();

  await renderApp(phone, 'DeleteAccount');

  expect(
    await screen.findByRole('button', {name: 'Send your work first'}),
  ).toBeDisabled();
});

it('signs out after account deletion', async () => {
  const server = await openSettingsOnline();
  server.setRoute('POST /me/delete', () => ({status: 204}));

  await pressButton('Delete account');
  await fillField('Password', 'test-password');
  await pressButton('Delete my account');

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});
