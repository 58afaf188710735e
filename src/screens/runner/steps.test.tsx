import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {draftsTable} from '../../database/drafts/table';
import {buildForm} from '../../forms/testing/buildForm';
import {fillField, pressButton} from '../../testing/interactions';
import {takePhotos} from '../../testing/photos';
import {buildContent} from '../../testing/records';
import {
  chooseAnswer,
  getAnswer,
  getInput,
  getQuestion,
  listRenderedFields,
  openDraft,
  pressAction,
  pressSystemBack,
  renderRunner,
  REQUIRED_CHECK,
  waitForActions,
} from './testing/renderRunner';

const IF_FOOTING_FAILS = {
  fieldId: 'Footing',
  rule: {op: 'equals', value: 'fail'},
} as const;

const definition = buildForm([
  {
    id: 'Ladders',
    fields: [
      {id: 'Rungs', ...REQUIRED_CHECK},
      {id: 'Footing', ...REQUIRED_CHECK},
      {id: 'Moved', type: 'yesNo', visibleWhen: IF_FOOTING_FAILS},
      {id: 'Rails', ...REQUIRED_CHECK},
    ],
  },
  {
    id: 'Repair',
    visibleWhen: IF_FOOTING_FAILS,
    fields: [{id: 'Owner', type: 'text'}],
  },
  {id: 'Power', fields: [{id: 'Cords', type: 'number'}]},
  {id: 'Cleanup', fields: [{id: 'Remarks', type: 'note'}]},
]);

describe('moving between steps', () => {
  it('highlights the first missing answer instead of moving on', async () => {
    await renderRunner(definition);
    await chooseAnswer('Rungs', 'N/A');

    await pressAction('2 answers left');

    expect(screen.getAllByRole('alert')).toHaveLength(1);
    expect(
      getQuestion('Footing').getByText('Answer this to go on.'),
    ).toBeVisible();
  });

  it('moves one step on a double tap, past a hidden step', async () => {
    await renderRunner(definition);
    await pressButton('Pass the rest');

    await waitForActions();

    jest.useFakeTimers();
    await fireEvent.press(screen.getByRole('button', {name: 'Next'}));
    await fireEvent.press(screen.getByRole('button', {name: 'Next'}));
    jest.useRealTimers();

    expect(screen.getByText('Step 2 of 3')).toBeVisible();
    expect(screen.getByText('Power')).toBeVisible();
  });

  it('opens any step from the overview while answers are missing', async () => {
    await renderRunner(definition);

    await pressButton(/All steps/);
    await pressButton(/Cleanup/);

    expect(screen.getByText('Step 3 of 3')).toBeVisible();
  });

  it("goes to the previous step on Android's back button", async () => {
    await renderRunner(definition, {stepId: 'Cleanup'});

    await pressSystemBack();

    expect(screen.getByText('Step 2 of 3')).toBeVisible();
  });

  it("keeps the draft when Android's back button leaves the first step", async () => {
    const {readValue} = await renderRunner(definition);
    await chooseAnswer('Rungs', 'Pass');

    await pressSystemBack();

    expect(screen.queryByText('Rungs')).toBeNull();
    expect(await readValue('Rungs')).toBe('pass');
  });
});

describe('answering', () => {
  it('opens the note of a bad answer and says where it goes', async () => {
    await renderRunner(definition);

    await chooseAnswer('Footing', 'Fail');

    expect(screen.getByLabelText('Note on Footing')).toBeVisible();
    expect(screen.getByText('Goes to the follow-up list')).toBeVisible();
  });

  it('clears an answer that is tapped again', async () => {
    const {readValue} = await renderRunner(definition, {
      content: buildContent({Rungs: 'pass'}),
    });

    await chooseAnswer('Rungs', 'Pass');

    expect(await readValue('Rungs')).toBeNull();
  });

  it('renders only the answered question and its dependents', async () => {
    await renderRunner(definition);

    const fieldIds = await listRenderedFields(() =>
      chooseAnswer('Footing', 'Fail'),
    );

    expect(fieldIds).toEqual(['Footing', 'Moved']);
  });
});

describe('Pass the rest', () => {
  it('leaves a question that has an answer or a note', async () => {
    await renderRunner(definition);
    await chooseAnswer('Footing', 'Fail');
    await pressButton('Add a note to Rails');
    await fillField('Note on Rails', 'Looks short');

    await pressButton('Pass the rest');

    expect(getAnswer('Rungs', 'Pass')).toBeChecked();
    expect(getAnswer('Footing', 'Fail')).toBeChecked();
    expect(getAnswer('Rails', 'Pass')).not.toBeChecked();
  });

  it('undoes only the answers that it gave and that still stand', async () => {
    await renderRunner(definition, {content: buildContent({Rungs: 'pass'})});
    await pressButton('Pass the rest');
    await chooseAnswer('Footing', 'Fail');

    await pressButton('Undo');

    expect(getAnswer('Rungs', 'Pass')).toBeChecked();
    expect(getAnswer('Footing', 'Fail')).toBeChecked();
    expect(getAnswer('Rails', 'Pass')).not.toBeChecked();
  });

  it('drops its Undo when the overview opens another page', async () => {
    await renderRunner(definition);
    await pressButton('Pass the rest');
    await pressButton(/All steps/);

    await pressButton('Review');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('is not offered by a form that turns it off', async () => {
    await renderRunner({...definition, allowPassRemaining: false});

    expect(screen.queryByText('Pass the rest')).toBeNull();
  });
});

describe('saving', () => {
  it('reopens after a kill on the same step, with half-typed text and photos', async () => {
    const phone = await renderRunner(definition);
    const {draftId} = phone;
    await pressButton('Pass the rest');
    await pressAction('Next');
    await fireEvent.changeText(getInput('Cords'), '6 1/');
    await pressButton('Add a note to Cords');
    await fillField('Note on Cords', 'Frayed near the ');
    await act(() =>
      takePhotos(phone, {draftId, fieldId: 'Cords', instanceId: null}, 2),
    );

    await screen.unmount();
    await openDraft(await phone.restartApp(), draftId);

    expect(getInput('Cords')).toHaveDisplayValue('6 1/');
    expect(getInput('Note on Cords')).toHaveProp('value', 'Frayed near the ');
    expect(screen.getAllByRole('button', {name: /^Photo \d/})).toHaveLength(2);
  });

  it('says that an answer is not saved, and saves it on a retry', async () => {
    const {services, database, draftId} = await renderRunner(definition);
    services.device.setDatabaseFull(true);
    await chooseAnswer('Rungs', 'Pass');
    await screen.findByText('Not saved');
    services.device.setDatabaseFull(false);

    await pressButton('Try again');

    expect(await screen.findByText('Saved')).toBeVisible();
    const {content} = await database.requireRow(draftsTable, draftId);
    expect(content.answers.Rungs?.value).toBe('pass');
  });

  it('discards a visit only after a confirmation', async () => {
    const {session, draftId} = await renderRunner(definition, {
      stepId: 'Cleanup',
    });
    await pressAction('Review');
    await pressButton('Discard this visit');
    expect(await session.drafts.findDraft(draftId)).not.toBeNull();

    await pressButton('Discard');

    await waitFor(async () =>
      expect(await session.drafts.findDraft(draftId)).toBeNull(),
    );
    expect(screen.queryByText('Review')).toBeNull();
  });
});
