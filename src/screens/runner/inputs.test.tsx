import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildForm, type FieldOutline} from '../../forms/testing/buildForm';
import {NANOMETERS_PER_UNIT} from '../../forms/units';
import {pressButton, pressRole} from '../../testing/interactions';
import {
  getInput,
  pressAction,
  pressSystemBack,
  renderRunner,
} from './testing/renderRunner';

const INCH = NANOMETERS_PER_UNIT.in;

function renderFields(...fields: FieldOutline[]) {
  return renderRunner(buildForm([{id: 'Site', fields}]));
}

async function typeText(label: string, text: string) {
  await fireEvent(getInput(label), 'focus');
  await fireEvent.changeText(getInput(label), text);
}

async function pressKeys(...keys: string[]) {
  for (const key of keys) {
    await pressButton(key);
  }
}

function buildOptions(count: number) {
  return Array.from({length: count}, (_, index) => ({
    id: `lot${index}`,
    en: `Lot ${index}`,
    es: '',
  }));
}

describe('a number', () => {
  const moisture = {
    id: 'Moisture',
    type: 'number',
    required: true,
    max: 100,
    badWhen: {op: 'gt', value: 5},
  } as const;

  it.each([
    ['4,5', 4.5],
    ['4.5', 4.5],
    ['0', 0],
  ])('stores %s as the good answer %d', async (text, expected) => {
    const {readValue} = await renderFields(moisture);

    await typeText('Moisture', text);

    expect(await readValue('Moisture')).toBe(expected);
    expect(screen.queryByText('Goes to the follow-up list')).toBeNull();
    expect(screen.getByRole('button', {name: 'Review'})).toBeVisible();
  });

  it.each(['4,5', '4.5'])('stores %s as 4.5 in Spanish too', async text => {
    const {session, readValue} = await renderFields(moisture);
    await act(() => session.setLanguage('es'));

    await typeText('Moisture', text);

    expect(await readValue('Moisture')).toBe(4.5);
    expect(screen.queryByText('Pasa a la lista de seguimientos')).toBeNull();
    expect(screen.getByRole('button', {name: 'Revisar'})).toBeVisible();
  });

  it('names the limit that it breaks', async () => {
    await renderFields(moisture);

    await typeText('Moisture', '120');
    await fireEvent(getInput('Moisture'), 'blur');

    expect(screen.getByText('Enter 100 or less.')).toBeVisible();
  });

  it('blocks Next while it is unreadable, even if optional', async () => {
    await renderFields({id: 'Hours', type: 'number'});
    await typeText('Hours', 'abc');

    await pressAction('1 answer left');

    expect(screen.getByText('Enter a number, such as 12.5.')).toBeVisible();
  });

  it('offers both readings of 1,250 on a comma keyboard', async () => {
    const {readValue, services} = await renderFields({
      id: 'Miles',
      type: 'number',
    });
    services.locale.getDecimalSeparator.mockReturnValue(',');
    await typeText('Miles', '1,250');
    expect(screen.getByRole('button', {name: '1.25'})).toBeVisible();

    await pressButton('1250');

    expect(await readValue('Miles')).toBe(1250);
  });
});

describe('a length', () => {
  async function renderRoom() {
    const phone = await renderFields(
      {id: 'Length', type: 'measure', unit: 'ft'},
      {id: 'Width', type: 'measure', unit: 'ft'},
      {
        id: 'Area',
        type: 'calculated',
        calculation: {operator: 'product', operands: ['Length', 'Width']},
      },
    );
    await fireEvent(getInput('Length'), 'focus');
    return phone;
  }

  it('shows the area while the second length is keyed in', async () => {
    await renderRoom();

    await pressKeys('1', '2', 'ft', '6', 'Next', '1', '0', 'ft', '3');

    expect(screen.getByText('128.1 sq ft')).toBeVisible();
  });

  it('takes any sixteenth from the keypad', async () => {
    const {readValue} = await renderRoom();

    await pressKeys('2', 'ft', '6', 'More fractions: /16', '11/16');

    expect(await readValue('Length')).toBe(30.6875 * INCH);
  });

  it('shows pasted text as feet and inches once it is done', async () => {
    const {readValue} = await renderRoom();
    await typeText('Length', '12’ 6⅜”');

    await pressKeys('Next');

    expect(await readValue('Length')).toBe(150.375 * INCH);
    expect(getInput('Length')).toHaveDisplayValue('12′ 6 3/8″');
  });

  it.each(['3/0', 'abc'])('refuses %s and stores nothing', async text => {
    const {readValue} = await renderRoom();
    await typeText('Length', text);

    await pressKeys('Next');

    expect(screen.getByText('Enter a length, such as 12′ 6½″.')).toBeVisible();
    expect(await readValue('Length')).toBeNull();
  });

  it('stores an ambiguous length only once a reading is chosen', async () => {
    const {readValue} = await renderRoom();
    await pressKeys('1', '2', '.', '6');
    expect(await readValue('Length')).toBeNull();

    await pressButton('12′ 6″');

    expect(await readValue('Length')).toBe(150 * INCH);
  });

  it('offers to fill both lengths from 12x14', async () => {
    await renderRoom();
    await typeText('Length', '12x14');

    await pressButton('Length 12′ · Width 14′');

    expect(screen.getByText('168 sq ft')).toBeVisible();
  });

  it('asks for the unit of a bare number on the metric keys', async () => {
    const {readValue} = await renderRoom();
    await pressKeys('Metric', '3', 'Next');
    expect(screen.getByText('Add the unit.')).toBeVisible();

    await pressKeys('m');

    expect(await readValue('Length')).toBe(3 * NANOMETERS_PER_UNIT.m);
  });

  it("keeps the length when Android's back button closes the keypad", async () => {
    await renderRoom();
    await pressKeys('9');

    await pressSystemBack();

    expect(screen.queryByLabelText('Tape keypad')).toBeNull();
    expect(getInput('Length')).toHaveDisplayValue('9′');
  });
});

describe('other types', () => {
  it('toggles the options of a multiple choice', async () => {
    const {readValue} = await renderFields({
      id: 'Lots',
      type: 'multipleChoice',
      options: buildOptions(3),
    });

    await pressRole('checkbox', 'Lot 0');
    await pressRole('checkbox', 'Lot 2');
    await pressRole('checkbox', 'Lot 0');

    expect(await readValue('Lots')).toEqual(['lot2']);
  });

  it('picks from a long list of options in a sheet', async () => {
    const {readValue} = await renderFields({
      id: 'Address',
      type: 'choice',
      options: buildOptions(30),
    });

    await pressButton(/^Address:/);
    await pressRole('radio', 'Lot 17');

    expect(await readValue('Address')).toBe('lot17');
  });

  it.each([
    ['date', '2027-03-04'],
    ['time', '23:30'],
  ] as const)('stores a %s without a time zone', async (type, expected) => {
    const {readValue} = await renderFields({id: 'When', type});
    await pressButton(/^When:/);

    await fireEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date(2027, 2, 4, 23, 30),
    );

    expect(await readValue('When')).toBe(expected);
  });

  it('falls back to the other language for a blank label', async () => {
    await renderFields({
      id: 'crew',
      type: 'text',
      labelEn: ' ',
      labelEs: 'Cuadrilla',
    });

    expect(screen.getByText('Cuadrilla')).toBeVisible();
  });
});
