import {screen} from '@testing-library/react-native';
import {buildForm} from '../../forms/testing/buildForm';
import {listOutline, VAN_CHECK} from '../../forms/testing/editedForms';
import {fillField, pressButton, pressRole} from '../../testing/interactions';
import {renderApp} from '../../testing/renderApp';
import {listQueuedOperations} from '../../testing/testSession';
import * as descriptions from './descriptions';
import {chooseOption, pressRow, renderEditor} from './testing/renderBuilder';

async function openTiresQuestion() {
  await pressRow('1 · outside');
  await pressRow('tires');
}

describe('form editor', () => {
  it('keeps an offline edit when the app is killed with the sheet open', async () => {
    const phone = await renderEditor();
    await pressRow('Name and settings');
    await fillField('Name in English', 'Van check');
    await phone.readSavedDefinition();
    await screen.unmount();

    await renderApp(await phone.restartApp(), 'FormEditor', {
      formId: phone.formId,
    });

    expect(
      await screen.findByRole('heading', {name: 'Van check'}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Version 1 · 1 unpublished change'),
    ).toBeOnTheScreen();
  });

  it('undoes everything typed in one sheet at once, and redoes it', async () => {
    const phone = await renderEditor();
    await openTiresQuestion();
    await fillField('Question in English', 'Tread');
    await fillField('Question in Spanish', 'Dibujo');
    await pressButton('Done');

    await pressButton('Undo last change');
    expect(
      screen.getByRole('button', {name: 'No changes to publish'}),
    ).toBeDisabled();
    await pressButton('Redo');

    expect(await phone.readSavedField('tires')).toMatchObject({
      labelEn: 'Tread',
      labelEs: 'Dibujo',
    });
  });

  it('renders only the edited row on a keystroke', async () => {
    const phone = await renderEditor();
    await openTiresQuestion();
    const summarizeField = jest.spyOn(descriptions, 'summarizeField');

    await fillField('Question in English', 'Tread');
    await phone.waitForSave();

    expect(summarizeField.mock.calls.map(([, {field}]) => field.id)).toEqual([
      'tires',
    ]);
  });

  it('removes a new question that is left blank', async () => {
    const phone = await renderEditor();
    await pressRow('2 · cab');
    await chooseOption('Add question', 'Photos');

    await pressButton('Done');

    expect(await phone.readSavedDefinition()).toEqual(VAN_CHECK);
  });

  it('brings a deleted question back from the toast', async () => {
    const phone = await renderEditor();
    await openTiresQuestion();
    await pressButton('Delete question');
    expect(await phone.readSavedField('tires')).toBeUndefined();

    await pressButton('Undo');

    expect(await phone.readSavedDefinition()).toEqual(VAN_CHECK);
  });

  it('moves a question to another step and down without dragging', async () => {
    const phone = await renderEditor();
    await openTiresQuestion();

    await chooseOption('In step', '2 · cab');
    await pressButton('Move down');

    expect(listOutline(await phone.readSavedDefinition())).toEqual([
      'outside: lights mirrors',
      'cab: horn tires fuel',
    ]);
  });

  it('edits the copy after duplicating a step', async () => {
    const phone = await renderEditor();
    await pressRow('1 · outside');
    await pressButton('Edit step');

    await pressButton('Duplicate');
    await fillField('Step name in English', 'trailer');

    const {steps} = await phone.readSavedDefinition();
    expect(steps.map(step => `${step.labelEn} ${step.fields.length}`)).toEqual([
      'outside 3',
      'trailer 3',
      'cab 2',
    ]);
  });

  it('walks through the missing translations', async () => {
    const phone = await renderEditor();
    await pressRole('tab', /^Español/);
    await pressRow('7 translations missing');

    await pressButton('Skip');
    await fillField('Question in Spanish', 'Llantas');
    await pressButton('Back');

    expect(await screen.findByText('6 missing')).toBeOnTheScreen();
    expect((await phone.readSavedField('tires')).labelEs).toBe('Llantas');
  });

  it('tries the draft in the runner and queues nothing', async () => {
    const phone = await renderEditor();
    await openTiresQuestion();
    await fillField('Question in English', 'Tread');
    await pressButton('Done');

    await pressButton('Try it');

    expect(await screen.findAllByRole('radio', {name: 'Pass'})).toHaveLength(3);
    expect(screen.getByText('Tread')).toBeOnTheScreen();
    expect(await listQueuedOperations(phone.session)).toEqual([]);
  });

  it('says when a change is not saved, and saves it on a retry', async () => {
    const phone = await renderEditor();
    await openTiresQuestion();
    phone.services.device.setDatabaseFull(true);
    await fillField('Question in English', 'Tread');
    await pressButton('Done');
    expect(
      await screen.findByText(/isn’t saved on this phone/),
    ).toBeOnTheScreen();

    phone.services.device.setDatabaseFull(false);
    await pressButton('Try again');

    expect((await phone.readSavedField('tires')).labelEn).toBe('Tread');
  });

  it('refuses question 1,001', async () => {
    const fields = Array.from({length: 1000}, (_, index) => ({
      id: `field${index}`,
      type: 'text' as const,
    }));
    await renderEditor(
      buildForm([
        {id: 'full', fields},
        {id: 'extra', fields: []},
      ]),
    );
    await pressRow('2 · extra');

    await pressButton('Add question');

    expect(
      await screen.findByText('A form can have up to 1,000 questions.'),
    ).toBeOnTheScreen();
  });
});
