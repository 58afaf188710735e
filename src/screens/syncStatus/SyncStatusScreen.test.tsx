import {screen} from '@testing-library/react-native';
import {createCustomer} from '../../database/customers/writes';
import {submitDraft} from '../../database/drafts/writes';
import {inviteMember} from '../../database/members/writes';
import {pressButton} from '../../testing/interactions';
import {createSessionWithDraft, takePhotos} from '../../testing/photos';
import {COMPANY_ID} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {buildErrorResponse, throwNetworkError} from '../../testing/testServer';
import {createTestSession, type TestSession} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import type {ErrorCode} from '../../types';

async function syncOnce(
  {server, services, session}: TestSession,
  errorCode: ErrorCode | null = null,
) {
  server.getOperationError = () => errorCode;
  services.device.setOnline(true);
  await session.sync.runNow();
  server.getOperationError = () => null;
}

async function createPhoneWithVisit() {
  const phone = await createSessionWithForm();
  await phone.submitVisit({workOrder: 'WO-1042'});
  return phone;
}

async function createPhoneWithPhotos(photoCount: number) {
  const phone = await createSessionWithDraft();
  await takePhotos(phone, phone.target, photoCount);
  await submitDraft(phone.session, phone.draftId);
  return phone;
}

it('lists waiting work in the user’s words without signal', async () => {
  const phone = await createPhoneWithVisit();
  await createCustomer(phone.session, COMPANY_ID, {name: 'Oak Homes'});

  await renderApp(phone, 'SyncStatus');

  expect(await screen.findByText('Safety walk · WO-1042')).toBeOnTheScreen();
  expect(screen.getByText('1 visit waiting to send')).toBeOnTheScreen();
  expect(screen.getByText(/^New customer/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Waiting for signal'}),
  ).toBeDisabled();
});

it('does not call a visit sent while photos remain', async () => {
  const phone = await createPhoneWithPhotos(3);
  let uploadCount = 0;
  phone.server.setRoute('POST /media', request =>
    ++uploadCount === 1
      ? phone.server.respondByDefault(request)
      : throwNetworkError(),
  );
  await syncOnce(phone);

  await renderApp(phone, 'SyncStatus');

  expect(
    await screen.findByText('Answers sent · 1 of 3 photos'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Sent')).toBeNull();
});

it('sends at once on "Send now" after a server error', async () => {
  const phone = await createPhoneWithVisit();
  phone.server.setRoute('GET /me', () =>
    buildErrorResponse(500, 'serverError'),
  );
  await syncOnce(phone);
  await renderApp(phone, 'SyncStatus');
  await screen.findByText(/will keep trying/);
  phone.server.resetRoute('GET /me');

  await pressButton('Send now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

describe('a refused visit', () => {
  async function renderRefusedVisit(errorCode: ErrorCode) {
    const phone = await createPhoneWithVisit();
    await syncOnce(phone, errorCode);
    await renderApp(phone, 'SyncStatus');
  }

  it('shows its reason and cannot be discarded', async () => {
    await renderRefusedVisit('forbidden');

    expect(
      await screen.findByText(/role doesn’t allow this.*stays safe/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Discard/})).toBeNull();
  });

  it('gives its reason in the user’s language', async () => {
    const phone = await createPhoneWithVisit();
    await phone.session.setLanguage('es');
    await syncOnce(phone, 'forbidden');

    await renderApp(phone, 'SyncStatus');

    expect(await screen.findByText(/Su rol no permite/)).toBeOnTheScreen();
  });

  it('is sent by "Try again"', async () => {
    await renderRefusedVisit('forbidden');

    await pressButton('Try again');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('leads to the subscription when that had ended', async () => {
    await renderRefusedVisit('subscriptionRequired');

    await pressButton('Renew');

    expect(
      await screen.findByRole('heading', {name: 'Subscription'}),
    ).toBeOnTheScreen();
  });

  it('opens for correction when its content was refused', async () => {
    await renderRefusedVisit('invalidRequest');

    await pressButton('Correct it');

    expect(
      await screen.findByRole('button', {name: 'Save changes'}),
    ).toBeOnTheScreen();
  });
});

it('discards a refused invitation after confirmation', async () => {
  const phone = await createTestSession({role: 'admin'});
  await inviteMember(phone.session, COMPANY_ID, {
    email: 'luis@example.com',
    role: 'field',
  });
  await syncOnce(phone, 'alreadyMember');
  await renderApp(phone, 'SyncStatus');
  await screen.findByText('luis@example.com');

  await pressButton('Discard this change');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('opens a refused customer for correction', async () => {
  const phone = await createTestSession();
  await createCustomer(phone.session, COMPANY_ID, {name: 'Oak Homes'});
  await syncOnce(phone, 'invalidRequest');
  await renderApp(phone, 'SyncStatus');

  await pressButton('Correct it');

  expect(await screen.findByDisplayValue('Oak Homes')).toBeOnTheScreen();
});
