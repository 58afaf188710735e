import {act, screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {
  buildAnswerPhoto,
  buildForm,
  ROOM_REPEAT,
} from '../../forms/testing/buildForm';
import {pressButton} from '../../testing/interactions';
import {buildContent, buildCustomer, USER_ID} from '../../testing/records';
import {renderApp} from '../../testing/renderApp';
import {
  buildEntry,
  createSessionWithVisit,
  findGroup,
  MANAGER_ID,
  renderVisit,
  ROOMS_FORM,
} from './testing/renderVisit';

describe('the history', () => {
  function renderEntries(...entries: ReturnType<typeof buildEntry>[]) {
    return renderVisit({}, {tab: 'history', edits: [{entries}]});
  }

  it.each([
    [{kind: 'value', key: 'guardrails', value: 'fail'}, 'pass', 'Fail', 'Pass'],
    [{kind: 'note', key: 'guardrails', value: 'East'}, 'West', 'East', 'West'],
    [{kind: 'header', key: 'workOrder', value: 'WO-1'}, 'WO-2', 'WO-1', 'WO-2'],
  ] as const)(
    'shows the old and new text of %j',
    async (before, value, oldText, newText) => {
      await renderEntries(buildEntry(before, value));

      expect(screen.getByLabelText(`Before: ${oldText}`)).toBeOnTheScreen();
      expect(screen.getByLabelText(`After: ${newText}`)).toBeOnTheScreen();
    },
  );

  it('shows the old and new customer by name', async () => {
    const [oak, pine] = [
      buildCustomer({name: 'Oak'}),
      buildCustomer({name: 'Pine'}),
    ];
    const entry = buildEntry(
      {kind: 'reference', key: 'customerId', value: oak.id},
      pine.id,
    );

    await renderVisit(
      {},
      {
        tab: 'history',
        edits: [{entries: [entry]}],
        records: {customers: [oak, pine]},
      },
    );

    expect(await screen.findByLabelText('Before: Oak')).toBeOnTheScreen();
    expect(screen.getByLabelText('After: Pine')).toBeOnTheScreen();
  });

  it('shows the old and new question and caption of a photo', async () => {
    const photo = buildAnswerPhoto('guardrails', createUuid());

    await renderEntries(
      buildEntry(
        {kind: 'photo', key: photo.id, value: photo},
        {...photo, fieldId: 'remarks', caption: 'Gap'},
      ),
    );

    expect(screen.getByLabelText('Before: Guardrails')).toBeOnTheScreen();
    expect(screen.getByLabelText('After: Remarks · Gap')).toBeOnTheScreen();
  });

  it("names a changed answer with its item's title", async () => {
    const definition = buildForm([
      {
        id: 'Rooms',
        repeat: ROOM_REPEAT,
        fields: [
          {id: 'Name', type: 'text', semanticRole: 'instanceTitle'},
          {id: 'Outlets', type: 'number'},
        ],
      },
    ]);
    const room = {id: createUuid(), stepId: 'Rooms', number: 7};
    const key = `Outlets:${room.id}`;
    const values = {[`Name:${room.id}`]: 'Pantry', [key]: 3};
    const entries = [buildEntry({kind: 'value', key, value: 2}, 3)];

    await renderVisit(
      {content: {...buildContent(values), instances: [room]}},
      {definition, tab: 'history', edits: [{entries}]},
    );

    expect(screen.getByText('Room 7 · Pantry · Outlets')).toBeOnTheScreen();
  });

  it('names the answers of a removed item', async () => {
    const room = {id: createUuid(), stepId: 'Rooms', number: 4};
    const entries = [
      buildEntry({kind: 'instance', key: room.id, value: room}, null),
      buildEntry({kind: 'value', key: `Outlets:${room.id}`, value: 0}, null),
    ];

    await renderVisit(
      {},
      {definition: ROOMS_FORM, tab: 'history', edits: [{entries}]},
    );

    expect(screen.getByText('Room 4 · Outlets · Removed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Before: 0')).toBeOnTheScreen();
  });

  it('follows the language of the reader', async () => {
    const {session} = await renderEntries(
      buildEntry({kind: 'value', key: 'guardrails', value: 'fail'}, 'pass'),
    );

    await act(() => session.setLanguage('es'));

    expect(await screen.findByText('Barandales')).toBeOnTheScreen();
    expect(screen.getByLabelText('Antes: No cumple')).toBeOnTheScreen();
  });

  it('flags the revision of a phone whose clock was wrong', async () => {
    await renderVisit(
      {},
      {
        tab: 'history',
        edits: [{clockOffsetSeconds: -172_800}, {clockOffsetSeconds: 300}],
      },
    );

    expect(
      (await findGroup('Revision 2')).getByText(/clock was 2 days ahead/),
    ).toBeOnTheScreen();
    expect((await findGroup('Revision 3')).queryByText(/clock/)).toBeNull();
  });
});

describe('a conflict', () => {
  const NOTICE = 'One of your changes wasn’t kept';
  const note = {kind: 'note', key: 'guardrails'} as const;
  const refusedEdit = {
    editedBy: USER_ID,
    entries: [
      buildEntry({...note, value: 'Office'}, 'Crew', {
        isApplied: false,
        conflictingUserId: MANAGER_ID,
      }),
    ],
  };
  const overwritingEdit = {
    editedBy: MANAGER_ID,
    entries: [
      buildEntry({...note, value: 'Crew'}, 'Office', {
        conflictingUserId: USER_ID,
      }),
    ],
  };

  it.each([
    ['second', refusedEdit],
    ['first', overwritingEdit],
  ])(
    'leads from Home to both values when the lost one arrived %s',
    async (_order, edit) => {
      await renderApp(await createSessionWithVisit({}, {edits: [edit]}));

      await pressButton('See both versions');

      expect(await screen.findByLabelText('Not kept: Crew')).toBeOnTheScreen();
      expect(screen.getByLabelText('Kept: Office')).toBeOnTheScreen();
      expect(
        await screen.findByText(/^Your change wasn’t kept: Dana Kim/),
      ).toBeOnTheScreen();
    },
  );

  it('is no longer announced once it has been opened', async () => {
    await renderApp(
      await createSessionWithVisit({}, {role: 'admin', edits: [refusedEdit]}),
    );
    await pressButton('See both versions');
    await screen.findByLabelText('Kept: Office');

    await pressButton('Back');

    await screen.findByRole('tab', {name: 'Dashboard'});
    await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
  });
});
