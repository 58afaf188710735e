import {screen, waitFor} from '@testing-library/react-native';
import {pressButton, pressRole} from '../../testing/interactions';
import {
  buildCompany,
  buildContent,
  buildDefinition,
  buildFollowUp,
  buildMember,
  buildPublishedForm,
  buildVisit,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {createTestSession} from '../../testing/testSession';
import type {ChangePage, Role, VisitRecord} from '../../types';

const LUIS_ID = '55555555-5555-4555-8555-555555555555';
/** 9 PM on Friday, January 8 in Chicago, and already January 9 in UTC. */
const NOW = Date.parse('2027-01-09T03:00:00Z');
const TODAY_START = '2027-01-08T06:00:00Z';
const YESTERDAY_END = '2027-01-08T05:59:00Z';

const definition = buildDefinition();
const {fields} = definition.steps[0]!;
fields.push({...fields[0]!, id: 'ladders', labelEn: 'Ladders'});
const {formVersion, records} = buildPublishedForm(definition);

function buildWalk(
  workOrder: string,
  badFieldIds: string[] = [],
  overrides: Partial<VisitRecord> = {},
) {
  return buildVisit(formVersion, {
    workOrder,
    submittedAt: TODAY_START,
    badResultCount: badFieldIds.length,
    content: buildContent(
      Object.fromEntries(badFieldIds.map(id => [id, 'fail'])),
    ),
    ...overrides,
  });
}

async function renderDashboard(
  page: Partial<ChangePage>,
  role: Role = 'manager',
) {
  const testSession = await createTestSession({
    role,
    records: {...records, company: buildCompany(), ...page},
  });
  await renderApp(testSession);
  return testSession;
}

beforeEach(() => {
  const startTime = performance.now();
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => NOW + Math.round(performance.now() - startTime));
});

afterEach(() => jest.mocked(Date.now).mockRestore());

it('counts the company’s day, without voided visits', async () => {
  const visit = buildWalk('WO-1', ['guardrails', 'ladders']);
  await renderDashboard({
    visits: [
      visit,
      buildWalk('WO-2', ['ladders'], {submittedAt: YESTERDAY_END}),
      buildWalk('WO-3', ['ladders'], {voidReason: 'Wrong site'}),
    ],
    followUps: [
      buildFollowUp(visit, {state: 'in_progress'}),
      buildFollowUp(visit, {fieldId: 'ladders', state: 'closed'}),
    ],
  });

  for (const name of ['1 Visits', '2 Bad results', '1 Open follow-ups']) {
    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  }
});

it('opens the visits behind the bad results', async () => {
  await renderDashboard({
    visits: [buildWalk('WO-1', ['ladders']), buildWalk('WO-2')],
  });

  await pressButton('1 Bad results');

  expect(await screen.findByText('1 visit')).toBeOnTheScreen();
  expect(screen.getByText('WO-1')).toBeOnTheScreen();
});

it('gives a viewer the number of open follow-ups and no way to them', async () => {
  await renderDashboard({openFollowUpCount: 8}, 'viewer');

  expect(await screen.findByLabelText('8 Open follow-ups')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /follow-ups|Export/})).toBeNull();
  expect(screen.queryByRole('tab', {name: 'Follow-ups'})).toBeNull();
});

it('opens the visits of a day from the chart', async () => {
  await renderDashboard({
    visits: [
      buildWalk('WO-1'),
      buildWalk('WO-2', [], {submittedAt: YESTERDAY_END}),
    ],
  });

  await pressButton('Visits in the last 7 days');
  await pressButton(/^Thursday.*1 visit/);

  expect(
    await screen.findByRole('heading', {name: 'Visits'}),
  ).toBeOnTheScreen();
  expect(await screen.findByText('WO-2')).toBeOnTheScreen();
  expect(screen.queryByText('WO-1')).toBeNull();
});

it('ranks the questions that fail most, each a tap from its visits', async () => {
  await renderDashboard({
    visits: [
      buildWalk('WO-1', ['guardrails', 'ladders']),
      buildWalk('WO-2', ['ladders']),
    ],
  });

  await pressButton(/2× Ladders/);
  await pressButton(/^Guardrails.*Once/);

  expect(await screen.findByText('1 visit')).toBeOnTheScreen();
  expect(screen.getByText('WO-1')).toBeOnTheScreen();
});

it('filters by a crew member who has left the company', async () => {
  await renderDashboard({
    members: [
      buildMember({
        userId: LUIS_ID,
        displayName: 'Luis Mora',
        status: 'removed',
      }),
    ],
    visits: [
      buildWalk('WO-1', ['ladders']),
      buildWalk('WO-2', [], {userId: LUIS_ID}),
    ],
  });

  await pressButton('Crew');
  await pressRole('radio', /Luis Mora/);

  await screen.findByText('No bad results');
  await waitFor(() => expect(screen.queryByText('WO-1')).toBeNull());
  expect(screen.getByText('WO-2')).toBeOnTheScreen();
});
