import {screen} from '@testing-library/react-native';
import {buildForm, type FieldOutline} from '../../../forms/testing/buildForm';
import {NANOMETERS_PER_UNIT} from '../../../forms/units';
import {fillField, pressButton, pressRole} from '../../../testing/interactions';
import {chooseOption, pressRow, renderEditor} from '../testing/renderBuilder';

/** Opens the sheet of the last of `fields`. */
async function renderFieldSheet(...fields: FieldOutline[]) {
  const phone = await renderEditor(buildForm([{id: 'site', fields}]));
  await pressRow(fields[fields.length - 1]!.id);
  return phone;
}

describe('question sheet', () => {
  it('offers a text question neither N/A nor a bad result', async () => {
    await renderFieldSheet({id: 'plate', type: 'text'});

    expect(
      screen.getByRole('switch', {name: /^Carry over from the last visit/}),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('switch', {
        name: /^(Allow N\/A|Flag a bad result|Carry over to)/,
      }),
    ).toBeNull();
  });

  it('stores a length limit exactly and reads it back as a sentence', async () => {
    const phone = await renderFieldSheet({
      id: 'gap',
      type: 'measure',
      unit: 'in',
    });

    await pressRole('switch', /^Flag a bad result/);
    await fillField('Limit', '3/16');

    expect(
      screen.getByText(/^It’s a bad result when the answer is over 3.16″/),
    ).toBeOnTheScreen();
    expect((await phone.readSavedField('gap')).badWhen).toEqual({
      op: 'gt',
      value: (3 / 16) * NANOMETERS_PER_UNIT.in,
    });
  });

  it('takes a range with a negative limit', async () => {
    const phone = await renderFieldSheet({
      id: 'skew',
      type: 'measure',
      unit: 'mm',
    });

    await pressRole('switch', /^Flag a bad result/);
    await chooseOption('Comparison', 'Outside a range');
    await fillField('From', '-3');
    await fillField('To', '3');

    expect((await phone.readSavedField('skew')).badWhen).toEqual({
      op: 'notBetween',
      min: -3e6,
      max: 3e6,
    });
  });

  it('keeps the limit and shows an error when its text is no number', async () => {
    const badWhen = {op: 'gt', value: 12} as const;
    const phone = await renderFieldSheet({
      id: 'moisture',
      type: 'number',
      badWhen,
    });

    await fillField('Limit', 'wet');

    expect(screen.getByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
    expect((await phone.readSavedField('moisture')).badWhen).toEqual(badWhen);
  });

  it('offers only earlier questions with comparable answers as a condition', async () => {
    await renderFieldSheet(
      {id: 'towing', type: 'yesNo'},
      {id: 'plate', type: 'text'},
      {id: 'hitch', type: 'passFail'},
    );

    await pressRow('Show only when');
    await pressRow('Earlier question');
    await pressRole('radio', /./);
    await pressButton('Apply');

    expect(screen.getByText('“towing” is Yes')).toBeOnTheScreen();
  });

  it('builds a calculation from a question and a fixed number', async () => {
    await renderFieldSheet(
      {id: 'area', type: 'number'},
      {id: 'gallons', type: 'text'},
    );

    await chooseOption('Short text', 'Calculation');
    await chooseOption('Work out', 'Whole cartons or pieces');
    await chooseOption('Amount', 'area');
    await chooseOption('Size of one', 'A fixed number');
    await fillField('Fixed number for Size of one', '350');

    expect(
      screen.getByText('Works out “area” ÷ 350, rounded up.'),
    ).toBeOnTheScreen();
  });

  it('adds a pasted list as options and drops a blank one', async () => {
    const phone = await renderFieldSheet({
      id: 'fuel',
      type: 'choice',
      options: [],
    });

    await pressButton('Add option');
    await fillField('Option 1 in English', 'Low\nFull');
    await pressButton('Add option');
    await pressButton('Done');

    expect(await phone.readSavedField('fuel')).toMatchObject({
      options: [{en: 'Low'}, {en: 'Full'}],
    });
  });

  it('refuses a list of 201 options', async () => {
    await renderFieldSheet({id: 'unit', type: 'choice', options: []});

    await pressButton('Add option');
    await fillField('Option 1 in English', 'Van\n'.repeat(201));

    expect(
      await screen.findByText('A question can have up to 200 options.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Option 2 in English')).toBeNull();
  });
});
