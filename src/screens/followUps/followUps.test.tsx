import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {followUpsTable} from '../../database/followUps/table';
import {loadTemplates} from '../../forms/testing/templates';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {buildPhoto, takePhotos} from '../../testing/photos';
import {
  buildContent,
  buildCustomer,
  buildFollowUp,
  buildMember,
  buildPublishedForm,
  buildSite,
  buildVisit,
  COMPANY_ID,
  USER_ID,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {
  createTestSession,
  listQueuedOperations,
  type TestSession,
} from '../../testing/testSession';
import {createSessionWithForm} from '../../testing/visits';
import type {FollowUpRecord, Role} from '../../types';

const LUIS_ID = createUuid();
const members = [
  buildMember(),
  buildMember({userId: LUIS_ID, displayName: 'Luis Mora'}),
  buildMember({userId: createUuid(), displayName: 'Vera Lane', role: 'viewer'}),
];
const punchList = buildPublishedForm(
  loadTemplates().find(({key}) => key === 'punchList')!.definition,
);

/** Opens a session with one punch list, whose items have the given follow-ups. */
async function createPunchList(
  items: Partial<FollowUpRecord>[],
  role: Role = 'manager',
) {
  const stepId = punchList.formVersion.definition.steps[1]!.id;
  const instances = items.map((_, index) => ({
    id: createUuid(),
    stepId,
    number: index + 1,
  }));
  const values = instances.flatMap(({id, number}) => [
    [`itemDescription:${id}`, `Scuff ${number}`],
    [`itemTrade:${id}`, number % 2 === 1 ? 'paint' : 'drywall'],
    [`itemStatus:${id}`, 'open'],
  ]);
  const visit = buildVisit(punchList.formVersion, {
    badResultCount: items.length,
    content: {
      ...buildContent({itemsFound: 'yes', ...Object.fromEntries(values)}),
      instances,
      photos: instances.map(({id}) =>
        buildPhoto({fieldId: 'itemPhotos', instanceId: id}),
      ),
    },
  });
  const followUps = instances.map(({id}, index) =>
    buildFollowUp(visit, {
      fieldId: 'itemStatus',
      instanceId: id,
      ...items[index],
    }),
  );
  const testSession = await createTestSession({
    role,
    records: {...punchList.records, members, visits: [visit], followUps},
  });
  return {...testSession, visit, followUpId: followUps[0]!.id};
}

async function renderList(items: Partial<FollowUpRecord>[]) {
  const testSession = await createPunchList(items);
  await renderApp(testSession, 'FollowUpList', {});
  return testSession;
}

async function renderDetail(item: Partial<FollowUpRecord>, role?: Role) {
  const testSession = await createPunchList([item, {}], role);
  await renderApp(testSession, 'FollowUpDetail', {
    followUpId: testSession.followUpId,
  });
  await screen.findByRole('heading', {name: 'Item 1'});
  return testSession;
}

function expectTitles(expectedTitles: string[]) {
  return waitFor(() =>
    expect(
      screen
        .getAllByText(/^(Item \d+|Guardrails)$/)
        .map(title => title.props.children),
    ).toEqual(expectedTitles),
  );
}

async function listFollowUps({session}: TestSession) {
  const rows = await session.database.fetchRows(followUpsTable);
  return rows.sort((left, right) => left.instanceNumber - right.instanceNumber);
}

describe('the list', () => {
  it('shows the follow-up of a visit that is still waiting to send', async () => {
    const testSession = await createSessionWithForm();
    await testSession.submitVisit({
      content: buildContent({guardrails: 'fail'}),
    });

    await renderApp(testSession);
    await pressRole('tab', 'Follow-ups');

    expect(
      await screen.findByRole('button', {
        name: /^Guardrails.*Fail.*Open.*Waiting to send/,
      }),
    ).toBeOnTheScreen();
  });

  it('keeps punch items in order and leaves out closed ones', async () => {
    await renderList([{}, {state: 'closed'}, {state: 'in_progress'}, {}, {}]);

    await expectTitles(['Item 1', 'Item 3', 'Item 4', 'Item 5']);
  });

  it.each([
    ['Mine', 'Item 1'],
    ['Overdue', 'Item 2'],
  ])('filters by "%s"', async (chip, expectedTitle) => {
    await renderList([
      {assigneeId: USER_ID, dueDate: '2099-01-01'},
      {assigneeId: LUIS_ID, dueDate: '2020-01-01'},
      {},
    ]);

    await pressRole('checkbox', chip);

    await expectTitles([expectedTitle]);
  });

  it.each([
    ['Site', /^Lot 14/],
    ['Form', /^Safety walk/],
  ])('filters by "%s"', async (chip, option) => {
    const testSession = await createPunchList([{}]);
    const {formVersion, records} = buildPublishedForm();
    const site = buildSite(buildCustomer());
    const visit = buildVisit(formVersion, {siteId: site.id});
    await testSession.receiveChanges({
      ...records,
      sites: [site],
      visits: [visit],
      followUps: [buildFollowUp(visit)],
    });
    await renderApp(testSession, 'FollowUpList', {});

    await pressButton(chip);
    await pressRole('radio', option);

    await expectTitles(['Guardrails']);
  });

  it('assigns every match, also past the first page, and offers no viewer', async () => {
    const testSession = await renderList(Array(31).fill({}));

    await pressButton('Select several');
    await pressRole('checkbox', /Scuff 1 /);
    await screen.findByText('1 selected');
    await pressButton('Select all');
    await pressButton('Assign');
    await screen.findByText('Luis Mora');
    expect(screen.queryByText('Vera Lane')).toBeNull();
    await pressRole('radio', /Luis Mora/);

    await screen.findByText('31 follow-ups assigned');
    expect(await listFollowUps(testSession)).toMatchObject(
      Array(31).fill({assigneeId: LUIS_ID}),
    );
  });

  it('selects the items of one trade, also past the first page', async () => {
    await renderList(Array(31).fill({}));
    await pressButton('Select several');

    await pressRole('checkbox', 'Paint (16)');

    expect(await screen.findByText('16 selected')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', {name: /Scuff 1 /})).toBeChecked();
    expect(screen.getByRole('checkbox', {name: /Scuff 2 /})).not.toBeChecked();
  });

  it('adds a second trade to the selection', async () => {
    await renderList([{}, {}, {}]);
    await pressButton('Select several');

    await pressRole('checkbox', 'Paint (2)');
    await pressRole('checkbox', 'Drywall (1)');

    expect(await screen.findByText('3 selected')).toBeOnTheScreen();
  });

  it("replaces one trade's items with the next's once their PDF is shared", async () => {
    const testSession = await createPunchList([{}, {}, {}]);
    const {server, services} = testSession;
    server.setRoute(`POST /companies/${COMPANY_ID}/reports/follow-ups`, () => ({
      status: 200,
      data: {id: 'job', state: 'done', progress: 1, fileName: 'Paint.pdf'},
    }));
    services.device.fetchDownload.mockResolvedValue('%PDF-report');
    await testSession.syncNow();
    await renderApp(testSession, 'FollowUpList', {});
    await pressButton('Select several');
    await pressRole('checkbox', 'Paint (2)');
    await pressButton('Share PDF');
    await pressButton('Share');
    await waitFor(() => expect(services.share.shareFile).toHaveBeenCalled());

    await pressRole('checkbox', 'Drywall (1)');

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });

  it('closes the selected ones, and Undo gives each its own state back', async () => {
    const items = [
      {state: 'open'},
      {state: 'in_progress'},
      {state: 'open'},
    ] as const;
    const testSession = await renderList([...items]);
    await fireEvent(await screen.findByText('Item 1'), 'longPress');
    await pressRole('checkbox', /Scuff 2/);
    await screen.findByText('2 selected');

    await pressButton('Close 2');
    await expectTitles(['Item 3']);
    await pressButton('Undo');

    await screen.findByText('3 follow-ups');
    expect(await listFollowUps(testSession)).toMatchObject(items);
  });
});

describe('the detail', () => {
  it('shows the answers and photos of its own item only', async () => {
    await renderDetail({});

    expect(screen.getByText('Scuff 1')).toBeOnTheScreen();
    expect(screen.queryByText('Scuff 2')).toBeNull();
    expect(
      screen.getByRole('button', {name: 'Photo 1 of 1'}),
    ).toBeOnTheScreen();
  });

  it('keeps the question after an edit removes the item', async () => {
    const {receiveChanges, visit} = await renderDetail({});

    await act(() =>
      receiveChanges({
        visits: [{...visit, revision: 2, content: buildContent()}],
      }),
    );

    expect(await screen.findByText('Answer removed')).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', {name: 'Item status'}),
    ).toBeOnTheScreen();
  });

  it('lets the crew reopen a follow-up, but not assign it', async () => {
    await renderDetail({state: 'closed'}, 'field');

    await pressRole('radio', 'Open');

    expect(await screen.findByText('Ana Ruiz reopened it')).toBeOnTheScreen();
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Assigned to/})).toBeNull();
  });

  it('records a due date in the thread and marks it once passed', async () => {
    await renderDetail({});

    await pressButton('Due date: No date');
    await pressButton(/^Or pick a date/);
    await fireEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date(2020, 0, 9),
    );
    await pressButton('Done');

    expect(
      await screen.findByText('Ana Ruiz made it due Jan 9, 2020'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Was due')).toBeOnTheScreen();
  });

  it('sends a note with its photos', async () => {
    const testSession = await renderDetail({});
    await act(() =>
      takePhotos(testSession, {followUpId: testSession.followUpId}, 2),
    );

    await fillField('Write a note', ' Painted. ');
    await pressButton('Send note');

    await screen.findByRole('button', {name: 'Photo 2 of 2'});
    expect(await listQueuedOperations(testSession.session)).toMatchObject([
      {type: 'followUp.addNote', payload: {text: 'Painted.', photos: [{}, {}]}},
    ]);
  });

  it('sends the photos of the fix when the follow-up is closed', async () => {
    const testSession = await renderDetail({});
    await act(() =>
      takePhotos(testSession, {followUpId: testSession.followUpId}, 2),
    );

    await pressRole('radio', 'Closed');

    await screen.findByRole('button', {name: 'Photo 2 of 2'});
    expect(await listQueuedOperations(testSession.session)).toMatchObject([
      {type: 'followUp.edit', payload: {changes: {state: 'closed'}}},
      {type: 'followUp.addNote', payload: {photos: [{}, {}]}},
    ]);
  });

  it('does not call a closed punch item open', async () => {
    await renderDetail({state: 'closed'});

    expect(screen.queryByText('Item status · Open')).toBeNull();
  });

  it('keeps a note that could not be saved, and asks before leaving it', async () => {
    const {services} = await renderDetail({});
    await fillField('Write a note', 'Painted.');
    services.device.setDatabaseFull(true);

    await pressButton('Send note');
    await screen.findByRole('alert');

    expect(screen.getByDisplayValue('Painted.')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
