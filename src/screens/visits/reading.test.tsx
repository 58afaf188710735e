import {act, screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildForm} from '../../forms/testing/buildForm';
import {pressRole} from '../../testing/interactions';
import {
  buildContent,
  buildCustomer,
  buildFollowUp,
  buildSite,
  buildVisit,
} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {createSessionWithForm} from '../../testing/visits';
import {
  createSessionWithVisit,
  findGroup,
  renderVisit,
  ROOMS_FORM,
} from './testing/renderVisit';

const FAILED_VISIT = {
  badResultCount: 1,
  content: {
    ...buildContent(),
    answers: {guardrails: {value: 'fail', note: 'East rail is loose'}},
  },
};

function buildRooms(roomCount: number) {
  const instances = Array.from({length: roomCount}, (_, index) => ({
    id: createUuid(),
    stepId: 'Rooms',
    number: index + 1,
  }));
  const values = Object.fromEntries(
    instances.map(({id}) => [`Outlets:${id}`, 3]),
  );
  return {...buildContent(values), instances};
}

describe('a visit imported with only a day', () => {
  const noon = '2020-03-02T18:00:00Z';
  const values = {
    flags: ['imported', 'dateOnly'],
    startedAt: noon,
    submittedAt: noon,
  };

  it('is listed without a time', async () => {
    await renderApp(await createSessionWithVisit(values));

    await pressRole('tab', 'Visits');

    expect(await screen.findByText(/Mar 2, 2020$/)).toBeOnTheScreen();
  });

  it('has no start time in its summary', async () => {
    await renderVisit(values);

    expect(screen.getByText('Mar 2, 2020')).toBeOnTheScreen();
    expect(screen.queryByText('Started')).not.toBeOnTheScreen();
  });
});

describe('the Visits tab', () => {
  it('lists a voided visit, marked as voided', async () => {
    await renderApp(await createSessionWithVisit({voidReason: 'Logged twice'}));

    await pressRole('tab', 'Visits');

    expect(await screen.findByText('Voided')).toBeOnTheScreen();
  });

  it('narrows the list to visits with bad results', async () => {
    const phone = await createSessionWithVisit({
      ...FAILED_VISIT,
      workOrder: 'WO-1',
    });
    await phone.receiveChanges({
      visits: [buildVisit(phone.formVersion, {workOrder: 'WO-2'})],
    });
    await renderApp(phone);
    await pressRole('tab', 'Visits');
    await screen.findByText('WO-2');

    await pressRole('checkbox', 'Bad results');

    await waitFor(() => expect(screen.queryByText('WO-2')).toBeNull());
    expect(screen.getByText('WO-1')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('shows the three times in the time zone of the company', async () => {
    await renderVisit({
      startedAt: '2026-03-02T15:31:00Z',
      submittedAt: '2026-03-02T15:52:00Z',
      receivedAt: '2026-03-03T16:20:00Z',
    });

    expect(screen.getByText(/^Mar 2/)).toBeOnTheScreen();
    expect(screen.getByText(/^9:31/)).toBeOnTheScreen();
    expect(screen.getByText(/^9:52/)).toBeOnTheScreen();
    expect(screen.getByText(/Mar 3.*10:20/)).toBeOnTheScreen();
  });

  it('shows the accuracy of the pin and its distance from the site', async () => {
    const site = buildSite(buildCustomer(), {lat: 30.2682, lng: -97.7431});

    await renderVisit(
      {lat: 30.2672, lng: -97.7431, gpsAccuracyM: 5, siteId: site.id},
      {records: {sites: [site]}},
    );

    expect(screen.getByText('±16 ft')).toBeOnTheScreen();
    expect(screen.getByText('365 ft from the site')).toBeOnTheScreen();
  });

  it('says that a visit without coordinates has no location', async () => {
    await renderVisit({lat: null, lng: null});

    expect(screen.getByText('No location')).toBeOnTheScreen();
  });

  it('explains each flag', async () => {
    await renderVisit({flags: ['incomplete', 'archivedForm']});

    expect(screen.getByText(/required answers are missing/)).toBeOnTheScreen();
    expect(screen.getByText(/its form was archived/)).toBeOnTheScreen();
  });

  it('shows no receive time for a visit that is waiting to send', async () => {
    const phone = await createSessionWithForm();

    await renderApp(phone, 'VisitDetail', {visitId: await phone.submitVisit()});

    expect(await screen.findByText('Not yet')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  it('shows why the server refused the visit, with the remedy', async () => {
    const phone = await createSessionWithForm();
    const visitId = await phone.submitVisit();
    phone.server.getOperationError = () => 'subscriptionRequired';
    await phone.syncNow();

    await renderApp(phone, 'VisitDetail', {visitId});

    expect(
      await screen.findByText(/Your subscription had ended/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Renew'})).toBeOnTheScreen();
  });
});

describe('the answers', () => {
  it('start with the bad results and their notes', async () => {
    await renderVisit(FAILED_VISIT);

    const [firstHeading] = screen.getAllByText(/^(Bad results|All answers)$/);

    expect(firstHeading).toHaveTextContent('Bad results');
    expect(
      (await findGroup('Guardrails')).getByText('East rail is loose'),
    ).toBeOnTheScreen();
  });

  it('lead from a bad result to its follow-up', async () => {
    const {visit, receiveChanges} = await renderVisit(FAILED_VISIT);

    await act(() => receiveChanges({followUps: [buildFollowUp(visit)]}));

    const badResult = await findGroup('Guardrails');
    expect(
      await badResult.findByRole('button', {name: /Follow-up/}),
    ).toBeOnTheScreen();
  });

  it('leave out an answer whose question is hidden', async () => {
    const definition = buildForm([
      {
        id: 'Site',
        fields: [
          {id: 'Digging', type: 'yesNo'},
          {
            id: 'Soil',
            type: 'text',
            visibleWhen: {
              fieldId: 'Digging',
              rule: {op: 'equals', value: 'yes'},
            },
          },
        ],
      },
    ]);

    await renderVisit(
      {content: buildContent({Digging: 'no', Soil: 'Clay'})},
      {definition},
    );

    expect(screen.getByText('Digging')).toBeOnTheScreen();
    expect(screen.queryByText('Clay')).toBeNull();
  });

  it('show the total of 100 items without rendering them all', async () => {
    await renderVisit({content: buildRooms(100)}, {definition: ROOMS_FORM});

    expect(screen.getByText('300')).toBeOnTheScreen();
    expect(await screen.findByRole('button', {name: 'Room 1'})).toBeCollapsed();
    expect(screen.queryByText('Room 100')).toBeNull();
  });
});
