import {screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {pressButton, pressRole} from '../../testing/interactions';
import {
  buildContent,
  buildCustomer,
  buildFollowUp,
  buildMember,
  buildMembership,
  buildDefinition,
  buildPublishedForm,
  buildSite,
  buildVisit,
  COMPANY_ID,
  USER_ID,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {createTestSession} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';

/** The user manages the current company, and is crew in the one that has the visit. */
async function createVisitInOtherCompany() {
  const memberships = [
    buildMembership({role: 'manager'}),
    buildMembership({companyId: 'other', companyName: 'Pisos Peña'}),
  ];
  const testSession = await createTestSession({account: {memberships}});
  const {formVersion, records} = buildPublishedForm();
  const visit = buildVisit(formVersion);
  const assignee = buildMember({
    userId: createUuid(),
    displayName: 'Luis Mora',
  });
  await testSession.receiveChanges(
    {
      ...records,
      members: [assignee],
      visits: [visit],
      followUps: [buildFollowUp(visit, {assigneeId: assignee.userId})],
    },
    'other',
  );
  testSession.session.selectCompany(COMPANY_ID);
  return {...testSession, visitId: visit.id};
}

it('says under which company a submitted visit is listed', async () => {
  const testSession = await createVisitInOtherCompany();

  await renderApp(testSession, 'VisitSubmitted', {
    visitId: testSession.visitId,
  });

  expect(
    await screen.findByText(/This visit is for Pisos Peña/),
  ).toBeOnTheScreen();
});

it('opens a follow-up with the members and permissions of its own company', async () => {
  const testSession = await createVisitInOtherCompany();
  await renderApp(testSession, 'VisitDetail', {visitId: testSession.visitId});

  await pressButton('More options');
  await pressButton(/follow-ups/i);
  await pressButton(/^Guardrails.*Luis Mora/);

  await screen.findByText('Assigned to');
  expect(screen.getByText('Luis Mora')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Assigned to/})).toBeNull();
});

it.each(['Visits', 'Follow-ups', 'Customers'])(
  'names the company on the %s tab for a member of several',
  async tab => {
    const testSession = await createVisitInOtherCompany();
    testSession.session.selectCompany('other');
    await renderApp(testSession);

    await pressRole('tab', tab);

    await screen.findByRole('heading', {name: tab});
    expect(screen.getByText(/^Pisos Peña/)).toBeOnTheScreen();
  },
);

it('leads from Home to the follow-ups assigned to the user in any company', async () => {
  const memberships = [
    buildMembership(),
    buildMembership({companyId: 'other', companyName: 'Pisos Peña'}),
  ];
  const testSession = await createTestSession({account: {memberships}});
  const {formVersion, records} = buildPublishedForm();
  const visit = buildVisit(formVersion);
  const followUps = [
    buildFollowUp(visit, {assigneeId: USER_ID}),
    buildFollowUp(visit, {fieldId: 'remarks'}),
  ];
  await testSession.receiveChanges(
    {...records, visits: [visit], followUps},
    'other',
  );
  testSession.session.selectCompany(COMPANY_ID);
  await renderApp(testSession);

  await pressButton(/^1 follow-up assigned to you/);

  expect(await screen.findByText('Pisos Peña · 1 follow-up')).toBeOnTheScreen();
});

it('leads from the start of a visit to the open follow-ups of its site', async () => {
  const customer = buildCustomer({name: 'Oak Homes'});
  const sites = [buildSite(customer), buildSite(customer, {name: 'Lot 18'})];
  const testSession = await createSessionWithForm({
    definition: buildDefinition({customerRequirement: 'customerAndSite'}),
    records: {customers: [customer], sites},
  });
  for (const site of sites) {
    await testSession.submitVisit({
      customerId: customer.id,
      siteId: site.id,
      content: buildContent({guardrails: 'fail'}),
    });
  }
  await renderApp(testSession);
  await pressButton(/^Start Safety walk/);
  await pressButton(/Oak Homes/);

  await pressButton(/1 follow-up is still open here/);

  expect(await screen.findByText('1 follow-up')).toBeOnTheScreen();
});
