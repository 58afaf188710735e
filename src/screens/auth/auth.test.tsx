import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';
import {buildErrorResponse} from '../../testing/testServer';
import {createTestPhone, TEST_LOGIN} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';

beforeEach(() => AsyncStorage.clear());

async function openSignedOutApp() {
  const phone = await createTestPhone();
  await renderApp(phone);
  return phone;
}

async function signIn(email = TEST_LOGIN.email) {
  await fillField('Email', email);
  await fillField('Password', TEST_LOGIN.password);
  await pressButton('Sign in');
}

describe('signing in', () => {
  it('trims the address and opens the tabs', async () => {
    const {server} = await openSignedOutApp();

    await signIn(' ana@example.com ');

    expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/sign-in')).toMatchObject([
      {body: TEST_LOGIN},
    ]);
  });

  it.each([
    ['', 'Enter an email address.'],
    ['ana@example', 'Enter an email like name@example.com.'],
  ])('refuses the address "%s" without a request', async (email, message) => {
    const {server} = await openSignedOutApp();

    await signIn(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(server.requests).toEqual([]);
  });

  it('shows wrong credentials inline and keeps the input', async () => {
    const {server} = await openSignedOutApp();
    server.setRoute('POST /auth/sign-in', () =>
      buildErrorResponse(401, 'invalidCredentials'),
    );

    await signIn();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Wrong email or password.',
    );
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  it('says "No connection" without a network', async () => {
    const {services} = await openSignedOutApp();
    await act(() => services.device.setOnline(false));

    await signIn();

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('sends one request when the form is submitted twice', async () => {
    const {server} = await openSignedOutApp();
    server.setRoute('POST /auth/sign-in', () => new Promise(() => {}));

    await signIn();
    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');

    expect(server.listRequests('POST /auth/sign-in')).toHaveLength(1);
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeBusy();
  });
});

describe('the language before sign-in', () => {
  it('follows the phone', async () => {
    const phone = await createTestPhone();
    phone.services.locale.getLanguageCodes.mockReturnValue(['pt', 'es', 'en']);

    await renderApp(phone);

    expect(
      await screen.findByRole('button', {name: 'Iniciar sesión'}),
    ).toBeOnTheScreen();
  });

  it('survives a restart once picked', async () => {
    await openSignedOutApp();
    await pressRole('radio', 'Español');
    await screen.unmount();

    await openSignedOutApp();

    expect(await screen.findByRole('radio', {name: 'Español'})).toBeChecked();
  });

  it('becomes the language of the account that signs in', async () => {
    const {server} = await openSignedOutApp();

    await pressRole('radio', 'Español');
    await fillField('Correo electrónico', TEST_LOGIN.email);
    await fillField('Contraseña', TEST_LOGIN.password);
    await pressButton('Iniciar sesión');

    expect(await screen.findByRole('tab', {name: 'Más'})).toBeOnTheScreen();
    await waitFor(() => expect(server.account.user.language).toBe('es'));
  });
});

describe('signing up', () => {
  async function signUp(password: string) {
    await pressButton('Create an account');
    await fillField('Your name', 'Ana Ruiz');
    await fillField('Email', TEST_LOGIN.email);
    await fillField('Password', password);
    await pressButton('Create account');
  }

  it('refuses a password under 8 characters', async () => {
    await openSignedOutApp();

    await signUp('1234567');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Use at least 8 characters.',
    );
  });

  it.each([
    ['emailTaken', /already has an account/],
    ['passwordTooLong', /password is too long/],
  ] as const)('explains the refusal %s', async (code, message) => {
    const {server} = await openSignedOutApp();
    server.setRoute('POST /auth/sign-up', () => buildErrorResponse(422, code));

    await signUp(TEST_LOGIN.password);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });
});

describe('setting a password', () => {
  async function requestCode() {
    await fillField('Email', TEST_LOGIN.email);
    await pressButton('Forgot password or first time here?');
    await pressButton('Send code');
  }

  it('takes the digits of a pasted code and signs in', async () => {
    const {server} = await openSignedOutApp();
    await requestCode();

    await fillField('6-digit code', 'Code: 012 345');
    await fillField('New password', TEST_LOGIN.password);
    await pressButton('Save and sign in');

    expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
    expect(server.listRequests('POST /auth/confirm-reset')).toMatchObject([
      {body: {...TEST_LOGIN, code: '012345'}},
    ]);
  });

  it('leads someone without an account to sign-up, with their address', async () => {
    await openSignedOutApp();
    await requestCode();

    await pressButton('No code? Create an account');

    await screen.findByRole('heading', {name: 'Create an account'});
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_LOGIN.email);
  });

  it('explains a wrong code', async () => {
    const {server} = await openSignedOutApp();
    server.setRoute('POST /auth/confirm-reset', () =>
      buildErrorResponse(422, 'invalidCode'),
    );
    await requestCode();

    await fillField('6-digit code', '000000');
    await fillField('New password', TEST_LOGIN.password);
    await pressButton('Save and sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /code is wrong or has expired/,
    );
  });
});

describe('an expired session', () => {
  async function expireSessionWithUnsentVisit() {
    const phone = await createSessionWithForm();
    const {server, services} = phone;
    await phone.submitVisit();
    server.setRoute('GET /me', request =>
      request.token === 'token-1'
        ? buildErrorResponse(401, 'unauthenticated')
        : server.respondByDefault(request),
    );
    await renderApp(phone);
    await act(() => services.device.setOnline(true));
    return phone;
  }

  it('sends the waiting visit after sign-in', async () => {
    const {server} = await expireSessionWithUnsentVisit();

    await fillField('Password', TEST_LOGIN.password);
    await pressButton('Sign in');

    expect(await screen.findByRole('tab', {name: 'More'})).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.appliedOperations).toMatchObject([{type: 'visit.submit'}]),
    );
  });

  it('lets the user keep working, with a reminder', async () => {
    await expireSessionWithUnsentVisit();

    await pressButton('Not now');
    await pressRole('tab', 'More');

    expect(
      await screen.findByRole('button', {name: 'Sign in again'}),
    ).toBeOnTheScreen();
  });
});
