import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {sitesTable} from '../../database/customers/table';
import {draftsTable} from '../../database/drafts/table';
import {startEditDraft} from '../../database/drafts/writes';
import type {LocationResult} from '../../services';
import {fillField, pressButton} from '../../testing/interactions';
import {
  buildContent,
  buildCustomer,
  buildDefinition,
  buildMembership,
  buildPublishedForm,
  buildSite,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {
  listQueuedOperations,
  type TestSession,
  type TestSessionOptions,
} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import type {FormDefinition} from '../../types';

const FOUND: LocationResult = {
  status: 'found',
  fix: {lat: 30, lng: -97, accuracyM: 5},
};
const customer = buildCustomer({name: 'Oak Homes'});
const site = buildSite(customer, {name: 'Maple Court'});

async function createCrewSession(
  customerRequirement: FormDefinition['customerRequirement'],
  options: TestSessionOptions = {},
) {
  const definition = buildDefinition({customerRequirement});
  definition.steps[0]!.fields[1]!.copyFromLastVisit = true;
  const testSession = await createSessionWithForm({
    definition,
    records: {customers: [customer], sites: [site]},
    ...options,
  });
  testSession.services.location.getFreshFix.mockResolvedValue(FOUND);
  return testSession;
}

async function createSessionWithOtherCompany(otherFormTitles: string[]) {
  const memberships = [
    buildMembership(),
    buildMembership({companyId: 'other', companyName: 'Pisos Peña'}),
  ];
  const testSession = await createCrewSession('none', {account: {memberships}});
  for (const titleEn of otherFormTitles) {
    const {records} = buildPublishedForm(
      buildDefinition({titleEn, customerRequirement: 'none'}),
    );
    await testSession.receiveChanges(records, 'other');
  }
  testSession.session.selectCompany(memberships[0]!.companyId);
  return testSession;
}

async function pressFormTile(testSession: TestSession) {
  await renderApp(testSession);
  await pressButton(/^Start Safety walk/);
}

async function waitForDrafts({session}: TestSession) {
  await screen.findByText('Guardrails');
  return session.database.fetchRows(draftsTable);
}

async function addSite(name: string) {
  await pressButton(/^Site/);
  await fillField('Site name or address', name);
  await pressButton(`Add “${name}”`);
  await screen.findByLabelText(`Site: ${name}`);
}

async function chooseCustomer() {
  await pressButton(/^Customer:/);
  await pressButton(/Oak Homes/);
}

describe('the way to the runner', () => {
  it('opens a form without a customer at once, with one draft for a double tap', async () => {
    const testSession = await createCrewSession('none');
    await renderApp(testSession);
    const tile = await screen.findByLabelText(/^Start Safety walk/);

    await fireEvent.press(tile);
    await fireEvent.press(tile);

    expect(await waitForDrafts(testSession)).toHaveLength(1);
  });

  it('files the visit under the company that the user picks', async () => {
    const testSession = await createSessionWithOtherCompany(['Floor check']);

    await pressFormTile(testSession);
    await pressButton(/Pisos Peña/);
    await pressButton(/Floor check/);

    expect(await waitForDrafts(testSession)).toMatchObject([
      {companyId: 'other'},
    ]);
  });

  it("opens the other company's form of the same title without asking again", async () => {
    const testSession = await createSessionWithOtherCompany([
      'Floor check',
      'Safety walk',
    ]);

    await pressFormTile(testSession);
    await pressButton(/Pisos Peña/);

    expect(await waitForDrafts(testSession)).toMatchObject([
      {companyId: 'other'},
    ]);
  });

  it('asks for the form when two of the other company have its title', async () => {
    const testSession = await createSessionWithOtherCompany([
      'Safety walk',
      'Safety walk',
    ]);

    await pressFormTile(testSession);
    await pressButton(/Pisos Peña/);

    expect(
      await screen.findByRole('heading', {name: 'Choose a form'}),
    ).toBeOnTheScreen();
  });

  it('asks for an update when a field type is unknown', async () => {
    const definition = buildDefinition();
    Object.assign(definition.steps[0]!.fields[0]!, {type: 'barcode'});

    await pressFormTile(await createSessionWithForm({definition}));

    expect(
      await screen.findByRole('heading', {name: 'Update the app'}),
    ).toBeOnTheScreen();
  });

  it('requires the customer and then the site', async () => {
    await pressFormTile(await createCrewSession('customerAndSite'));

    await pressButton('Start visit');
    expect(
      await screen.findByText('Choose or add a customer.'),
    ).toBeOnTheScreen();
    await chooseCustomer();
    await pressButton('Start visit');

    expect(await screen.findByText('Choose or add a site.')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('fills in a recent customer and site with one tap', async () => {
    const testSession = await createCrewSession('customerAndSite');
    const subject = {customerId: customer.id, siteId: site.id};
    await testSession.submitVisit(subject);
    await pressFormTile(testSession);

    await pressButton(/Oak Homes/);
    await fillField('Work order', ' WO-7 ');
    await pressButton('Start visit');

    expect(await waitForDrafts(testSession)).toMatchObject([
      {...subject, workOrder: 'WO-7'},
    ]);
  });

  it('lists the nearest sites first, and none that is far away', async () => {
    const sites = [
      buildSite(customer, {name: 'Lot A', lat: 30.02, lng: -97}),
      buildSite(customer, {name: 'Lot B', lat: 30.001, lng: -97}),
      buildSite(customer, {name: 'Lot C', lat: 31, lng: -97}),
    ];
    await pressFormTile(
      await createCrewSession('customer', {
        records: {customers: [customer], sites},
      }),
    );
    await screen.findByText('Lot A');

    const rows = within(screen.getByLabelText('Near you')).getAllByText(/^Lot/);

    expect(rows.map(row => row.props.children)).toEqual(['Lot B', 'Lot A']);
  });

  it('offers a near match in place of a new customer', async () => {
    const testSession = await createCrewSession('customer');
    await pressFormTile(testSession);

    await pressButton(/^Customer:/);
    await fillField('Customer name', 'Oak Holmes');
    await pressButton(/Oak Homes/);

    expect(
      await screen.findByLabelText('Customer: Oak Homes'),
    ).toBeOnTheScreen();
    expect(await listQueuedOperations(testSession.session)).toEqual([]);
  });
});

describe('a new site', () => {
  it('gets the location of the phone', async () => {
    const testSession = await createCrewSession('customerAndSite');
    await pressFormTile(testSession);
    await chooseCustomer();

    await addSite('Lot 18');

    expect(await listQueuedOperations(testSession.session)).toMatchObject([
      {type: 'site.create', payload: {name: 'Lot 18', lat: 30, lng: -97}},
    ]);
  });

  it('gets a location that arrives after the visit has opened', async () => {
    const testSession = await createCrewSession('customerAndSite');
    let resolveFix!: (result: LocationResult) => void;
    testSession.services.location.getFreshFix.mockReturnValue(
      new Promise(resolve => (resolveFix = resolve)),
    );
    await pressFormTile(testSession);
    await chooseCustomer();
    await addSite('Lot 18');
    await pressButton('Start visit');
    const [draft] = await waitForDrafts(testSession);

    await act(() => resolveFix(FOUND));

    await waitFor(async () => {
      const {record} = await testSession.session.database.requireRow(
        sitesTable,
        draft!.siteId!,
      );
      expect(record).toMatchObject({lat: 30, lng: -97});
    });
  });

  it('gets no location when it is added in a later edit', async () => {
    const testSession = await createCrewSession('customer');
    const visitId = await testSession.submitVisit({customerId: customer.id});
    const draftId = await startEditDraft(testSession.session, visitId);
    await renderApp(testSession, 'VisitCustomer', {draftId});

    await addSite('Lot 18');

    expect(testSession.services.location.getFreshFix).not.toHaveBeenCalled();
  });
});

describe('the last visit', () => {
  const content = buildContent({guardrails: 'fail', remarks: 'Crew of four'});

  it('supplies its customer, site and carry-over answers, but no result', async () => {
    const testSession = await createCrewSession('customerAndSite');
    await testSession.submitVisit({
      customerId: customer.id,
      siteId: site.id,
      workOrder: 'WO-1',
      content,
    });
    await pressFormTile(testSession);

    await screen.findByText('Copies: Remarks');
    await pressButton(/^Start from my last visit/);

    const [draft] = await waitForDrafts(testSession);
    expect(draft).toMatchObject({
      customerId: customer.id,
      siteId: site.id,
      workOrder: null,
    });
    expect(draft!.content.answers).toEqual({
      remarks: {value: 'Crew of four', note: null},
    });
  });

  it('is not offered for another customer', async () => {
    const testSession = await createCrewSession('optional');
    await testSession.submitVisit({content});
    await pressFormTile(testSession);
    await screen.findByText('Start from my last visit');

    await chooseCustomer();

    await waitFor(() =>
      expect(screen.queryByText('Start from my last visit')).toBeNull(),
    );
  });

  it('can be declined on a form without a customer', async () => {
    const testSession = await createCrewSession('none');
    await testSession.submitVisit({content});
    await pressFormTile(testSession);

    await pressButton('Start blank');

    const [draft] = await waitForDrafts(testSession);
    expect(draft!.content.answers).toEqual({});
  });
});

it('clears the site of a draft whose customer is changed', async () => {
  const testSession = await createCrewSession('customer');
  const draftId = await testSession.startVisit({
    customerId: customer.id,
    siteId: site.id,
  });
  const otherCustomer = buildCustomer({name: 'Peña Group'});
  await testSession.receiveChanges({customers: [otherCustomer]});
  await renderApp(testSession, 'VisitCustomer', {draftId});

  await pressButton('Customer: Oak Homes');
  await pressButton(/Peña Group/);
  await pressButton('Save');

  await screen.findByText('In progress');
  expect(await testSession.session.drafts.findDraft(draftId)).toMatchObject({
    customerId: otherCustomer.id,
    siteId: null,
  });
});

it("shows the customer's previous next step on a form that asks for one", async () => {
  const definition = buildDefinition({customerRequirement: 'customer'});
  const nextStepField = definition.steps[0]!.fields[1]!;
  nextStepField.semanticRole = 'nextStep';
  const testSession = await createSessionWithForm({
    definition,
    records: {customers: [customer]},
  });
  await testSession.submitVisit({
    customerId: customer.id,
    content: buildContent({[nextStepField.id]: 'Bring tile samples'}),
  });
  await pressFormTile(testSession);

  await pressButton(/^Customer:/);
  const [customerRow] = await screen.findAllByRole('button', {
    name: /Oak Homes/,
  });
  await fireEvent.press(customerRow!);

  expect(await screen.findByText('Bring tile samples')).toBeVisible();
});
