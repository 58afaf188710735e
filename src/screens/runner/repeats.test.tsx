import {fireEvent, screen} from '@testing-library/react-native';
import punchList from '../../../server/src/ronda/forms/templates/punchList.json';
import {MAX_INSTANCE_COUNT} from '../../forms/instances';
import {buildForm, ROOM_REPEAT} from '../../forms/testing/buildForm';
import {pressButton, pressRole} from '../../testing/interactions';
import {buildContent} from '../../testing/records';
import type {FormDefinition} from '../../types';
import {
  chooseAnswer,
  getInput,
  pressAction,
  renderRunner,
} from './testing/renderRunner';

const definition = buildForm([
  {id: 'Job', fields: [{id: 'Crew', type: 'text'}]},
  {
    id: 'Rooms',
    repeat: {...ROOM_REPEAT, minCount: 1},
    fields: [
      {id: 'Floor', type: 'text', copyFromPreviousInstance: true},
      {id: 'Boxes', type: 'number', required: true, min: 0},
      {
        id: 'Tiles',
        type: 'calculated',
        calculation: {operator: 'product', operands: ['Boxes', 10]},
      },
      {id: 'Overview', type: 'photos'},
    ],
  },
  {
    id: 'Totals',
    fields: [
      {
        id: 'Order',
        type: 'calculated',
        calculation: {
          operator: 'repeatSum',
          operands: ['Tiles'],
          stepId: 'Rooms',
        },
      },
    ],
  },
]);

/** Opens the last of `roomCount` rooms, whose ids are their numbers. */
function renderRooms(roomCount: number, values = {}) {
  const instances = Array.from({length: roomCount}, (_, index) => ({
    id: String(index + 1),
    stepId: 'Rooms',
    number: index + 1,
  }));
  return renderRunner(definition, {
    stepId: 'Rooms',
    instanceId: String(roomCount),
    content: {...buildContent(values), instances},
  });
}

it('opens a required repeat on its first item', async () => {
  await renderRunner(definition);

  await pressAction('Next');

  expect(screen.getByRole('tab', {name: 'Room 1'})).toBeSelected();
});

it('carries only the marked answers over to the next item', async () => {
  await renderRooms(1, {'Floor:1': 'Upstairs', 'Boxes:1': 3});

  await pressAction('Add another');

  expect(getInput('Floor')).toHaveDisplayValue('Upstairs');
  expect(getInput('Boxes')).toHaveDisplayValue('');
});

it('opens a duplicate under the next number', async () => {
  await renderRooms(1, {'Boxes:1': 3});

  await pressButton('More options');
  await pressButton('Duplicate');

  expect(await screen.findByRole('tab', {name: 'Room 2'})).toBeSelected();
  expect(getInput('Boxes')).toHaveDisplayValue('3');
});

it('restores a deleted item with its answers on Undo', async () => {
  const {readValue} = await renderRooms(2, {'Boxes:2': 3});
  await pressButton('More options');
  await pressButton('Delete');
  expect(await readValue('Boxes:2')).toBeNull();

  await pressButton('Undo');

  expect(await readValue('Boxes:2')).toBe(3);
  expect(await screen.findByRole('button', {name: /Room 2/})).toBeVisible();
});

it('updates the total of all items while one is typed', async () => {
  await renderRooms(2, {'Boxes:1': 3});

  await fireEvent.changeText(getInput('Boxes'), '4');

  expect(screen.getByText('Total of all 2')).toBeVisible();
  expect(screen.getByText('70')).toBeVisible();
});

it('leads to the error in an unfinished item before the next step', async () => {
  await renderRooms(3, {'Boxes:1': 3, 'Boxes:2': -1, 'Boxes:3': 4});

  await pressAction('Next unfinished');

  expect(screen.getByRole('tab', {name: 'Room 2'})).toBeSelected();
  expect(screen.getByText('Enter 0 or more.')).toBeVisible();
});

it('goes on to a later unfinished item before one that was skipped', async () => {
  await renderRooms(3, {'Boxes:2': 3});
  await pressRole('tab', 'Room 2');

  await pressAction('Next unfinished');

  expect(screen.getByRole('tab', {name: 'Room 3'})).toBeSelected();
});

it('carries answers over to an item that has only been photographed', async () => {
  await renderRooms(3, {'Floor:1': 'Upstairs', 'Boxes:1': 3, 'Boxes:3': 4});

  await pressAction('Next unfinished');

  expect(screen.getByRole('tab', {name: 'Room 2'})).toBeSelected();
  expect(getInput('Floor')).toHaveDisplayValue('Upstairs');
});

it('opens the camera on a new item for Walk and shoot', async () => {
  await renderRooms(2);
  await pressButton('All 2');

  await pressButton(/Walk and shoot/);

  expect(await screen.findByRole('button', {name: 'Take photo'})).toBeVisible();
  expect(screen.getByText(/Room 3/)).toBeVisible();
});

it('starts Walk and shoot on the first item while that is blank', async () => {
  await renderRooms(1);
  await pressButton('All 1');

  await pressButton(/Walk and shoot/);

  await screen.findByRole('button', {name: 'Take photo'});
  expect(screen.getByRole('heading', {name: 'Room 1'})).toBeVisible();
});

it('renders as many chips for item 100 as for item 5', async () => {
  await renderRooms(100);

  expect(screen.getAllByRole('tab', {name: /Room/})).toHaveLength(5);
});

it('refuses an item past the limit', async () => {
  await renderRooms(MAX_INSTANCE_COUNT);

  await pressAction('Add another');

  expect(
    await screen.findByText(/A visit holds up to 1000 items/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'All 1000'})).toBeVisible();
});

describe('a punch list', () => {
  function renderItems(locations: string[]) {
    const instances = locations.map((_, index) => ({
      id: String(index + 1),
      stepId: 'items',
      number: index + 1,
    }));
    const values = Object.fromEntries(
      locations.map((name, index) => [`itemLocation:${index + 1}`, name]),
    );
    return renderRunner(punchList as FormDefinition, {
      stepId: 'items',
      instanceId: '1',
      content: {...buildContent({itemsFound: 'yes', ...values}), instances},
    });
  }

  it('numbers the items that share a name', async () => {
    await renderItems(['Kitchen', 'Kitchen', 'Hall']);

    expect(screen.getByRole('tab', {name: '2 · Kitchen'})).toBeVisible();
    expect(screen.getByRole('tab', {name: 'Hall'})).toBeVisible();
  });

  it('offers no second camera tile under an open item', async () => {
    await renderItems(['Kitchen']);

    await chooseAnswer('Item status', 'Open');

    expect(screen.getByText('Goes to the follow-up list')).toBeVisible();
    expect(screen.getAllByRole('button', {name: 'Add photos'})).toHaveLength(1);
  });
});
