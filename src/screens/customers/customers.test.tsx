import {act, screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {buildCustomer, buildSite, buildVisit} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {listQueuedOperations} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import type {Role} from '../../types';

const customer = buildCustomer({name: 'Pisos Peña', phone: '512-555-0134'});
const otherCustomer = buildCustomer({name: 'Oak Homes'});
const site = buildSite(customer, {name: 'Lot 14', address: '12 Elm St'});
const otherSite = buildSite(customer, {name: 'Model home'});

function createCustomerSession(role: Role) {
  return createSessionWithForm({
    role,
    records: {customers: [customer, otherCustomer], sites: [site, otherSite]},
  });
}

async function openCustomerList() {
  const testSession = await createCustomerSession('field');
  await renderApp(testSession);
  await pressRole('tab', 'Customers');
  await screen.findByText('Oak Homes');
  return testSession;
}

async function openCustomer(role: Role) {
  const testSession = await createCustomerSession(role);
  await testSession.receiveChanges({
    visits: [
      buildVisit(testSession.formVersion, {
        customerId: customer.id,
        workOrder: 'WO-1042',
      }),
    ],
  });
  await renderApp(testSession, 'CustomerDetail', {customerId: customer.id});
  await screen.findByText('12 Elm St');
  return testSession;
}

it('finds a customer without its accent', async () => {
  await openCustomerList();

  await fillField('Search customers', 'PENA');

  await waitFor(() => expect(screen.queryByText('Oak Homes')).toBeNull());
  expect(screen.getByText('Pisos Peña')).toBeOnTheScreen();
});

it('adds a customer offline', async () => {
  const {session} = await openCustomerList();

  await pressButton('Add customer');
  await fillField('Customer name', ' Cedar Ridge ');
  await fillField('Email', 'office@example.com');
  await pressButton('Save');

  expect(
    await screen.findByRole('heading', {name: 'Cedar Ridge'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(await listQueuedOperations(session)).toMatchObject([
    {
      type: 'customer.create',
      payload: {name: 'Cedar Ridge', phone: null, email: 'office@example.com'},
    },
  ]);
});

it('shows a near match while a new name is typed', async () => {
  await openCustomerList();

  await pressButton('Add customer');
  await fillField('Customer name', 'Oak Holmes');

  expect(await screen.findByText(/^Already on the list/)).toBeOnTheScreen();
  expect(screen.getByText('Oak Homes')).toBeOnTheScreen();
});

it('keeps a change that arrives while the form is open', async () => {
  const {receiveChanges} = await openCustomer('field');
  await pressButton('Edit customer');
  await fillField('Contact person', 'Rosa');

  await act(() =>
    receiveChanges({
      customers: [{...customer, phone: '512-555-0199', revision: 2}],
    }),
  );
  await pressButton('Save');

  expect(await screen.findByText('Rosa')).toBeOnTheScreen();
  expect(screen.getByText('512-555-0199')).toBeOnTheScreen();
});

it('calls the contact', async () => {
  const {services} = await openCustomer('field');

  await pressButton(/^Call/);

  expect(services.links.openDialer).toHaveBeenCalledWith('512-555-0134');
});

it('adds a site with the location that the user asks for', async () => {
  const {session, services} = await openCustomer('field');
  services.location.getFreshFix.mockResolvedValue({
    status: 'found',
    fix: {lat: 30, lng: -97, accuracyM: 5},
  });

  await pressButton('Add site');
  await fillField('Site name', 'Clubhouse');
  await pressButton(/use my location/);
  await screen.findByText('30.0000, -97.0000');
  await pressButton('Save');

  await screen.findByText('Clubhouse');
  expect(await listQueuedOperations(session)).toMatchObject([
    {
      type: 'site.create',
      payload: {customerId: customer.id, address: null, lat: 30, lng: -97},
    },
  ]);
});

it('does not pin a site with an approximate location', async () => {
  const {services} = await openCustomer('field');
  services.location.getFreshFix.mockResolvedValue({
    status: 'found',
    fix: {lat: 30, lng: -97, accuracyM: 3000},
  });

  await pressButton('Add site');
  await pressButton(/use my location/);

  expect(await screen.findByText(/^No precise location/)).toBeOnTheScreen();
});

it('moves sites and visits to the customer that a merge keeps', async () => {
  const {session} = await openCustomer('manager');

  await pressButton('More options');
  await pressButton(/^Merge into another customer/);
  await pressButton(/Oak Homes/);
  await pressButton('Merge');

  await screen.findByRole('heading', {name: 'Oak Homes'});
  expect(await screen.findByText('Lot 14')).toBeOnTheScreen();
  expect(await screen.findByText('WO-1042')).toBeOnTheScreen();
  expect(await listQueuedOperations(session)).toMatchObject([
    {
      type: 'customer.merge',
      payload: {sourceId: customer.id, targetId: otherCustomer.id},
    },
  ]);
});

it('merges two sites of a customer', async () => {
  const {session} = await openCustomer('manager');

  await pressButton(/^Lot 14/);
  await pressButton('Merge into another site');
  await pressButton('Model home');
  await pressButton('Merge');

  await screen.findByRole('heading', {name: 'Sites'});
  expect(await listQueuedOperations(session)).toMatchObject([
    {type: 'site.merge', payload: {sourceId: site.id, targetId: otherSite.id}},
  ]);
});

it('offers a viewer no way to change a customer', async () => {
  await openCustomer('viewer');

  expect(
    screen.queryByRole('button', {
      name: /Edit customer|More options|Add site|Lot 14/,
    }),
  ).toBeNull();
});
