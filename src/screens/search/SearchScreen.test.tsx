import {act, fireEvent, screen} from '@testing-library/react-native';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {
  buildContent,
  buildCustomer,
  buildDefinition,
  buildSite,
  buildVisit,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {createSessionWithForm} from '../../testing/visits';

async function openSearch() {
  const customer = buildCustomer({name: 'Pisos Peña'});
  const site = buildSite(customer, {name: '1042 Elm St'});
  const testSession = await createSessionWithForm({
    records: {customers: [customer], sites: [site]},
  });
  const {formVersion} = testSession;
  await testSession.receiveChanges({
    visits: [
      buildVisit(formVersion, {workOrder: 'WO-1042'}),
      buildVisit(formVersion, {
        workOrder: 'WO-7',
        customerId: customer.id,
        siteId: site.id,
        submittedAt: new Date().toISOString(),
      }),
    ],
  });
  await renderApp(testSession, 'Search');
  return testSession;
}

async function expectOnlyResult(workOrder: string) {
  await screen.findByText('1 visit');
  expect(screen.getByText(/^WO-/)).toHaveTextContent(workOrder);
}

it.each([
  ['wo1042', 'WO-1042'],
  ['PEÑA', 'WO-7'],
  ['pena elm', 'WO-7'],
])('finds by "%s" only %s', async (text, expectedWorkOrder) => {
  await openSearch();

  await fillField('Search visits', text);

  await expectOnlyResult(expectedWorkOrder);
});

it.each(['pena', 'PEÑA'])('finds "%s" online too', async text => {
  const {syncNow} = await openSearch();
  await act(syncNow);

  await fillField('Search visits', text);

  await expectOnlyResult('WO-7');
});

it('treats % as a literal character', async () => {
  await openSearch();

  await fillField('Search visits', '%');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('searches only what a chip names', async () => {
  await openSearch();
  await fillField('Search visits', '1042');
  await screen.findByText('2 visits');

  await pressRole('checkbox', 'Site');

  await expectOnlyResult('WO-7');
});

it('lists a date range without any text', async () => {
  await openSearch();

  await pressButton('Dates');
  await pressRole('radio', 'Last 7 days');

  await expectOnlyResult('WO-7');
});

it('remembers one spelling of a search, and repeats it', async () => {
  await openSearch();
  for (const text of ['PEÑA', 'pena']) {
    await fillField('Search visits', text);
    await fireEvent(screen.getByLabelText('Search visits'), 'submitEditing');
  }
  await fillField('Search visits', '');

  await screen.findByText('pena');
  expect(screen.queryByText('PEÑA')).toBeNull();
  await pressButton('pena');
  await expectOnlyResult('WO-7');
});

it('finds a visit without a customer by its title answer', async () => {
  const definition = buildDefinition({customerRequirement: 'none'});
  definition.steps[0]!.fields[1]!.semanticRole = 'instanceTitle';
  const testSession = await createSessionWithForm({definition});
  await testSession.receiveChanges({
    visits: [
      buildVisit(testSession.formVersion, {
        content: buildContent({remarks: 'Truck 12'}),
      }),
    ],
  });
  await renderApp(testSession, 'Search');

  await fillField('Search visits', 'truck12');

  expect(await screen.findByText('Truck 12')).toBeOnTheScreen();
});
